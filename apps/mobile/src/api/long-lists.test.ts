import { InfiniteQueryObserver } from '@tanstack/react-query';
import { noop, range } from 'es-toolkit';
import { createQueryClient, refreshTopic } from './queries';

/** A list of 1,000 rows, scrolled through its first 500. */
async function scrolledList() {
  const rows = range(1000, 0, -1).map((serial) => ({ id: String(serial) }));
  const readPage = jest.fn(async ({ cursor = Infinity, limit = 50 }) => {
    const items = rows.filter(({ id }) => Number(id) < Number(cursor)).slice(0, limit);
    return { items, nextCursor: items.at(-1).id };
  });
  const client = createQueryClient();
  const list = new InfiniteQueryObserver(client, {
    queryKey: ['shipments', 'listShipments', {}],
    queryFn: ({ pageParam: cursor }) => readPage({ cursor }),
    getNextPageParam: (page) => page.nextCursor,
    meta: { readPage },
    staleTime: Infinity,
  });
  for (let page = 0; page < 10; page++) await list.fetchNextPage();
  list.subscribe(noop);
  readPage.mockClear();

  return {
    rows,
    readPage,
    hearOf: (id) => refreshTopic(client, { topic: 'shipments', id }),
    shown: () => list.getCurrentResult().data.pages.flatMap(({ items }) => items),
  };
}

test('a new, a changed and a departed row each cost a long list one request', async () => {
  const { rows, readPage, hearOf, shown } = await scrolledList();

  rows[300] = { id: '700', status: 'accepted' };
  await hearOf('700');
  rows.splice(200, 1);
  await hearOf('800');
  rows.unshift({ id: '1001' });
  await hearOf('1001');

  expect(shown()).toEqual(rows.slice(0, 500));
  expect(readPage).toHaveBeenCalledTimes(3);
});

test('more new rows than one request holds leave no gap', async () => {
  const { rows, hearOf, shown } = await scrolledList();
  rows.unshift(...range(1300, 1000, -1).map((serial) => ({ id: String(serial) })));
  await hearOf(undefined);
  expect(shown()).toEqual(rows.slice(0, 500));
});
