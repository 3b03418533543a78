import type { MemberContext } from '../platform/context';
import { visibleTo } from '../shipments/visibility';
import { BOARD_QUERY } from './board-sql';

/** Returns the viewer's `Board` as a JSON string, which the route sends without parsing. */
export async function readBoardJson({ db, viewer }: MemberContext): Promise<string> {
  const [, { board }] = await db.transaction((tx) =>
    Promise.all([
      // JIT compilation of this query takes longer than its execution.
      tx.rows('set local jit = off'),
      tx.one<{ board: string }>(BOARD_QUERY, visibleTo(viewer)),
    ]),
  );
  return board;
}
