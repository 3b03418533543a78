import type { Coordinates, Site } from '@wayload/core';
import { round } from 'es-toolkit';
import type { Context } from '../platform/context';
import { keyOf } from './place-sql';

/** Five decimals are about a metre. */
const DECIMALS = 5;

/** Offers the owner's bookers the position where a driver found a place that has only a pin. */
export async function suggestPosition(
  { db }: Pick<Context, 'db'>,
  ownerWorkspaceId: string,
  stop: Pick<Site, 'siteName' | 'address'>,
  { lat, lng }: Coordinates,
): Promise<void> {
  await db.rows(
    `update places set suggested_position = $3 where workspace_id = $1 and key = $2 and approximate
     returning announce(array[workspace_id], '{"topic": "places"}')`,
    [ownerWorkspaceId, keyOf(stop), { lat: round(lat, DECIMALS), lng: round(lng, DECIMALS) }],
  );
}
