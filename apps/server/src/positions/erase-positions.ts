import type { Database } from '../platform/database';
import { lockTracks } from './tracks';

/** Part of deleting an account. */
export async function erasePositionsOf(db: Database, driverId: string): Promise<void> {
  const { ids } = await db.one<{ ids: string[] }>(
    `select array(select shipment_id from tracks where trip -> 'shifts' @> $1) as ids`,
    [JSON.stringify([{ driverId }])],
  );
  await erase(db, ids, 'driver_id = $2', driverId);
}

export function erasePositionsAfter(db: Database, shipmentId: string, at: string): Promise<void> {
  return erase(db, [shipmentId], 'at > $2', at);
}

const MAX_TRIPS_PER_STEP = 200;

/** Each step clears the trips of the oldest pings, so it holds few locks, and briefly. */
export async function erasePositionsBefore(db: Database, at: string): Promise<void> {
  for (;;) {
    const { ids } = await db.one<{ ids: string[] }>(
      'select array(select shipment_id from pings where at < $1 order by at limit $2) as ids',
      [at, MAX_TRIPS_PER_STEP],
    );
    if (ids.length === 0) return;
    await erase(db, ids, 'at < $2', at);
  }
}

/** A track holds up to three positions of its own: the latest, a doubted one and the departure. */
const FORGET = `
  update tracks set
    (lat, lng, position_at) = (
      select lat, lng, at from pings where shipment_id = tracks.shipment_id order by at desc limit 1
    ),
    doubted = null,
    forecast = forecast #- '{plan,departure,from}'
  where shipment_id = any($1)`;

async function erase(
  database: Database,
  shipmentIds: string[],
  condition: 'driver_id = $2' | 'at > $2' | 'at < $2',
  value: string,
): Promise<void> {
  await database.transaction((db) =>
    Promise.all([
      lockTracks(db, shipmentIds),
      db.rows(`delete from pings where shipment_id = any($1) and ${condition}`, [
        shipmentIds,
        value,
      ]),
      db.rows(FORGET, [shipmentIds]),
    ]),
  );
}
