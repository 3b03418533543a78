import { IMPORT_FIELDS } from './import-fields';
import type { CellNote } from './load-rows';
import type { LoadLayout } from './typed-load';

/** The booking form's paths that aren't named as their column is. */
const FIELD_OF_PATH: Partial<Record<string, CellNote['field']>> = {
  'shipper.name': 'shipper',
  'shipper.address': 'shipperAddress',
  'shipper.contact': 'shipperContact',
  'consignee.name': 'consignee',
  'consignee.address': 'consigneeAddress',
  'consignee.contact': 'consigneeContact',
  cargo: 'weightKg',
};

/** The cell that a field of the booking form, such as "stops.2.windowTo", was filled from. */
export function cellOfPath(
  path: string,
  { rows, stops, cargo }: LoadLayout,
): Omit<CellNote, 'phrase'> {
  const steps = path.split('.');
  const stop = steps[0] === 'stops' ? stops[Number(steps[1])] : undefined;
  const line = steps[0] === 'cargo' ? cargo[Number(steps[1])] : undefined;

  const name = stop ? `${stop.kind}.${steps.at(-1)}` : steps.at(-1);
  const field = FIELD_OF_PATH[path] ?? IMPORT_FIELDS.find((known) => known === name) ?? 'load';
  const row = stop?.row ?? line ?? rows.find(({ cells }) => cells[field]) ?? rows[0];

  // A party without a cell of its own took the name of its site.
  const end = field === 'shipper' ? stops[0] : field === 'consignee' ? stops.at(-1) : undefined;
  return !row.cells[field] && end?.row.cells[`${end.kind}.siteName`]
    ? { row: end.row.number, field: `${end.kind}.siteName` }
    : { row: row.number, field };
}
