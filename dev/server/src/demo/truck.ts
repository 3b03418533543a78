import {
  distanceKm,
  HOUR_MS,
  isoOf,
  MINUTE_MS,
  type Coordinates,
  type Ping,
  type Stop,
} from '@wayload/core';
import { TIME_ON_SITE_MS } from './booking';
import type { Caller } from './caller';
import type { DeliveryException, DrivenLoad } from './load';
import { CRUISING_KMH, towards } from './roads';
import { generateSignature } from './signature';
import type { Story } from './stage';

const PAST_PING_INTERVAL_MS = 5 * MINUTE_MS;
const LIVE_PING_INTERVAL_MS = 2000;
const PINGS_PER_BATCH = 36;

/** Makes each live step 670 m: visible on the map, and within the ping filter's margin of error. */
const DEFAULT_TIME_SCALE = 20;

/** A late load runs in real time, so that it stays late. */
export function getTimeScale({ lateMinutes }: DrivenLoad): number {
  return lateMinutes ? 1 : DEFAULT_TIME_SCALE;
}

/** A truck on one trip, which reports what its driver's phone would. */
export class Truck {
  constructor(
    private readonly driver: Caller,
    private readonly shipmentId: string,
    public position: Coordinates,
    /** The time up to which the truck has been simulated. */
    public time: number,
    /** Speeds up driving and waiting from the present on. The past is simulated in real time. */
    private readonly timeScale: number,
  ) {}

  waitUntil(time: number): void {
    const presentTime = Math.max(this.time, Date.now());
    this.time =
      time > presentTime
        ? presentTime + Math.round((time - presentTime) / this.timeScale)
        : Math.max(this.time, time);
  }

  async *driveTo(destination: Coordinates): Story {
    const unsentPings: Ping[] = [];
    const hasArrived = (): boolean => distanceKm(this.position, destination) === 0;

    while (!hasArrived()) {
      unsentPings.push(this.moveTowards(destination));
      if (this.isLive() || hasArrived() || unsentPings.length === PINGS_PER_BATCH) {
        yield this.time;
        await this.report(unsentPings.splice(0));
      }
    }
  }

  async *recordArrival(stop: Stop): Story {
    yield this.time;
    await this.driver(
      'recordStopEvent',
      { type: 'arrived' },
      { id: this.shipmentId, stopId: stop.id },
    );
  }

  /** Records the stop as done, signed by its contact. */
  async *finishStop(stop: Stop, exception?: DeliveryException): Story {
    const signerName = stop.contactName;
    const proof = {
      ...exception,
      signerName,
      signature: signerName && generateSignature(signerName),
    };
    this.waitUntil(this.time + TIME_ON_SITE_MS);
    yield this.time;
    await this.driver(
      'recordStopEvent',
      { type: 'done', proof },
      { id: this.shipmentId, stopId: stop.id },
    );
  }

  async *refuel(litres: number, odometerKm: number): Story {
    const { shipmentId, position } = this;
    this.waitUntil(this.time + 12 * MINUTE_MS);
    yield this.time;
    await this.driver('confirmFuelStop', { shipmentId, litres, odometerKm, ...position });
  }

  private isLive(): boolean {
    return this.time + LIVE_PING_INTERVAL_MS > Date.now();
  }

  private moveTowards(destination: Coordinates): Ping {
    const isPast = this.time + PAST_PING_INTERVAL_MS < Date.now();
    const intervalMs = isPast ? PAST_PING_INTERVAL_MS : LIVE_PING_INTERVAL_MS;
    const drivingMs = this.isLive() ? intervalMs * this.timeScale : intervalMs;
    this.time += intervalMs;
    this.position = towards(this.position, destination, (CRUISING_KMH * drivingMs) / HOUR_MS);
    const speedKmh = Math.round(80 + 6 * Math.sin(this.time / MINUTE_MS));
    return { ...this.position, speedKmh, at: isoOf(this.time) };
  }

  private async report(pings: Ping[]): Promise<void> {
    const { dropped } = await this.driver('sendPings', { pings }, { id: this.shipmentId });
    if (dropped.some(({ reason }) => reason === 'outside_trip'))
      throw new Error('The trip was ended or handed over.');
  }
}
