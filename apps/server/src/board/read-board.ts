import type { MemberContext } from '../platform/context';
import { visibleTo } from '../shipments/visibility';
import { BOARD_QUERY, PARTIAL_BOARD_QUERY } from './board-sql';

/** Returns the viewer's `Board` as a JSON string, which the route sends without parsing. */
export async function readBoardJson(
  { db, viewer }: MemberContext,
  { ids }: { ids?: string[] },
): Promise<string> {
  const { board } = ids
    ? await db.one<{ board: string }>(PARTIAL_BOARD_QUERY, [...visibleTo(viewer), ids])
    : await db.one<{ board: string }>(BOARD_QUERY, visibleTo(viewer));
  return board;
}
