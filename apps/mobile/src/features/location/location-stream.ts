import { isoOf, MANOEUVRING_KMH, MINUTE_MS, type Coordinates, type Ping } from '@wayload/core';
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

const isFixFresh = (fix: Ping): boolean => Date.now() - Date.parse(fix.at) <= CURRENT_FOR_MS;

/** Undefined while the truck is driving or has no current fix. */
export function getStationaryPosition(): Coordinates | undefined {
  const { fix } = useLocationStream.getState();
  const isStationary = fix && isFixFresh(fix) && (fix.speedKmh ?? 0) <= MANOEUVRING_KMH;
  return isStationary ? { lat: fix.lat, lng: fix.lng } : undefined;
}

export function clearFix(): void {
  useLocationStream.setState({ fix: null });
}

/** Fixes are stamped by the clock that stamps the driver's taps, so one correction serves both. */
export function followDevice(locator: Locator): () => void {
  const stopWatching = locator.watch((fix) =>
    useLocationStream.setState({ fix: { ...fix, at: isoOf(Date.now()) } }),
  );
  return () => {
    stopWatching();
    useLocationStream.setState({ reported: [] });
  };
}

/** Reports the next fix, and one every minute from now on. */
export function reportRegularly(report: (ping: Ping) => void): () => void {
  let last = useLocationStream.getState().fix;
  let isDue = true;

  function reportIfDue(): void {
    const { fix, reported } = useLocationStream.getState();
    if (!isDue || !fix || fix === last || !isFixFresh(fix)) return;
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
