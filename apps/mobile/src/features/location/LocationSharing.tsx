import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDevice } from '../../device/device';
import { useOutbox } from '../../outbox';
import { useTrips } from '../trip/use-trips';
import { clearFix, followDevice, reportRegularly } from './location-stream';
import { useLocationPermission } from './use-location-permission';

/** One location stream for all of the driver's running trips, while the app is in front. */
export function LocationSharing(): null {
  const { locator } = useDevice();
  const outbox = useOutbox();
  const { data: trips = [] } = useTrips();
  // As text, so that only a trip's start or end begins the minute anew.
  const runningIds = trips
    .flatMap(({ id, status }) => (status === 'in_transit' ? id : []))
    .sort()
    .join();
  const { permission } = useLocationPermission(runningIds !== '');
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canShare = runningIds !== '' && permission === 'granted';
  const isSharing = canShare && isInFront;

  useEffect(() => {
    if (isSharing) return reportRegularly((ping) => outbox.addPing(runningIds.split(','), ping));
  }, [isSharing, runningIds, outbox]);

  useEffect(() => {
    if (isSharing) return followDevice(locator);
  }, [isSharing, locator]);

  // Not cleared in the background, because Android's camera backgrounds the app at a fuel stop.
  useEffect(() => {
    if (canShare) return clearFix;
  }, [canShare]);

  return null;
}
