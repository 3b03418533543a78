import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  extendTrail,
  withPosition,
  type Page,
  type PositionEvent,
  type PositionPing,
  type Shipment,
  type ShipmentSummary,
} from '@wayload/core';
import { queryKeyOf } from '../../api';

type Listing<Item> = Page<Item> | InfiniteData<Page<Item>>;

const listeners = new Set<(event: PositionEvent) => void>();

/** Calls `listener` for every position event. Returns an unsubscribe function. */
export function subscribeToPositions(listener: (event: PositionEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Applies `event` to every cached position, trail and ETA, and notifies the listeners. */
export function cachePosition(client: QueryClient, event: PositionEvent): void {
  const { id, position } = event;
  const cache = client.getQueryCache();
  const findQuery = (key: QueryKey): Query | undefined => cache.get(hashKey(key));

  revise<Shipment>(findQuery(queryKeyOf('getShipment', { params: { id } })), (shipment) =>
    withPosition(shipment, event),
  );
  revise<Page<PositionPing>>(
    findQuery(queryKeyOf('listPings', { params: { id }, input: {} })),
    (trail) => {
      const items = extendTrail(trail.items, id, position);
      return items === trail.items ? trail : { ...trail, items };
    },
  );
  revise<Listing<Shipment>>(findQuery(queryKeyOf('listTrips')), (trips) =>
    withRevised(trips, id, (trip) => withPosition(trip, event)),
  );
  for (const list of cache.findAll({ queryKey: queryKeyOf('listShipments') })) {
    revise<Listing<ShipmentSummary>>(list, (listing) =>
      withRevised(listing, id, (summary) => withEta(summary, event.eta)),
    );
  }
  for (const listener of listeners) listener(event);
}

/** `setQueryData` would also mark the copy as fresh, and so hide any change that it has missed. */
function revise<Data>(query: Query | undefined, change: (data: Data) => Data): void {
  if (!query?.state.data) return;
  const data = change(query.state.data as Data);
  if (data !== query.state.data) query.setState({ data });
}

/** The list stays the same object unless its item changes, so most positions redraw none. */
function withRevised<Item extends { id: string }>(
  listing: Listing<Item>,
  id: string,
  change: (item: Item) => Item,
): Listing<Item> {
  const pages = 'pages' in listing ? listing.pages : [listing];
  const before = pages.flatMap(({ items }) => items.find((item) => item.id === id) ?? [])[0];
  const after = before && change(before);
  if (!after || after === before) return listing;

  const revised = (page: Page<Item>): Page<Item> => ({
    ...page,
    items: page.items.map((item) => (item === before ? after : item)),
  });
  return 'pages' in listing ? { ...listing, pages: pages.map(revised) } : revised(listing);
}

function withEta(summary: ShipmentSummary, eta: string | null): ShipmentSummary {
  const readsAlike = minuteOf(summary.eta) === minuteOf(eta);
  return readsAlike || summary.status !== 'in_transit' ? summary : { ...summary, eta };
}

function minuteOf(instant: string | null): string | undefined {
  return instant?.slice(0, 'YYYY-MM-DDTHH:MM'.length);
}
