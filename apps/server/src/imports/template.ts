import {
  addDays,
  headingOf,
  IMPORT_FIELDS,
  localDayOf,
  translatorFor,
  type ImportField,
  type Language,
  type SheetCell,
  type Stop,
  type Translate,
} from '@wayload/core';
import { mapKeys } from 'es-toolkit';
import type { SheetColumn, Spreadsheet } from '../exports/sheet-reply';

type ExampleRow = Partial<Record<ImportField, SheetCell>>;

const SITES = {
  Venlo: ['Noorderpoort Conserven', 'Celsiusweg 12, 5928 PR Venlo', '51.3921, 6.1187'],
  Poznań: ['Hurtownia Malta', 'ul. Bałtycka 6, 61-013 Poznań', '52.4236, 16.9712'],
  Kassel: ['Fuldatal Markt', 'Falderbaumstraße 9, 34123 Kassel', '51.2781, 9.5162'],
  Rotterdam: ['Maasvlakte Terminal', 'Europaweg 875, 3199 LD Rotterdam', '51.9553, 4.0511'],
};

/** Rarely needed, and still matched in a file that has them. */
const LEFT_OUT = /\.(lat|lng)$|^(shipper|consignee)./;
const WIDE = /siteName|address|position|description|notes|^(shipper|consignee|terminal|return)/;

export function importTemplate(language: Language, now: string): Spreadsheet<ExampleRow> {
  const t = translatorFor(language);
  const rows = examples(t, localDayOf(now, 'UTC'));
  const columns = IMPORT_FIELDS.filter((field) => !LEFT_OUT.test(field)).map(
    (field): SheetColumn<ExampleRow> => ({
      heading: headingOf(field, t),
      kind: rows.some((row) => typeof row[field] === 'number') ? 'number' : 'text',
      width: WIDE.test(field) ? 30 : undefined,
      value: (row) => row[field],
    }),
  );
  return { name: t('importing.template.name'), language, columns, rows };
}

/** All go to the own fleet, which every workspace has, so a forgotten example reaches no partner. */
function examples(t: Translate, today: string): ExampleRow[] {
  const load = (number: number): ExampleRow => ({
    load: number,
    customerRef: t('importing.template.reference', { number }),
    carrier: t('common.ownFleet'),
    shipper: SITES.Venlo[0],
    description: t('importing.template.tins'),
  });

  function stop(kind: Stop['kind'], town: keyof typeof SITES, daysAhead: number): ExampleRow {
    const [siteName, address, position] = SITES[town];
    const parts = { siteName, address, town, position };
    const window = { day: addDays(today, daysAhead), windowFrom: '08:00', windowTo: '14:00' };
    return mapKeys({ ...parts, ...window }, (_, part) => `${kind}.${part}`);
  }

  return [
    {
      ...load(1),
      consignee: SITES.Poznań[0],
      ...stop('pickup', 'Venlo', 7),
      ...stop('delivery', 'Poznań', 9),
      pieces: 1320,
      pallets: 33,
      weightKg: 18400,
    },
    {
      ...load(2),
      consignee: SITES.Poznań[0],
      ...stop('pickup', 'Venlo', 7),
      ...stop('delivery', 'Kassel', 8),
      pieces: 480,
      pallets: 12,
      weightKg: 6700,
    },
    {
      load: 2,
      ...stop('delivery', 'Poznań', 9),
      description: t('importing.template.juice'),
      pieces: 600,
      pallets: 10,
      weightKg: 7250.5,
    },
    {
      ...load(3),
      consignee: SITES.Kassel[0],
      ...stop('pickup', 'Rotterdam', 8),
      ...stop('delivery', 'Kassel', 9),
      pieces: 1500,
      weightKg: 21000,
      containerType: '40HC',
      containerNo: 'CSQU3054383',
      sealNo: 'NL482913',
      grossKg: 24900,
      terminal: SITES.Rotterdam[0],
      releaseRef: 'R-771204',
      returnDepot: 'Waalhaven Depot',
    },
  ];
}
