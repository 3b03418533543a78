import type { Problem, ProblemCode, Translate } from '@wayload/core';

/** A call that didn't succeed: either the API said no, or no answer of its own came back. */
export class ApiFailure extends Error {
  readonly code: ProblemCode | 'unreachable' | 'timeout';
  /** Present only if the API itself answered. */
  readonly problem: Problem | undefined;
  /** The HTTP status, if a proxy or a captive portal answered in place of the API. */
  readonly proxyStatus: number | undefined;

  constructor(cause: Problem | 'unreachable' | 'timeout' | 'too_large', proxyStatus?: number) {
    const code = typeof cause === 'string' ? cause : cause.code;
    super(code);
    this.code = code;
    this.problem = typeof cause === 'string' ? undefined : cause;
    this.proxyStatus = proxyStatus;
  }
}

export function problemIn(error: unknown): Problem | undefined {
  return error instanceof ApiFailure ? error.problem : undefined;
}

/** What to tell the user about a failure that has no field to show at. */
export function messageOf(error: unknown, t: Translate): string {
  if (!(error instanceof ApiFailure)) return t('problems.internal');
  const [flaw] = Object.values(error.problem?.fields ?? {});
  return flaw ?? error.problem?.detail ?? t(`problems.${error.code}`);
}

/** The API says that this user may not have the record, so no cached copy may be shown either. */
export function isWithheld(error: unknown): boolean {
  const code = problemIn(error)?.code;
  return code === 'not_found' || code === 'forbidden';
}
