import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

const PAGE_ROWS = 250;

/** After this many rows have been turned into cells, other requests get their turn. */
const ROWS_AT_A_TIME = 20;

/** Every row of a keyset query. No connection is held between pages, however slow the reader. */
export async function* pageByPage<Row>(
  readAfter: (last: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncIterable<Row> {
  let page: Row[] = [];
  do {
    page = await readAfter(page.at(-1), PAGE_ROWS);
    for (const rows of chunk(page, ROWS_AT_A_TIME)) {
      yield* rows;
      await setImmediate();
    }
  } while (page.length >= PAGE_ROWS);
}
