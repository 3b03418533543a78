import { QueryObserver } from '@tanstack/react-query';
import { API_HEADER } from '@wayload/core';
import { delay } from 'es-toolkit';
import { fetch } from 'expo/fetch';
import { createQueryClient, queryKeyOf } from '../../api/queries';
import { deviceEventStream } from '../../device/event-stream';
import { followChanges } from './follow-changes';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const fetchList = jest.fn();
let say;
let stop;

async function openStream(_url, { signal }) {
  const body = new ReadableStream({
    start(wire) {
      say = (text) => wire.enqueue(new TextEncoder().encode(text));
      signal.addEventListener('abort', () => wire.error(new Error('Aborted')));
    },
  });
  return { ok: true, headers: new Set([API_HEADER]), body };
}

function watchList({ connect = openStream, answerMs = 0 } = {}) {
  fetch.mockReset().mockImplementation(connect);
  fetchList.mockReset().mockImplementation(() => delay(answerMs).then(() => []));
  const client = createQueryClient();
  new QueryObserver(client, {
    queryKey: queryKeyOf('listShipments'),
    queryFn: fetchList,
  }).subscribe(() => {});
  stop = followChanges(
    deviceEventStream,
    { origin: 'https://wayload.example', headers: {} },
    client,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

test('a living stream needs no polling, and an event may arrive in pieces', async () => {
  watchList();
  await pass(1);
  fetchList.mockClear();

  for (let beat = 0; beat < 8; beat++) await pass(15).then(() => say(':\n\n'));
  say('data: {"topic":"ship');
  say('ments"}\n\n');
  await pass(0);

  expect(fetchList).toHaveBeenCalledTimes(1);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a stream that falls silent is replaced, and what it missed is fetched', async () => {
  watchList();
  await pass(1);
  fetchList.mockClear();

  await pass(40);

  expect(fetch).toHaveBeenCalledTimes(2);
  expect(fetchList).toHaveBeenCalledTimes(1);
});

test.each([
  ['is refused', async () => ({ ok: false })],
  ["is a Wi-Fi portal's page", async () => ({ ok: true, headers: new Set() })],
])('while the stream %s, tries grow rarer and the list is polled', async (_, connect) => {
  watchList({ connect });

  await pass(301);

  expect(fetchList).toHaveBeenCalledTimes(1 + 10);
  expect(fetch.mock.calls.length).toBeGreaterThan(5);
  expect(fetch.mock.calls.length).toBeLessThan(27);
});

test('a change during a slow first fetch is not lost', async () => {
  watchList({ answerMs: 3000 });
  await pass(1);

  say('data: {"topic":"shipments"}\n\n');
  await pass(10);

  expect(fetchList).toHaveBeenCalledTimes(2);
});

test('a throttled change is not fetched after stopping', async () => {
  watchList();
  await pass(2);
  fetchList.mockClear();

  say('data: {"topic":"shipments"}\n\n'.repeat(2));
  await pass(0);
  stop();
  await pass(10);

  expect(fetchList).toHaveBeenCalledTimes(1);
});
