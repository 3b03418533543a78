import type { Page, PageQuery } from '@wayload/core';
import type { Reply } from './call';

export type Numbered<Item> = Item & { serial: number };

/** The values for `serial < $m order by serial desc limit $n`. One row more tells if more follow. */
export function pageBounds({ cursor, limit }: PageQuery): [before: string, rows: number] {
  return [cursor ?? String(Number.MAX_SAFE_INTEGER), limit + 1];
}

export function toPage<Item>(rows: Numbered<Item>[], { limit }: PageQuery): Page<Item> {
  return {
    items: rows.slice(0, limit).map(({ serial, ...item }) => item as Item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.serial) : null,
  };
}

/** A page whose items PostgreSQL has spelt as a JSON array, which is passed on unread. */
export interface SpeltPage {
  items: string;
  nextCursor: string | null;
}

export function pageReply({ items, nextCursor }: SpeltPage): Reply {
  return (response) =>
    response.type('json').send(`{"items":${items},"nextCursor":${JSON.stringify(nextCursor)}}`);
}
