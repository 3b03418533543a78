import { maxBy, once, range } from 'es-toolkit';
import { LANGUAGES, translatorFor } from '../i18n/translations';
import { STOP_KINDS } from '../shipments/booking';
import { foldText } from '../values/fold-text';
import { headingOf, IMPORT_FIELDS, STOP_PARTS, type ImportField } from './import-fields';
import type { ImportColumn } from './preview';
import { columnLetterOf, HEADING_ROW_RANGE, type SheetCell, type SheetRow } from './sheet';
import { FIELD_SYNONYMS, PART_SYNONYMS, STOP_SYNONYMS } from './synonyms';

/** What a workspace has said that its headings mean, by column key. Null leaves a column out. */
export type ColumnMapping = ReadonlyMap<string, ImportField | null>;

export interface LoadTable {
  columns: ImportColumn[];
  /** The rows beneath the headings. */
  rows: SheetRow[];
}

interface Match {
  field: ImportField | null;
  certainty: number;
}

const CERTAINTY = { none: 0, synonym: 1, stopSynonym: 2, template: 3, chosen: 4 };
const FEWEST_HEADINGS = 3;
const SHOWN_LENGTH = 80;

export function buildLoadTable(rows: readonly SheetRow[], mapping: ColumnMapping): LoadTable {
  const headingRow = headingRowAmong(rows.slice(0, HEADING_ROW_RANGE), mapping);
  if (!headingRow) return { columns: [], rows: [] };

  // A printed list repeats its headings on every page.
  const body = rows.filter(
    ({ number, cells }) =>
      number > headingRow.number && cells.some((cell, index) => cell !== headingRow.cells[index]),
  );
  const width = Math.max(...[headingRow, ...body].map(({ cells }) => cells.length));
  const headings = range(width).map((index) => headingRow.cells[index] ?? '');
  const keys = columnKeysOf(headings);
  const fields = assignFields(keys.map((key) => matchOf(key, mapping)));

  const columns = keys.map((key, index) => ({
    key,
    letter: columnLetterOf(index),
    heading: shortened(headings[index]),
    sample: shortened(body.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index]),
    field: fields[index] ?? null,
  }));
  return { columns, rows: body };
}

/** The row with the most known headings or, if they are all foreign to us, the first full one. */
function headingRowAmong(rows: SheetRow[], mapping: ColumnMapping): SheetRow | undefined {
  const knownIn = ({ cells }: SheetRow): number =>
    columnKeysOf(cells).filter((key, index) => cells[index] && matchOf(key, mapping).field).length;
  const best = maxBy(rows, knownIn);
  return best && knownIn(best) >= FEWEST_HEADINGS
    ? best
    : maxBy(rows, ({ cells }) => cells.filter((cell) => cell !== '').length);
}

/** A second column headed "Date" is "date/2", so each can have a meaning of its own. */
function columnKeysOf(headings: SheetCell[]): string[] {
  return headings.map(spellingOf).map((spelling, index, all) => {
    const earlier = all.slice(0, index).filter((other) => other === spelling).length;
    return earlier > 0 ? `${spelling}/${earlier + 1}` : spelling;
  });
}

function matchOf(key: string, mapping: ColumnMapping): Match {
  const field = mapping.get(key);
  if (field !== undefined) return { field, certainty: CERTAINTY.chosen };
  const spelling = key.replace(/\/\d+$/, '');
  return knownHeadings().get(spelling) ?? { field: null, certainty: CERTAINTY.none };
}

/** A field goes to the column with the highest `certainty`. On a tie, the user has to choose. */
function assignFields(matches: Match[]): (ImportField | null)[] {
  const fields = matches.map(({ field, certainty }) => {
    const claims = matches.filter((other) => other.field === field && other.certainty >= certainty);
    return claims.length === 1 ? field : null;
  });
  if (fields.includes('containerType') || fields.includes('containerNo')) return fields;

  // Without containers, "gross weight" is the cargo's, or is reported as not imported.
  const grossField = fields.includes('weightKg') ? null : 'weightKg';
  return fields.map((field) => (field === 'grossKg' ? grossField : field));
}

const knownHeadings = once(() => {
  const known = new Map<string, Match>();
  function learn(field: ImportField, certainty: number, headings: string[] = []): void {
    for (const heading of headings) known.set(spellingOf(heading), { field, certainty });
  }

  for (const kind of STOP_KINDS) {
    const stopWords = STOP_SYNONYMS[kind].split(', ');
    learn(`${kind}.siteName`, CERTAINTY.stopSynonym, stopWords);
    for (const part of STOP_PARTS) {
      const pairs = PART_SYNONYMS[part]
        .split(', ')
        .flatMap((word) => stopWords.flatMap((stop) => [`${stop} ${word}`, `${word} ${stop}`]));
      learn(`${kind}.${part}`, CERTAINTY.stopSynonym, pairs);
    }
  }
  for (const field of IMPORT_FIELDS) {
    const ownHeadings = LANGUAGES.map((language) => headingOf(field, translatorFor(language)));
    learn(field, CERTAINTY.synonym, FIELD_SYNONYMS[field]?.split(', '));
    learn(field, CERTAINTY.template, ownHeadings);
  }
  return known;
});

/** "Container-Nr.", "container_no" and "CONTAINER NUMBER" are one heading. */
function spellingOf(heading: SheetCell): string {
  return shortened(
    foldText(shortened(heading))
      .replace(/(number|nummer|numer|no)\b/g, 'nr')
      .replace(/[^\p{L}\d]/gu, ''),
  );
}

function shortened(cell: SheetCell = ''): string {
  return String(cell).slice(0, SHOWN_LENGTH).replace(/\s+/g, ' ');
}
