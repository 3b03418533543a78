import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { createQueryClient } from './queries';
import { eraseStoredCache, openStoredCache, useCacheStatus } from './stored-cache';

const user = { id: 'driver', workspaceId: 'carrier' };
const queryKey = ['shipments', 'listTrips', {}];
// An odd period of UTF-16 units, so that chunk boundaries fall inside surrogate pairs.
const LARGE_DATA = 'ł🚚🚚🚚'.repeat(150_000);

afterEach(() => eraseStoredCache(user.id));

async function openClient() {
  const client = createQueryClient();
  await openStoredCache(client, user, new AbortController());
  return client;
}

async function fetchAndStore(client, queryFn) {
  await client
    .fetchQuery({ queryKey, queryFn, staleTime: 0, meta: { offline: 'first' } })
    .catch(noop);
  await new Promise((resolve) => useCacheStatus.subscribe(resolve));
}

const readStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

async function readRestoredData() {
  const client = createQueryClient();
  const controller = new AbortController();
  await openStoredCache(client, user, controller);
  controller.abort();
  return client.getQueryData(queryKey);
}

test('a trip list of a million characters is restored whole', async () => {
  await fetchAndStore(await openClient(), () => LARGE_DATA);

  expect((await readRestoredData()) === LARGE_DATA).toBe(true);
});

test('a stored copy that is not valid JSON is replaced', async () => {
  await AsyncStorage.setItem(`wayload.cache.${user.id}`, '\n{"edition":');
  await fetchAndStore(await openClient(), () => 'trips');

  expect(await readRestoredData()).toBe('trips');
});

test('a failed read does not stop later writes', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('Disk I/O error'));
  await fetchAndStore(await openClient(), () => 'trips');

  expect(await readRestoredData()).toBe('trips');
});

test('every stored value is well-formed Unicode of under 500 KB', async () => {
  await fetchAndStore(await openClient(), () => LARGE_DATA);
  const values = await readStoredValues();

  expect(values.every((value) => value.isWellFormed())).toBe(true);
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(500_000);
});

test('a shorter list leaves no old chunks behind', async () => {
  const client = await openClient();
  await fetchAndStore(client, () => LARGE_DATA);
  await fetchAndStore(client, () => 'one trip');

  expect(await AsyncStorage.getAllKeys()).toEqual(['wayload.cache.driver']);
});

test('erasing removes every chunk', async () => {
  await fetchAndStore(await openClient(), () => LARGE_DATA);
  await eraseStoredCache(user.id);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed write is reported, and keeps the previous copy', async () => {
  const client = await openClient();
  await fetchAndStore(client, () => 'one trip');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await fetchAndStore(client, () => LARGE_DATA);

  expect(useCacheStatus.getState().hasWriteFailed).toBe(true);
  expect(await readRestoredData()).toBe('one trip');
});

test('a failed refetch in an older tab does not overwrite the copy of a newer tab', async () => {
  const olderTab = await openClient();
  await fetchAndStore(olderTab, () => 'one trip');
  await fetchAndStore(await openClient(), () => 'two trips');
  await fetchAndStore(olderTab, () => Promise.reject(new Error('unreachable')));

  expect(await readRestoredData()).toBe('two trips');
});
