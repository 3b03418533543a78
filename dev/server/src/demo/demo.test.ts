import { DAY_MS, isoOf, MINUTE_MS, ROLES, SHIPMENT_STATUSES } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { countBy } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { LOADS, RUNNING } from './loads';
import { seedDemo } from './seed';
import { startTraffic } from './traffic';

const { db, options } = await testServer();
const databaseUrl = options.database.connectionString;
const column = async (sql, values?) => (await db.rows(sql, values)).flatMap(Object.values);

const trucksSeenSince = (moment) =>
  column(
    `select distinct ref from shipments join pings on shipment_id = shipments.id
     where status = 'in_transit' and at > $1`,
    [isoOf(moment)],
  );

beforeAll(() => seedDemo(databaseUrl));

test('every demo load reaches its status, and every status and role is there', async () => {
  const statuses = await column('select status from shipments');

  expect(countBy(statuses, String)).toEqual(countBy(LOADS, (load) => load.status));
  expect(new Set(statuses)).toEqual(new Set(SHIPMENT_STATUSES));
  expect(new Set(await column('select role from users'))).toEqual(new Set(ROLES));
});

test.each([
  ['amendments', 'amended'],
  ['issues', 'issue'],
  ['fuel_stops', 'fuelLitres'],
])('the demo has its %s', async (table, field) => {
  expect(await column(`select id from ${table}`)).toHaveLength(
    LOADS.filter((load) => field in load).length,
  );
});

test('every assigned vehicle is in its carrier’s fleet', async () => {
  expect(
    await column(
      'select ref from shipments where vehicle_plate is not null and vehicle_id is null',
    ),
  ).toEqual([]);
});

test('every finished stop is signed', async () => {
  expect(
    await column(
      `select distinct proof ->> 'signature' is not null from stops where status = 'done'`,
    ),
  ).toEqual([true]);
});

test.each([
  ['thread', 'select distinct shipment_id from messages'],
  ['exception', `select shipment_id from stops where outcome <> 'complete'`],
])('every load’s %s is stored', async (field, sql) => {
  expect(await column(sql)).toHaveLength(LOADS.filter((load) => field in load).length);
});

test('the late deliveries are those meant to be', async () => {
  const late = await column('select distinct shipment_id from stops where arrived_at > window_to');
  expect(late).toHaveLength(
    LOADS.filter((load) => load.status === 'delivered' && load.lateMinutes).length,
  );
});

test('the trucks are on the road at once, and again days later', async () => {
  expect(await trucksSeenSince(Date.now() - 5 * MINUTE_MS)).toHaveLength(RUNNING.length);

  const later = Date.now() + 3 * DAY_MS;
  vi.useFakeTimers({ toFake: ['Date'], now: later });
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(await startTraffic(databaseUrl));

  await expect.poll(() => trucksSeenSince(later - MINUTE_MS)).toHaveLength(RUNNING.length);
  expect(await column('select id from shipments')).toHaveLength(LOADS.length + RUNNING.length);
});
