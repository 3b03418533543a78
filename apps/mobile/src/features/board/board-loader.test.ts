import { MAX_BOARD_IDS } from '@wayload/core';
import { range } from 'es-toolkit';
import { createBoardLoader } from './board-loader';

async function createLoadedBoard({ truncated = false } = {}) {
  const server = { entries: ['a', 'b', 'c'].map((id) => ({ id, version: 1 })) };
  const call = jest.fn().mockImplementation(async (_name, { input }) => ({
    entries: server.entries.filter(({ id }) => !input || input.ids.includes(id)),
    truncated,
  }));
  const loader = createBoardLoader({ call });
  await loader.loadBoard();
  return { ...loader, server, call };
}

test('changed entries are replaced, removed or added, and others are not fetched', async () => {
  const { server, recordChanges, loadBoard } = await createLoadedBoard();
  server.entries = ['a', 'b', 'd'].map((id) => ({ id, version: 2 }));

  recordChanges(['b', 'c', 'd']);

  expect((await loadBoard()).entries).toEqual([
    { id: 'a', version: 1 },
    { id: 'b', version: 2 },
    { id: 'd', version: 2 },
  ]);
});

test.each([
  ['no recorded change', [], false],
  ['a change without an id', ['a', undefined], false],
  ['too many changes', range(MAX_BOARD_IDS + 1).map(String), false],
  ['a truncated board', ['a'], true],
])('%s gives a full load', async (_case, ids, truncated) => {
  const { call, recordChanges, loadBoard } = await createLoadedBoard({ truncated });
  recordChanges(ids);
  await loadBoard();
  expect(call).toHaveBeenNthCalledWith(2, 'getBoard', {});
});

test('the ids of a failed load are requested again', async () => {
  const { call, recordChanges, loadBoard } = await createLoadedBoard();
  call.mockRejectedValueOnce(new Error('Network error'));
  recordChanges(['a']);
  await expect(loadBoard()).rejects.toThrow('Network error');

  recordChanges(['b']);
  await loadBoard();

  expect(call).toHaveBeenLastCalledWith('getBoard', { input: { ids: ['a', 'b'] } });
});

test('a change during a load is requested by the next load', async () => {
  const { call, recordChanges, loadBoard } = await createLoadedBoard();
  recordChanges(['a']);
  const firstLoad = loadBoard();
  recordChanges(['a']);
  await firstLoad;

  recordChanges(['b']);
  await loadBoard();

  expect(call).toHaveBeenLastCalledWith('getBoard', { input: { ids: ['a', 'b'] } });
});
