import type { QueryClient } from '@tanstack/react-query';
import type { Page, Shipment } from '@wayload/core';
import { isWithheld } from './failure';
import { queryKeyOf } from './queries';

/** Applies `update` to a shipment wherever it is cached whole: by itself and in the trip list. */
export function updateCachedShipment(
  client: QueryClient,
  id: string,
  update: (shipment: Shipment) => Shipment,
): void {
  client.setQueriesData<Shipment>(
    {
      queryKey: queryKeyOf('getShipment', { params: { id } }),
      // Setting data clears a query's error, which would show a withheld shipment again.
      predicate: ({ state }) => !isWithheld(state.error),
    },
    (shipment) => shipment && update(shipment),
  );
  client.setQueryData<Page<Shipment>>(
    queryKeyOf('listTrips'),
    (page) =>
      page && { ...page, items: page.items.map((trip) => (trip.id === id ? update(trip) : trip)) },
  );
}
