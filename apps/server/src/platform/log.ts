import { destination, pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Lines are buffered for up to 100 ms: a synchronous log costs a third of the throughput. */
export function createLog(
  level: LevelWithSilent,
  stream: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
): Logger {
  return pino({ level, base: { pid: process.pid }, serializers: { err: serializeError } }, stream);
}

/** Omits the message, in which PostgreSQL and SMTP servers quote personal data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const stack = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code, constraint, stack };
}
