import {
  formatContainerNumber,
  totalWeightKg,
  type CargoLine,
  type ContainerTerms,
  type Formats,
  type Shipment,
  type Translate,
} from '@wayload/core';
import { sumBy } from 'es-toolkit';
import type { FormPart, Line, Row } from './form';
import { numbered } from './wording';

const COLUMNS = [
  { number: 6, span: 80 },
  { number: 7, span: 68, align: 'right' },
  { number: 8, span: 66 },
  { number: 9, span: 125 },
  { number: 10, span: 62 },
  { number: 11, span: 76, align: 'right' },
  { number: 12, span: 54 },
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number]['number'], Line>>;

/** Boxes 6 to 12, with a row for each cargo line. */
export function goodsOf({ cargo, container }: Shipment, t: Translate, formats: Formats): FormPart {
  const cellsOf = ({ description, pieces, pallets, weightKg }: CargoLine): Cells => ({
    7: formats.number(pieces),
    8: !!pallets && t('shipment.pallets', { count: pallets, amount: formats.number(pallets) }),
    9: description,
    11: formats.number(weightKg),
  });
  const marks = container && formatContainerNumber(container.containerNo);
  const total = cellsOf({
    description: t('shipment.total'),
    pieces: sumBy(cargo, (line) => line.pieces),
    pallets: sumBy(cargo, (line) => line.pallets ?? 0),
    weightKg: totalWeightKg(cargo),
  });

  const rows = cargo.map((line): Row => {
    const cells = { ...cellsOf(line), 6: marks };
    return COLUMNS.map(({ number, ...column }) => ({ ...column, lines: [cells[number]] }));
  });
  if (cargo.length > 1)
    rows.push(COLUMNS.map(({ number, ...column }) => ({ ...column, lead: total[number] })));
  if (container) rows.push(buildContainerRow(container, t, formats));

  return { heading: COLUMNS.map(({ number, span }) => numbered(t)(number, { span })), rows };
}

/** Omits `releaseRef`, because third parties read the consignment note. */
function buildContainerRow(container: ContainerTerms, t: Translate, formats: Formats): Row {
  const fact = (term: keyof typeof container, value: string | null): Line =>
    value && `${t(`shipment.term.${term}`)}: ${value}`;
  return [
    {
      lines: [
        fact('containerType', t(`common.containerType.${container.containerType}`)),
        fact('sealNo', container.sealNo),
        fact('grossKg', formats.kg(container.grossKg)),
      ],
    },
    { lines: [fact('terminal', container.terminal), fact('returnDepot', container.returnDepot)] },
  ];
}
