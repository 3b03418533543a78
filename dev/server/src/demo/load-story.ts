import { HOUR_MS, MINUTE_MS, vehicleFor, type Shipment, type Stop } from '@wayload/core';
import { beforeAmendment, bookingOf } from './booking';
import { holderOf } from './companies';
import { carrierOf, type DrivenLoad, type Load, type Mishap } from './load';
import { drivingMs, towards } from './roads';
import { SITES } from './sites';
import type { Stage, Story } from './stage';
import { THREADS } from './threads';
import { getTimeScale, Truck } from './truck';

const BOOKED_AHEAD_MS = 46 * HOUR_MS;
const APPROACH_KM = 25;
const KM_TO_PUMP = 70;
const MESSAGE_INTERVAL_MS = 3 * MINUTE_MS;

/** Simulates `load` from its booking until it reaches `load.status`. */
export async function* simulateLoad(stage: Stage, load: Load, pickupAt: number): Story {
  const shipment = yield* bookAndDispatch(stage, load, pickupAt);
  if (load.status === 'in_transit' || load.status === 'delivered')
    yield* driveTrip(stage, load, shipment, pickupAt);
}

/** Up to that many minutes, the same for the same moment, so that not all happens on the hour. */
function scatterMs(moment: number, minutes: number): number {
  return ((Math.floor(moment / HOUR_MS) * 47) % minutes) * MINUTE_MS;
}

async function* bookAndDispatch(stage: Stage, load: Load, pickupAt: number): Story<Shipment> {
  const booker = await stage.as(load.by);
  const dispatcher = await stage.as(holderOf('dispatcher', carrierOf(load)));
  const booking = bookingOf(load, pickupAt, (await dispatcher('getMe')).workspaceId ?? '');

  const leastAgeMs = load.status === 'requested' ? 5 * MINUTE_MS : 3 * HOUR_MS;
  const bookedAt =
    Math.min(pickupAt - BOOKED_AHEAD_MS, Date.now() - leastAgeMs) - scatterMs(pickupAt, 113);
  yield bookedAt;
  let shipment = await booker('bookShipment', beforeAmendment(booking, load));
  const { id, version, stops } = shipment;
  if (load.status === 'requested') return shipment;

  yield bookedAt + 6 * MINUTE_MS + scatterMs(pickupAt, 53);
  if (load.status === 'rejected')
    return dispatcher('rejectShipment', { version, reason: load.reason }, { id });
  if (load.status === 'cancelled')
    return booker('cancelShipment', { version, reason: load.reason }, { id });
  shipment = await dispatcher('acceptShipment', { version }, { id });

  if (load.amended) {
    yield bookedAt + 85 * MINUTE_MS;
    const kept = booking.stops.map((stop, index) => ({ ...stop, id: stops[index]?.id }));
    shipment = await booker(
      'amendShipment',
      { ...booking, stops: kept, version: shipment.version },
      { id },
    );
  }
  if (!('driver' in load)) return shipment;

  const driver = await stage.as(load.driver);
  const { items: fleet } = await dispatcher('listFleet', {});
  const assignment = {
    driverId: (await driver('getMe')).id,
    ...vehicleFor(fleet, load.driver.vehiclePlate),
  };
  yield bookedAt + 130 * MINUTE_MS;
  return dispatcher('assignDriver', { ...assignment, version: shipment.version }, { id });
}

async function* driveTrip(
  stage: Stage,
  load: DrivenLoad,
  { id, stops }: Shipment,
  pickupAt: number,
): Story {
  const driver = await stage.as(load.driver);
  const pickup = SITES[load.from[0]];
  const layBy = towards(pickup, SITES[load.to[0]], APPROACH_KM);
  const startTime = pickupAt - drivingMs(layBy, pickup);
  const truck = new Truck(driver, id, layBy, startTime, getTimeScale(load));
  yield truck.time;
  await driver('startTrip', {}, { id });

  for (const stop of stops) {
    const isLast = stop === stops.at(-1);
    truck.waitUntil(
      arrivalAt(stop, isLast ? load.lateMinutes : 0) - drivingMs(truck.position, stop),
    );
    if (isLast && load.fuelLitres) {
      yield* truck.driveTo(towards(truck.position, stop, KM_TO_PUMP));
      yield* truck.refuel(load.fuelLitres, odometerKmOf(load, truck.time));
    }
    yield* truck.driveTo(stop);
    yield* truck.recordArrival(stop);
    if (stop === stops[0]) yield* sendMessages(stage, load, id, truck.time);
    yield* truck.finishStop(stop, isLast ? load.exception : undefined);
    if (load.issue && SITES[load.issue.at].address === stop.address) {
      truck.waitUntil(yield* mishap(stage, load, id, load.issue, truck.time));
    }
  }
}

async function* sendMessages(
  stage: Stage,
  load: DrivenLoad,
  shipmentId: string,
  startTime: number,
): Story {
  if (!load.thread) return;
  const senders = {
    booker: load.by,
    dispatcher: holderOf('dispatcher', carrierOf(load)),
    driver: load.driver,
  };

  for (const [index, { sender, ...content }] of THREADS[load.thread].entries()) {
    yield startTime + index * MESSAGE_INTERVAL_MS;
    const caller = await stage.as(senders[sender]);
    await caller('sendMessage', content, { id: shipmentId });
  }
}

function arrivalAt({ windowFrom, windowTo }: Stop, lateMinutes = 0): number {
  const opensAt = Date.parse(windowFrom);
  return lateMinutes
    ? Date.parse(windowTo) + lateMinutes * MINUTE_MS
    : opensAt + scatterMs(opensAt, 37);
}

/** Each truck has a reading of its own, which rises by 360 km a day. */
function odometerKmOf({ driver }: DrivenLoad, time: number): number {
  const headStartKm = Number(driver.vehiclePlate.replace(/\D/g, '')) * 30;
  return headStartKm + Math.round(((time - Date.UTC(2025, 0)) / HOUR_MS) * 15);
}

/** Returns when the last word on it was said. */
async function* mishap(
  stage: Stage,
  load: DrivenLoad,
  shipmentId: string,
  issue: Mishap,
  reportedAt: number,
): Story<number> {
  const { category, description, acknowledged, resolved } = issue;
  const driver = await stage.as(load.driver);
  const dispatcher = await stage.as(holderOf('dispatcher', carrierOf(load)));
  let time = reportedAt;

  const { id } = await driver('reportIssue', { shipmentId, category, description });
  if (acknowledged) {
    yield (time += 9 * MINUTE_MS);
    await dispatcher('acknowledgeIssue', { note: acknowledged }, { id });
  }
  if (resolved) {
    yield (time += 140 * MINUTE_MS);
    await dispatcher('resolveIssue', { note: resolved }, { id });
  }
  return time;
}
