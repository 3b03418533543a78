import { noop } from 'es-toolkit';
import type { FailedCall } from '../api';

export interface CrashReporter {
  reportCrash: (error: unknown) => void;
  reportFailedCall: (call: FailedCall) => void;
}

/** Loads the Sentry SDK in the background. Loads nothing unless `dsn` is an https URL. */
export function startCrashReporter(dsn: string | undefined): CrashReporter | undefined {
  if (!dsn?.startsWith('https://')) return undefined;

  const sentryLoaded = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(noop);
  return {
    reportCrash: (error) => void sentryLoaded.then((sentry) => sentry?.reportCrash(error)),
    reportFailedCall: (call) => void sentryLoaded.then((sentry) => sentry?.reportFailedCall(call)),
  };
}
