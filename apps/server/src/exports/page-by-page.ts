/** Few enough that turning them into cells holds up no other request. */
const PAGE_ROWS = 250;

/** Every row of a keyset query. No connection is held between pages, however slow the reader. */
export async function* pageByPage<Row>(
  readAfter: (last: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncIterable<Row> {
  let page: Row[] = [];
  do {
    page = await readAfter(page.at(-1), PAGE_ROWS);
    yield* page;
  } while (page.length >= PAGE_ROWS);
}
