import * as z from 'zod';
import { because } from './validation';

export const MAX_TEXT_LENGTH = 300;
export const MAX_NOTE_LENGTH = 4000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const text = z
  .string()
  .trim()
  .refine((typed) => !UNSTORABLE.test(typed), because({ key: 'fields.unprintable' }));

const blankToNull = (typed: string | null | undefined): string | null => typed || null;

export const idField = z.guid().toLowerCase();

export const requiredText = text.min(1).max(MAX_TEXT_LENGTH);
export const optionalText = text.max(MAX_TEXT_LENGTH).nullish().transform(blankToNull);

export const noteField = text
  .max(MAX_NOTE_LENGTH)
  .nullish()
  .transform((typed) => typed ?? '');

export const emailField = z.string().trim().toLowerCase().max(254).check(z.email());

const inThisCentury = [
  (moment: string): boolean => moment.startsWith('20'),
  because({ key: 'fields.year' }),
] as const;

/** Instants are always spelt as `toISOString` spells them, so they compare as text. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine(...inThisCentury);

export const dayField = z.iso.date({ abort: true }).refine(...inThisCentury);

/** A list that is refused for its length without each of a million items being checked first. */
export function listField<Item extends z.ZodType>(
  item: Item,
  { min = 1, max }: { min?: number; max: number },
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (items: z.input<Item>[]) => (Array.isArray(items) ? items.slice(0, max + 1) : items),
    z.array(item).min(min).max(max),
  );
}
