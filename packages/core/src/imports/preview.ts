import * as z from 'zod';
import { idField, listField } from '../api/fields';
import { bookingSchema } from '../shipments/booking';
import { IMPORT_FIELDS } from './import-fields';
import { MAX_IMPORT_COLUMNS } from './sheet';

export const MAX_LOADS_AT_ONCE = 50;
export const MAX_IMPORT_TABS = 60;

const fieldSchema = z.enum(IMPORT_FIELDS);

/** The user's answers to what a file leaves open. */
export const importChoicesSchema = z.object({
  /** A position among the preview's `tabs`. */
  tab: z.coerce.number<number>().int().min(0).lt(MAX_IMPORT_TABS).optional(),
  carrierId: idField.optional(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
});

const columnSchema = z.object({
  key: z.string().regex(/^[\p{L}\d/]{0,90}$/u),
  letter: z.string(),
  heading: z.string(),
  sample: z.string(),
  field: fieldSchema.nullable(),
});

export const columnMappingSchema = z.object({
  columns: listField(columnSchema.pick({ key: true, field: true }), { max: MAX_IMPORT_COLUMNS }),
});

const remarkSchema = z.object({
  row: z.int(),
  /** The column's letter, or null if the file has no column for it. */
  column: z.string().nullable(),
  heading: z.string(),
  message: z.string(),
});

/** Stands for a load's content, so it is the same in every file that holds the load. */
const loadKeyField = z.string().regex(/^[\w-]{43}\/\d{1,4}$/);
const readyLoadSchema = z.object({
  key: loadKeyField,
  /** A hash of the load's unparsed cells, so it is the same under any mapping and any answers. */
  sourceKey: loadKeyField.optional(),
  booking: bookingSchema,
});
const bookedLoadSchema = z.object({ key: loadKeyField, id: z.guid(), ref: z.string() });

export const readyLoadsSchema = z.object({
  loads: listField(readyLoadSchema, { max: MAX_LOADS_AT_ONCE }),
});
export const bookedLoadsSchema = z.object({ loads: z.array(bookedLoadSchema) });

const previewLoadSchema = z.object({
  rows: z.array(z.int()),
  /** Its stops' towns, as far as they could be read. */
  route: z.array(z.string()),
  customerRef: z.string(),
  /** Null while it has flaws or awaits an answer. */
  ready: readyLoadSchema.nullable(),
  bookedAs: bookedLoadSchema.nullable(),
  flaws: z.array(remarkSchema),
  warnings: z.array(remarkSchema),
});

export const importPreviewSchema = z.object({
  tabs: z.array(z.string()),
  tab: z.int(),
  columns: z.array(columnSchema),
  /** Needed fields that no column stands for. While there are any, no loads are read. */
  missing: z.array(fieldSchema),
  /** What the file leaves open, answered or not. A text is a cell that raises the question. */
  questions: z.object({
    carrier: z.boolean(),
    dateOrder: z.string().nullable(),
    decimalMark: z.string().nullable(),
  }),
  loads: z.array(previewLoadSchema),
});

export type ImportChoices = z.output<typeof importChoicesSchema>;
export type DateOrder = NonNullable<ImportChoices['dateOrder']>;
export type ImportColumn = z.output<typeof columnSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type PreviewLoad = z.output<typeof previewLoadSchema>;
export type ReadyLoad = z.output<typeof readyLoadSchema>;
export type BookedLoad = z.output<typeof bookedLoadSchema>;
export type CellRemark = z.output<typeof remarkSchema>;
