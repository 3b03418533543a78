import {
  siteNameOf,
  type Coordinates,
  type Shipment,
  type Stop,
  type StopEvent,
} from '@wayload/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isTripEntry, useEntries, useOutbox, type Action } from '../../outbox';
import { confirm } from '../../ui';
import { getStationaryPosition } from '../location/location-stream';
import type { Evidence } from '../proof/use-proof-draft';
import { DOUBLE_TAP_MS, useIsRecent } from './use-is-recent';

interface TripSteps {
  /** Each step's button takes the place of the last one, so a second tap must find it disabled. */
  justStepped: boolean;
  start(trip: Shipment): Promise<boolean>;
  record(stop: Stop, type: StopEvent['type'], evidence?: Partial<Evidence>): Promise<boolean>;
  addPhotos(stop: Stop, photos: string[]): Promise<boolean>;
}

/** Puts a trip's steps in the queue, each with the time of its tap. False if it wasn't stored. */
export function useTripSteps(): TripSteps {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isStoring = useRef(false);
  const justStepped = useIsRecent(useEntries().filter(isTripEntry).at(-1)?.at, DOUBLE_TAP_MS);

  async function store(enqueue: () => Promise<void>): Promise<boolean> {
    try {
      await enqueue();
      return true;
    } catch {
      const triesAgain = await confirm({
        title: t('outbox.notStored.title'),
        message: t('outbox.notStored.message'),
        confirmLabel: t('common.retry'),
      });
      return triesAgain && store(enqueue);
    }
  }

  async function storeOnce(action: Action): Promise<boolean> {
    if (isStoring.current) return false;
    isStoring.current = true;
    return store(() => outbox.submit(action)).finally(() => (isStoring.current = false));
  }

  return {
    justStepped,
    addPhotos: ({ id: stopId, shipmentId }, photos) =>
      store(() => outbox.addStopPhotos({ shipmentId, stopId, photos })),
    start: ({ id, ref }) =>
      storeOnce({
        endpoint: 'startTrip',
        request: { params: { id }, input: { at: new Date().toISOString() } },
        shipmentId: id,
        label: { key: 'trip.event.started', values: { ref } },
      }),
    record: (stop, type, { proof, photos } = {}) =>
      storeOnce({
        endpoint: 'recordStopEvent',
        request: {
          params: { id: stop.shipmentId, stopId: stop.id },
          input: { type, at: new Date().toISOString(), proof, position: getSitePosition(stop) },
        },
        shipmentId: stop.shipmentId,
        label: {
          key: `trip.event.${type === 'arrived' ? type : stop.kind}`,
          values: { place: siteNameOf(stop) },
        },
        photos,
      }),
  };
}

/** Only a pin needs correcting, and proof for a finished stop may be added from anywhere. */
function getSitePosition({ approximate, status }: Stop): Coordinates | undefined {
  return approximate && status !== 'done' ? getStationaryPosition() : undefined;
}
