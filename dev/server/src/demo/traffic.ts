import { setTimeout } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@wayload/core';
import { pickupTimeOf } from './booking';
import type { Caller } from './caller';
import type { DrivenLoad } from './load';
import { simulateLoad } from './load-story';
import { RUNNING } from './loads';
import { openStage, type Stage, type Story } from './stage';
import { getTimeScale, Truck } from './truck';

/** Sets the simulated trucks going, and returns what stops them. */
export async function startTraffic(databaseUrl: string): Promise<() => Promise<void>> {
  const stage = await openStage(databaseUrl);
  const halt = new AbortController();
  const waitFor = (moment: number): Promise<boolean> =>
    setTimeout(Math.max(0, moment - Date.now()), true, { signal: halt.signal }).catch(() => false);
  const playing = stage.play(
    RUNNING.map((load) => repeatTrip(stage, load)),
    waitFor,
  );

  return async () => {
    halt.abort();
    await playing;
    await stage.close();
  };
}

/** Resumes the driver's running trip, if any, and then books `load` again. */
async function* repeatTrip(stage: Stage, load: DrivenLoad): Story {
  let freeAt = 0;
  for (;;) {
    try {
      const driver = await stage.as(load.driver);
      const [trip] = (await driver('listShipments', { status: 'in_transit' })).items;
      if (trip) yield* resumeTrip(driver, trip.id, getTimeScale(load));
      else
        yield* simulateLoad(
          stage,
          load,
          Math.max(pickupTimeOf(load, Date.now()), freeAt + HOUR_MS / 2),
        );
      freeAt = stage.time();
    } catch (error) {
      // Whoever tries the demo may end a trip, hand it over or remove its driver.
      console.warn(`${load.driver.name}'s simulated truck pauses. ${String(error)}`);
      yield Date.now() + 5 * MINUTE_MS;
    }
  }
}

async function* resumeTrip(driver: Caller, id: string, timeScale: number): Story {
  const { stops, position, timeline } = await driver('getShipment', undefined, { id });
  const openStops = stops.filter(({ status }) => status !== 'done');
  const lastPosition = position ?? openStops[0];
  if (!lastPosition) return;

  const reports = position ? [...timeline, position] : timeline;
  const truck = new Truck(
    driver,
    id,
    lastPosition,
    Math.max(...reports.map(({ at }) => Date.parse(at))),
    timeScale,
  );
  for (const stop of openStops) {
    yield* truck.driveTo(stop);
    yield* truck.recordArrival(stop);
    yield* truck.finishStop(stop);
  }
}
