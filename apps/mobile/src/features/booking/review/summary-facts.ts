import {
  CONTAINER_TYPES,
  formatContainerNumber,
  type Formats,
  type Language,
  type Translate,
  type TypedBooking,
  type TypedContainer,
} from '@wayload/core';
import { readQuantity, runningTotalsOf } from '@wayload/core/booking';
import { compact } from 'es-toolkit';
import { joinDetails } from '../../../ui/join-details';
import { quantityOf } from '../../shipment/cargo-words';
import type { SummaryFact } from './SummaryCard';

interface Wording {
  t: Translate;
  formats: Formats;
  language: Language;
}

export function containerFactsOf(
  container: TypedContainer,
  { t, formats, language }: Wording,
): SummaryFact[] {
  const type = CONTAINER_TYPES.find((known) => known === container.containerType);
  const gross = readQuantity(container.grossKg, 'kg', { language });
  return [
    { label: t('shipment.term.containerType'), value: type && t(`common.containerType.${type}`) },
    { label: t('shipment.term.containerNo'), value: formatContainerNumber(container.containerNo) },
    { label: t('shipment.term.sealNo'), value: container.sealNo, optional: true },
    { label: t('shipment.term.grossKg'), value: 'value' in gross ? formats.kg(gross.value) : '' },
    { label: t('shipment.term.terminal'), value: container.terminal },
    { label: t('shipment.term.releaseRef'), value: container.releaseRef },
    { label: t('shipment.term.returnDepot'), value: container.returnDepot },
  ];
}

export function partyFactsOf(
  typed: TypedBooking,
  carrier: string | undefined,
  t: Translate,
): SummaryFact[] {
  return [
    { label: t('common.workspaceKind.carrier'), value: carrier },
    { label: t('shipment.term.customerRef'), value: typed.customerRef, optional: true },
    ...(['shipper', 'consignee'] as const).map((party) => {
      const { name, address, contact } = typed[party];
      return {
        label: t(`shipment.term.${party}`),
        value: compact([name, address, contact]).join('\n'),
      };
    }),
  ];
}

export function cargoFactsOf(
  { cargo }: TypedBooking,
  { t, formats, language }: Wording,
): SummaryFact[] {
  return cargo.map((line, index) => {
    const { pieces, pallets, weightKg } = runningTotalsOf([line], { language });
    return {
      label: line.description || t('shipment.term.cargoLine', { number: index + 1 }),
      value: joinDetails(
        pieces > 0 && quantityOf({ pieces, pallets: pallets || null }, t, formats),
        weightKg > 0 && formats.kg(weightKg),
      ),
    };
  });
}
