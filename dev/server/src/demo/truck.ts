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
import type { DeliveryException } from './load';
import { CRUISING_KMH, towards } from './roads';
import { generateSignature } from './signature';
import type { Story } from './stage';

const PAST = { pingEveryMs: 5 * MINUTE_MS, kmh: CRUISING_KMH };
/** Fast enough to watch, and still under the speed at which the server doubts a position. */
const LIVE = { pingEveryMs: 3000, kmh: 190 };
const PINGS_PER_BATCH = 36;

/** A truck on one trip, which reports what its driver's phone would. */
export class Truck {
  constructor(
    private readonly driver: Caller,
    private readonly shipmentId: string,
    public position: Coordinates,
    /** The moment up to which its story has been told. */
    public time: number,
  ) {}

  waitUntil(time: number): void {
    this.time = Math.max(this.time, time);
  }

  async *driveTo(place: Coordinates): Story {
    const unsent: Ping[] = [];
    const isThere = (): boolean => distanceKm(this.position, place) === 0;

    while (!isThere()) {
      unsent.push(this.rollTowards(place));
      const isUpToDate = this.time + LIVE.pingEveryMs > Date.now();
      if (isUpToDate || isThere() || unsent.length === PINGS_PER_BATCH) {
        yield this.time;
        await this.report(unsent.splice(0));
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
    yield (this.time += TIME_ON_SITE_MS);
    await this.driver(
      'recordStopEvent',
      { type: 'done', proof },
      { id: this.shipmentId, stopId: stop.id },
    );
  }

  async *refuel(litres: number, odometerKm: number): Story {
    const { shipmentId, position } = this;
    yield (this.time += 12 * MINUTE_MS);
    await this.driver('confirmFuelStop', { shipmentId, litres, odometerKm, ...position });
  }

  private rollTowards(place: Coordinates): Ping {
    const { pingEveryMs, kmh } = this.time + PAST.pingEveryMs < Date.now() ? PAST : LIVE;
    this.time += pingEveryMs;
    this.position = towards(this.position, place, (kmh * pingEveryMs) / HOUR_MS);
    const speedKmh = Math.round(80 + 6 * Math.sin(this.time / MINUTE_MS));
    return { ...this.position, speedKmh, at: isoOf(this.time) };
  }

  private async report(pings: Ping[]): Promise<void> {
    const { dropped } = await this.driver('sendPings', { pings }, { id: this.shipmentId });
    if (dropped.some(({ reason }) => reason === 'outside_trip'))
      throw new Error('The trip was ended or handed over.');
  }
}
