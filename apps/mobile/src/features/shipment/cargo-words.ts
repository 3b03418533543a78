import {
  formatContainerNumber,
  type CargoLine,
  type Formats,
  type Shipment,
  type Translate,
} from '@wayload/core';
import { dotted } from '../home/summary-words';

export function quantityOf(
  { pieces, pallets }: Pick<CargoLine, 'pieces' | 'pallets'>,
  t: Translate,
  formats: Formats,
): string {
  return dotted(
    t('shipment.pieces', { count: pieces, amount: formats.number(pieces) }),
    pallets !== null && t('shipment.pallets', { count: pallets, amount: formats.number(pallets) }),
  );
}

type Container = NonNullable<Shipment['container']>;

/** A container's fields in words, each under its name in the booking. */
export function containerFacts(
  container: Container,
  t: Translate,
  formats: Formats,
): [field: keyof Container, words: string | null][] {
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
