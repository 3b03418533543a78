import {
  formatContainerNumber,
  type CargoLine,
  type ContainerTerms,
  type Formats,
  type Shipment,
  type Translate,
} from '@wayload/core';
import { sumBy } from 'es-toolkit';
import { joinDetails } from '../../ui/join-details';

export function quantityOf(
  { pieces, pallets }: Pick<CargoLine, 'pieces' | 'pallets'>,
  t: Translate,
  formats: Formats,
): string {
  return joinDetails(
    t('shipment.pieces', { count: pieces, amount: formats.number(pieces) }),
    pallets !== null && t('shipment.pallets', { count: pallets, amount: formats.number(pallets) }),
  );
}

/** What a driver checks at the ramp: the container, or pallets if all is on them, or else pieces. */
export function loadOf({ container, cargo }: Shipment, t: Translate): string {
  if (container) return formatContainerNumber(container.containerNo);
  const unit = cargo.every(({ pallets }) => pallets) ? 'pallets' : 'pieces';
  const count = sumBy(cargo, (line) => line[unit] ?? 0);
  return t(`shipment.${unit}`, { count, amount: count });
}

/** A container's fields in words, each under its name in the booking. */
export function containerFacts(
  container: ContainerTerms,
  t: Translate,
  formats: Formats,
): [field: keyof ContainerTerms, words: string | null][] {
  return [
    ['containerType', t(`common.containerType.${container.containerType}`)],
    ['containerNo', formatContainerNumber(container.containerNo)],
    ['sealNo', container.sealNo],
    ['grossKg', formats.kg(container.grossKg)],
    ['terminal', container.terminal],
    ['releaseRef', container.releaseRef ?? t('shipment.shownOnceAccepted')],
    ['returnDepot', container.returnDepot],
  ];
}
