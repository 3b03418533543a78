import {
  captureEvent,
  captureException,
  init,
  type ErrorEvent,
  type Exception,
} from '@sentry/react-native';
import { HOUR_MS } from '@wayload/core';
import { pick } from 'es-toolkit';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import type { CrashReporter } from './crash-reporter';

const FAILED_CALL_LOGGER = 'api';
const BUNDLE_FILENAME = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

export function startSentry(dsn: string): CrashReporter {
  init({
    dsn,
    release: `wayload@${version}`,
    // The native SDKs send reports of their own, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeEvent,
  });

  const lastReportTimes = new Map<string, number>();

  return {
    reportCrash: (error) => void captureException(error),
    reportFailedCall({ method, route, status }) {
      const message = `${method} ${route} ${status}`;
      // Throttled, because the offline queue retries the same call throughout an outage.
      if (Date.now() - (lastReportTimes.get(message) ?? 0) < HOUR_MS) return;
      lastReportTimes.set(message, Date.now());

      const level = Number(status) >= 500 ? 'error' : 'warning';
      captureEvent({ logger: FAILED_CALL_LOGGER, message, level });
    },
  };
}

/** An allowlist, so that fields added by a later SDK version are dropped too. */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { logger, message = '', exception } = event;
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform', 'sdk', 'debug_meta']),
    ...pick(event, ['release', 'environment']),
    ...(logger === FAILED_CALL_LOGGER && { message, fingerprint: [message] }),
    tags: { system: Platform.OS },
    exception: exception && { values: exception.values?.map(sanitizeException) },
  };
}

/** Drops the message, which may quote user data, and function names, which may be parsed from it. */
function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename = '' }) => BUNDLE_FILENAME.test(filename))
    .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app']));
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: frames?.length ? { frames } : undefined,
  };
}
