import { isoOf, MINUTE_MS, type Ping } from '@wayload/core';
import { noop } from 'es-toolkit';
import { create } from 'zustand';
import type { Locator } from '../../device/locator';

interface LocationStream {
  fix: Ping | null;
  /** The last few positions that went into the queue, oldest first. */
  reported: Ping[];
  /** Reports the current fix, or else the next one. */
  reportNow: () => void;
}

const REPORT_EVERY_MS = MINUTE_MS;
const CURRENT_FOR_MS = 15_000;
const REPORTS_REMEMBERED = 10;

export const useLocationStream = create<LocationStream>(() => ({
  fix: null,
  reported: [],
  reportNow: noop,
}));

/** Fixes are stamped by the clock that stamps the driver's taps, so one correction serves both. */
export function followDevice(locator: Locator): () => void {
  const stopWatching = locator.watch((fix) =>
    useLocationStream.setState({ fix: { ...fix, at: isoOf(Date.now()) } }),
  );
  return () => {
    stopWatching();
    useLocationStream.setState({ fix: null, reported: [] });
  };
}

/** Reports the next fix, and one every minute from now on. */
export function reportRegularly(report: (ping: Ping) => void): () => void {
  let last = useLocationStream.getState().fix;
  let isDue = true;

  function reportIfDue(): void {
    const { fix, reported } = useLocationStream.getState();
    if (!isDue || !fix || fix === last || Date.now() - Date.parse(fix.at) > CURRENT_FOR_MS) return;
    isDue = false;
    last = fix;
    report(fix);
    useLocationStream.setState({ reported: [...reported, fix].slice(-REPORTS_REMEMBERED) });
  }

  function reportNow(): void {
    isDue = true;
    reportIfDue();
  }

  useLocationStream.setState({ reportNow });
  const timer = setInterval(reportNow, REPORT_EVERY_MS);
  const unsubscribe = useLocationStream.subscribe(reportIfDue);
  return () => {
    clearInterval(timer);
    unsubscribe();
    useLocationStream.setState({ reportNow: noop });
  };
}
