import type * as z from 'zod';
import { flawOf } from '../api/validation';
import type { Phrase } from '../i18n/translations';
import type { Reading } from '../values/reading';

/** What typed fields mean together, or the flaw of each by its path, in the schema's order. */
export type FieldsReading<Value> = { value: Value } | { flaws: Record<string, Phrase> };

/** Gives a reading's value, or notes its flaw under the field's path. */
export type Take = <Value>(path: string, reading: Reading<Value>) => Value | undefined;

/** Latitude and longitude are typed as one field. */
export function typedPathOf(path: string): string {
  return path.replace(/\b(lat|lng)$/, 'position');
}

/** Checks what was read with a schema. Where text was unreadable, the reader knows better why. */
export function readFields<Value>(
  schema: z.ZodType<Value>,
  toInput: (take: Take) => unknown,
): FieldsReading<Value> {
  const unreadable: Record<string, Phrase> = {};
  const input = toInput((path, reading) => {
    if ('value' in reading) return reading.value;
    unreadable[path] = reading.flaw;
    return undefined;
  });

  const result = schema.safeParse(input, { reportInput: true });
  if (result.success && Object.keys(unreadable).length === 0) return { value: result.data };

  const flaws: Record<string, Phrase> = {};
  for (const issue of result.error?.issues ?? []) {
    flaws[typedPathOf(issue.path.join('.'))] ??= flawOf(issue);
  }
  return { flaws: { ...flaws, ...unreadable } };
}
