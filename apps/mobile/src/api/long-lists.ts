import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Page, PageQuery } from '@wayload/core';
import { noop, takeWhile } from 'es-toolkit';

const MAX_SHORT_PAGES = 3;
const TOP_PAGES = 2;
const MENDING_ROWS = 200;

/** Mending misses a row that joins a list far down, so now and then all of it is read again. */
export const LONG_LIST_REFETCH_MS = 120_000;

type Rows = Page<{ id: string }>;
type List = InfiniteData<Rows, PageQuery['cursor']>;

export type PageReader = (page: Partial<PageQuery>) => Promise<Rows>;

export function isLongList({
  meta,
  state,
}: Pick<Query, 'meta'> & { state: { data: unknown } }): boolean {
  return !!meta?.readPage && !!state.data && (state.data as List).pages.length > MAX_SHORT_PAGES;
}

export function topOf(list: unknown): List {
  const { pages, pageParams } = list as List;
  return { pages: pages.slice(0, TOP_PAGES), pageParams: pageParams.slice(0, TOP_PAGES) };
}

/** Reads again only the page that holds the changed row, or else the first, where new rows arrive. */
export async function mendLongList(
  client: QueryClient,
  query: Query,
  changedId: string | undefined,
): Promise<void> {
  const { pages, pageParams } = query.state.data as List;
  const index = Math.max(
    0,
    pages.findIndex(({ items }) => items.some(({ id }) => id === changedId)),
  );

  const fresh = await query.meta
    ?.readPage?.({ cursor: pageParams[index], limit: MENDING_ROWS })
    .catch(noop);
  // A page that is on its way would bring the old rows back with it.
  await query.promise?.catch(noop);

  const mended = fresh && withPage(query.state.data as List, index, fresh);
  if (mended) client.setQueryData(query.queryKey, mended);
  else await client.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

/** The fresh rows replace a page as far as the next one. Short of that they would leave a gap. */
function withPage(list: List, index: number, fresh: Rows): List | undefined {
  const laterIds = new Set(
    list.pages.slice(index + 1).flatMap(({ items }) => items.map(({ id }) => id)),
  );
  const items = takeWhile(fresh.items, ({ id }) => !laterIds.has(id));
  const isLast = index === list.pages.length - 1;
  if (!isLast && items.length === fresh.items.length) return undefined;

  const mend = (page: Rows): Rows => (isLast ? fresh : { ...page, items });
  return { ...list, pages: list.pages.map((page, place) => (place === index ? mend(page) : page)) };
}
