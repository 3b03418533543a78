import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { FuelStop, Page } from '@wayload/core';
import { unionBy } from 'es-toolkit';
import { queryKeyOf } from '../../api';

/** Adds a synced fuel stop to its list, so that it stays visible once it is dequeued. */
export function cacheFuelStop(client: QueryClient, fuelStop: FuelStop): void {
  updateCachedFuelStops(client, fuelStop.shipmentId, (fuelStops) =>
    unionBy([fuelStop], fuelStops, ({ id }) => id),
  );
}

/** Rewrites the list as one page. A list that was never fetched starts empty. */
export function updateCachedFuelStops(
  client: QueryClient,
  shipmentId: string,
  update: (fuelStops: FuelStop[]) => FuelStop[],
): void {
  client.setQueryData<InfiniteData<Page<FuelStop>>>(
    [...queryKeyOf('listFuelStops', { input: { shipmentId } }), 'pages'],
    (list) => {
      const items = update(list?.pages.flatMap((page) => page.items) ?? []);
      return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
  );
}
