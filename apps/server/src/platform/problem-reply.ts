import { problemOf, Refusal, translatorFor, type Language, type ProblemCode } from '@wayload/core';
import type { Response } from 'express';
import type { Logger } from 'pino';

/** Express and its body parser blame a request by putting a status on their error. */
const CODE_OF_STATUS: Partial<Record<string, ProblemCode>> = {
  400: 'malformed',
  413: 'too_large',
  415: 'unsupported_media',
};

export function answerWithProblem(
  response: Response,
  error: unknown,
  language: Language,
  log: Logger,
): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  const problem = problemOf(refusal, translatorFor(language));
  if (problem.status >= 500) log.error({ err: refusal.cause ?? error }, problem.code);

  if (response.headersSent) return void response.destroy();
  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (refusal.grounds.retryAfterSeconds)
    response.set('Retry-After', String(refusal.grounds.retryAfterSeconds));
  response.status(problem.status).type('application/problem+json').json(problem);
}

function refusalFor(error: unknown): Refusal {
  const status = error instanceof Error && 'status' in error ? String(error.status) : '';
  return new Refusal(CODE_OF_STATUS[status] ?? 'internal');
}
