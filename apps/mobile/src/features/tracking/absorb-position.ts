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

/** Moves the truck, its trail and its ETAs wherever they are cached, without a request. */
export function absorbPosition(client: QueryClient, event: PositionEvent): void {
  const { id, position } = event;
  const cache = client.getQueryCache();
  const cached = (key: QueryKey): Query | undefined => cache.get(hashKey(key));

  revise<Shipment>(cached(queryKeyOf('getShipment', { params: { id } })), (shipment) =>
    withPosition(shipment, event),
  );
  revise<Page<PositionPing>>(
    cached(queryKeyOf('listPings', { params: { id }, input: {} })),
    (trail) => ({
      ...trail,
      items: extendTrail(trail.items, id, position),
    }),
  );
  for (const list of cache.findAll({ queryKey: queryKeyOf('listShipments') })) {
    revise<Listing<ShipmentSummary>>(list, (listing) => withEtaIn(listing, event));
  }
}

/** `setQueryData` would also mark the copy as fresh, and so hide any change that it has missed. */
function revise<Data>(query: Query | undefined, change: (data: Data) => Data): void {
  if (!query?.state.data) return;
  const data = change(query.state.data as Data);
  if (data !== query.state.data) query.setState({ data });
}

/** A list stays the same object unless it would read differently, so most positions redraw none. */
function withEtaIn(
  listing: Listing<ShipmentSummary>,
  { id, eta }: PositionEvent,
): Listing<ShipmentSummary> {
  const isOutdated = (item: ShipmentSummary): boolean =>
    item.id === id && item.status === 'in_transit' && minuteOf(item.eta) !== minuteOf(eta);
  const withEta = (page: Page<ShipmentSummary>): Page<ShipmentSummary> => ({
    ...page,
    items: page.items.map((item) => (isOutdated(item) ? { ...item, eta } : item)),
  });

  const pages = 'pages' in listing ? listing.pages : [listing];
  if (!pages.some(({ items }) => items.some(isOutdated))) return listing;
  return 'pages' in listing ? { ...listing, pages: pages.map(withEta) } : withEta(listing);
}

function minuteOf(instant: string | null): string | undefined {
  return instant?.slice(0, 'YYYY-MM-DDTHH:MM'.length);
}
