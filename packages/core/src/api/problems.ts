import { mapValues } from 'es-toolkit';
import * as z from 'zod';
import { say, type Phrase, type Translate } from '../i18n/translations';

export const PROBLEM_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  conflict: 409,
  illegal_transition: 409,
  last_admin: 409,
  version_conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  invalid: 422,
  key_reused: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 503,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** An RFC 9457 problem. Programs branch on `code`; `detail` and `fields` are for people. */
export const problemSchema = z.object({
  type: z.string(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  status: z.int(),
  title: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type Problem = z.infer<typeof problemSchema>;

interface Grounds {
  reason?: Phrase;
  fields?: Record<string, Phrase>;
  retryAfterSeconds?: number;
}

/** A rule's "no". Thrown anywhere, and worded once, as a problem, for whoever asked. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly grounds: Grounds;

  constructor(code: ProblemCode, grounds: Grounds = {}) {
    super(code);
    this.code = code;
    this.grounds = grounds;
  }
}

export function invalidField(path: string, flaw: Phrase): Refusal {
  return new Refusal('invalid', { reason: flaw, fields: { [path]: flaw } });
}

/** What doesn't exist and what may not be seen get the same answer. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}

export function problemOf({ code, grounds }: Refusal, t: Translate): Problem {
  const title = t(`problems.${code}`);
  return {
    type: `urn:wayload:problem:${code}`,
    code,
    status: PROBLEM_STATUS[code],
    title,
    detail: grounds.reason ? say(t, grounds.reason) : title,
    fields: grounds.fields && mapValues(grounds.fields, (flaw) => say(t, flaw)),
  };
}
