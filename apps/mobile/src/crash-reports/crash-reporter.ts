import { HOUR_MS } from '@wayload/core';
import { noop } from 'es-toolkit';
import type { FailedCall } from '../api';

export interface CrashReporter {
  reportCrash: (error: unknown) => void;
  reportFailedCall: (call: FailedCall) => void;
}

/** Loads the Sentry SDK in the background. Returns undefined, loading nothing, unless `dsn` is https. */
export function startCrashReporter(dsn: string | undefined): CrashReporter | undefined {
  if (!dsn?.startsWith('https://')) return undefined;

  const sentryLoaded = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(noop);
  const lastReportTimes = new Map<string, number>();

  return {
    reportCrash: (error) => void sentryLoaded.then((reporter) => reporter?.reportCrash(error)),

    // Throttled, because the offline queue retries the same call throughout an outage.
    reportFailedCall(call) {
      const callKey = JSON.stringify(call);
      if (Date.now() - (lastReportTimes.get(callKey) ?? 0) < HOUR_MS) return;
      lastReportTimes.set(callKey, Date.now());
      void sentryLoaded.then((reporter) => reporter?.reportFailedCall(call));
    },
  };
}
