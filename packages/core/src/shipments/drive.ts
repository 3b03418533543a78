import { compact, uniq } from 'es-toolkit';
import * as z from 'zod';
import { happenedAt } from '../api/device-clock';
import { instantField } from '../api/fields';
import { found, Refusal } from '../api/problems';
import { validate } from '../api/validation';
import { parseLocalTime, toWallClock } from '../values/local-time';
import type { Reading } from '../values/reading';
import { withEntry, type Act } from './act';
import { statusAfter } from './lifecycle';
import type { Shipment } from './shipment';
import {
  canAmendProof,
  proofSchema,
  STOP_EXCEPTIONS,
  type Proof,
  type Stop,
  type StopEvent,
} from './stop';

export const tripStartSchema = z.object({ at: instantField.optional() });

export function startTrip(
  shipment: Shipment,
  { at }: z.output<typeof tripStartSchema>,
  act: Act,
): Shipment {
  const status = statusAfter('start', act.viewer, shipment);
  return withEntry(shipment, { type: 'started', status, at: happenedAt(at, act) }, act);
}

/** Telling of the same event twice is harmless: the office and the driver may both report it. */
export function recordStopEvent(
  shipment: Shipment,
  stopId: string,
  event: StopEvent,
  act: Act,
): Shipment {
  const stop = found(shipment.stops.find(({ id }) => id === stopId));
  const at = happenedAt(event.at, act);
  const onBehalfOf = shipment.driverId === act.viewer.id ? null : shipment.driverId;
  const entry = { at, stopId, driverId: onBehalfOf ?? undefined };

  if (stop.status === 'done' && event.proof) {
    const status = statusAfter('addProof', act.viewer, shipment);
    const amended = withStop(shipment, mergeLateProof(stop, event.proof));
    return withEntry(amended, { ...entry, type: 'proof_added', status }, act);
  }

  const status = statusAfter('recordStop', act.viewer, shipment);
  if (stop.status === 'done' || stop.status === event.type) return shipment;
  if (!isReachable(stop, shipment.stops)) {
    throw new Refusal('illegal_transition', { reason: { key: 'problems.nothingLoaded' } });
  }

  const recorded = withEntry(
    withStop(shipment, advance(stop, event, at)),
    { ...entry, type: event.type, status },
    act,
  );
  if (recorded.stops.some((each) => each.status !== 'done')) return recorded;

  return withEntry(
    recorded,
    { type: 'delivered', status: statusAfter('deliver', act.viewer, recorded), at },
    act,
  );
}

/** Drivers may take stops in any order, as long as there is something on board to deliver. */
export function isReachable(stop: Stop, stops: readonly Stop[]): boolean {
  return (
    stop.kind === 'pickup' ||
    stops.some(({ kind, status }) => kind === 'pickup' && status === 'done')
  );
}

/** The time that a dispatcher types for a stop's next event, on the stop's own clock. */
export function readStopTime(
  wallClock: string,
  { arrivedAt, timeZone }: Pick<Stop, 'arrivedAt' | 'timeZone'>,
  { timeline }: Pick<Shipment, 'timeline'>,
  now: string,
): Reading<string> {
  const typed = parseLocalTime(wallClock, timeZone);
  if ('flaw' in typed) return typed;
  if (typed.value > now) return { flaw: { key: 'shipment.record.inFuture' } };

  const earliest = arrivedAt ?? timeline.find(({ type }) => type === 'started')?.at;
  if (!earliest || typed.value >= earliest) return typed;
  // A typed time has no seconds.
  if (toWallClock(earliest, timeZone) === wallClock) return { value: earliest };
  return { flaw: { key: `shipment.record.${arrivedAt ? 'beforeArrival' : 'beforeStart'}` } };
}

function advance(stop: Stop, { type, proof }: StopEvent, at: string): Stop {
  if (type === 'arrived') return { ...stop, status: 'arrived', arrivedAt: at };

  const arrivedAt = stop.arrivedAt && stop.arrivedAt < at ? stop.arrivedAt : at;
  const done: Stop = { ...stop, status: 'done', arrivedAt, doneAt: at, outcome: 'complete' };
  return proof ? withProof(done, proof) : done;
}

/**
 * Adds `proof` to a finished, unsigned `stop`, for example from a phone that was offline. Keeps the
 * recorded remarks and signer, and the worse of the two outcomes.
 */
function mergeLateProof(stop: Stop, proof: Proof): Stop {
  if (!canAmendProof(stop)) throw new Refusal('illegal_transition');
  const mergedProof = validate(proofSchema, {
    outcome: STOP_EXCEPTIONS.find(
      (outcome) => outcome === stop.outcome || outcome === proof.outcome,
    ),
    signerName: proof.signerName ?? stop.proof?.signerName,
    signature: proof.signature,
    remarks: uniq(compact([stop.proof?.remarks, proof.remarks])).join('\n'),
  });
  return withProof(stop, mergedProof);
}

function withProof(stop: Stop, { outcome, ...proof }: Proof): Stop {
  return { ...stop, outcome, proof };
}

function withStop(shipment: Shipment, changed: Stop): Shipment {
  return {
    ...shipment,
    stops: shipment.stops.map((stop) => (stop.id === changed.id ? changed : stop)),
  };
}
