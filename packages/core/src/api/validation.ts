import type * as z from 'zod';
import type { Phrase } from '../i18n/translations';
import { Refusal } from './problems';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Gives a refinement its message: `.refine(test, because({ key: 'fields.windowOrder' }))`. */
export function because(flaw: Phrase): { params: { flaw: Phrase } } {
  return { params: { flaw } };
}

export function flawOf(issue: Issue): Phrase {
  if (issue.code === 'custom') {
    return (issue.params?.flaw as Phrase | undefined) ?? { key: 'fields.invalid' };
  }
  if ((issue.input ?? '') === '') return { key: 'fields.required' };

  switch (issue.code) {
    case 'too_small':
      return belowMinimum(issue.origin, Number(issue.minimum), issue.inclusive);
    case 'too_big':
      return aboveMaximum(issue.origin, Number(issue.maximum));
    case 'invalid_value':
      return { key: 'fields.oneOf', values: { choices: issue.values.join(', ') } };
    case 'invalid_type':
      return { key: EXPECTED[issue.expected] ?? 'fields.invalid' };
    case 'invalid_format':
      return { key: EXPECTED[issue.format] ?? 'fields.invalid' };
    default:
      return { key: 'fields.invalid' };
  }
}

const EXPECTED: Partial<Record<string, Phrase['key']>> = {
  number: 'fields.number',
  int: 'fields.wholeNumber',
  email: 'fields.email',
  date: 'fields.date',
  datetime: 'fields.instant',
};

function belowMinimum(origin: string, limit: number, inclusive = true): Phrase {
  if (origin === 'array') return { key: 'fields.tooFew', values: { limit } };
  if (origin === 'string') return { key: 'fields.tooShort', values: { limit } };
  return { key: inclusive ? 'fields.atLeast' : 'fields.moreThan', values: { limit } };
}

function aboveMaximum(origin: string, limit: number): Phrase {
  if (origin === 'array') return { key: 'fields.tooMany', values: { limit } };
  return { key: origin === 'string' ? 'fields.tooLong' : 'fields.atMost', values: { limit } };
}

/** Returns the tidied input, or refuses it with the first flaw of each field. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const flaws = result.error.issues.map((issue) => [issue.path.join('.'), flawOf(issue)] as const);
  throw new Refusal('invalid', { fields: Object.fromEntries(flaws.reverse()) });
}
