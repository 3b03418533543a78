import { HOUR_MS, isoOf } from '@wayload/core';
import { roadTrip } from '@wayload/test/server/road-trip';
import { testServer } from '@wayload/test/server/test-server';
import { ok, createFixtures } from '@wayload/test/world';
import { range } from 'es-toolkit';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../server';
import { recordPings } from './record-pings';
import { lockTracks } from './tracks';

const server = await testServer();

describe('which positions count', () => {
  test('stamped 10:05, 10:01, 10:03, 10:03: the truck at 10:05, three points and one alert', async () => {
    const trip = await roadTrip(server);
    await trip.record(0, 'done', 45);
    for (const minute of [5, 1, 3, 3]) await trip.send([[minute, 100 + minute]]);

    expect((await trip.read()).position).toEqual(trip.ping([5, 105]));
    expect(await trip.trailMinutes()).toEqual([101, 103, 105]);
    expect(await trip.slipsToldTo(trip.shipper.booker)).toEqual([55]);
  });

  test('a bad fix is named in the answer, and the rest of its batch counts', async () => {
    const trip = await roadTrip(server);
    const { dropped } = await trip.send([
      [0, 1, { speedKmh: -1 }],
      [0, 1],
      [0, 2, { lat: 0, lng: 0 }],
      [0, 3, { lat: 91 }],
      [0, 700],
      [500, 4],
      [0, 0, { at: '1980-01-06T00:00:00Z' }],
      [4, 5, { speedKmh: 72.5 }],
    ]);

    expect(dropped.map(({ reason }) => reason)).toEqual([
      'duplicate',
      'zero',
      'off_globe',
      'future',
      'impossible_jump',
      'outside_trip',
    ]);
    expect(await trip.trail()).toMatchObject([
      trip.ping([0, 1, { speedKmh: null }]),
      trip.ping([4, 5, { speedKmh: 72.5 }]),
    ]);
  });

  test('a wrong first fix is deleted from the trail once the next two contradict it', async () => {
    const trip = await roadTrip(server);
    await trip.send([[500, 1]]);
    await trip.send([[0, 2]]);
    await trip.send([[0, 3]]);

    expect((await trip.read()).position).toEqual(trip.ping([0, 3]));
    expect(await trip.trailMinutes()).toEqual([2, 3]);
  });

  test.each([
    ['before any stop event', false],
    ['after the arrival at the pickup', true],
  ])('a wrong first fix that is corrected %s hides no later slip', async (_, hasArrived) => {
    const trip = await roadTrip(server);
    await trip.send([[500, 1]]);
    if (hasArrived) await trip.record(0, 'arrived', 2);
    await trip.send([[0, 2]]);
    await trip.send([[0, 3]]);

    await trip.record(0, 'done', 100);

    // Loading was planned to end 45 minutes after minute 2.
    expect(await trip.slipsToldTo(trip.shipper.booker)).toEqual([100 - 47]);
  });

  test('a phone whose clock is an hour fast is corrected', async () => {
    const trip = await roadTrip(server);
    const headers = { 'Device-Time': isoOf(Date.now() + HOUR_MS) };
    await trip.carrier.driver.post(`${trip.path}/pings`, { pings: [trip.ping([0, 650])] }, headers);

    expect(await trip.trailMinutes()).toEqual([590]);
  });

  test('only those from before the delivery, whether they arrive before or after it', async () => {
    const trip = await roadTrip(server);
    await trip.record(0, 'done', 45);
    await trip.send([[150, 260]]);
    await trip.record(1, 'done', 200);
    await trip.send([
      [120, 165],
      [130, 210],
    ]);

    expect(await trip.trailMinutes()).toEqual([165]);
    expect(await trip.read()).toMatchObject({ position: trip.ping([120, 165]), eta: null });
  });

  test('after a handover, each driver’s from their own shift', async () => {
    const trip = await roadTrip(server);
    const relief = await trip.handOver();
    server.skipAhead(HOUR_MS);
    await trip.send(
      [
        [50, 580],
        [70, 620],
      ],
      relief,
    );
    await trip.send([
      [60, 590],
      [70, 630],
    ]);

    expect(await trip.trail()).toMatchObject([
      { at: trip.at(590), driverId: trip.carrier.driver.id },
      { at: trip.at(620), driverId: relief.id },
    ]);
  });

  test('those of the truck’s own tracker, which has no driver', async () => {
    const trip = await roadTrip(server);
    const context = { ...server.options, db: server.db, now: server.now() };
    await recordPings(context, { shipmentId: trip.id, driver: null, pings: [trip.ping([0, 1])] });

    expect(await trip.trail()).toMatchObject([{ at: trip.at(1), driverId: null }]);
  });

  test.each([
    ['1,001 positions', Array(1001).fill({ lat: 50, lng: 8, at: server.now() }), 'pings'],
    ['a latitude in words', [{ lat: 'north', lng: 8, at: server.now() }], 'pings.0.lat'],
    ['a time without a zone', [{ lat: 50, lng: 8, at: '2027-01-11T10:00:00' }], 'pings.0.at'],
  ])('a batch with %s is refused', async (_, pings, field) => {
    const { carrier, path } = await roadTrip(server);
    const { status, body } = await carrier.driver.post(`${path}/pings`, { pings });

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});

describe('the ETA', () => {
  test('is planned at the start and at each stop event, and ends at delivery', async () => {
    const trip = await roadTrip(server);
    const etasOf = ({ stops, eta }) => [...stops.map((stop) => stop.eta), eta].map(trip.minuteOf);

    expect(etasOf(await trip.read())).toEqual([0, 165, 165]);
    await trip.send([[-20, 1]]);
    expect(etasOf(await trip.read())).toEqual([21, 186, 186]);
    expect(etasOf(await trip.record(0, 'done', 100))).toEqual([null, 220, 220]);
    expect(etasOf(await trip.record(1, 'done', 300))).toEqual([null, null, null]);
    expect(await trip.slipsToldTo(trip.shipper.booker)).toEqual([34]);
  });

  test('slips once for each half hour lost, which raises no version and spares the driver', async () => {
    const trip = await roadTrip(server);
    const { version } = await trip.record(0, 'done', 45);
    for (const lost of [0, 30, 31, 50, 70]) await trip.send([[10, 55 + lost]]);

    expect(await trip.read()).toMatchObject({ version, eta: trip.at(235) });
    expect(await trip.slipsToldTo(trip.carrier.dispatcher)).toEqual([31, 39]);
    expect(await trip.slipsToldTo(trip.carrier.driver)).toEqual([]);
  });
});

test('a new position is announced with its ETAs and without its speed, an old one as a change', async () => {
  const trip = await roadTrip(server);
  const { stops } = await trip.record(0, 'done', 45);
  const listener = new pg.Client(server.options.database);
  onTestFinished(() => listener.end());
  const heard = [];
  await listener.on('notification', ({ payload }) => heard.push(JSON.parse(payload))).connect();
  await listener.query('listen live_events');
  const audiences = [trip.shipper.id, trip.carrier.id, trip.carrier.driver.id];
  const hear = (event) =>
    vi.waitFor(
      () => expect(heard).toContainEqual({ audiences, event: { id: trip.id, ...event } }),
      5000,
    );

  await trip.send([[10, 55, { speedKmh: 80 }]]);
  const eta = trip.at(165);
  await hear({
    topic: 'position',
    position: trip.ping([10, 55]),
    eta,
    stopEtas: { [stops[1].id]: eta },
  });
  await trip.send([[5, 50]]);
  await hear({ topic: 'positions' });
});

describe('at once', () => {
  test('positions through two servers and a stop event leave the newest position and plan', async () => {
    const second = await startServer(server.options);
    onTestFinished(second.stop);
    const { caller } = createFixtures({ url: `http://127.0.0.1:${second.port}`, db: server.db });

    await Promise.all(
      range(4).map(async () => {
        const trip = await roadTrip(server);
        const phones = [trip.carrier.driver, caller(trip.carrier.driver.token)];
        const drive = (place) => trip.send([[place, 10 + place]], phones[place % 2]);
        await Promise.all([
          ...range(10).map(drive),
          trip.record(0, 'done', 10),
          ...range(10, 20).map(drive),
        ]);

        expect(await trip.read()).toMatchObject({
          position: trip.ping([19, 29]),
          stops: [{ eta: null }, { eta: trip.at(130) }],
        });
        expect((await ok(phones[0].get(`${trip.path}/pings?limit=50`))).items).toHaveLength(20);
      }),
    );
  });

  test('a trip that is being changed holds up no other, and loses no position', async () => {
    const [busy, idle] = await Promise.all([roadTrip(server), roadTrip(server)]);
    const { waiting } = await server.db.transaction(async (db) => {
      await lockTracks(db, [busy.id]);
      const held = busy.send([[0, 1]]);
      await idle.send([[0, 2]]);
      return { waiting: held };
    });
    await waiting;

    expect([await busy.trailMinutes(), await idle.trailMinutes()]).toEqual([[1], [2]]);
  });
});

test('a report that PostgreSQL rejects does not fail the others in its batch', async () => {
  const [failingTrip, otherTrip] = await Promise.all([roadTrip(server), roadTrip(server)]);
  const context = { ...server.options, db: server.db, now: server.now() };
  const reportSpeed = ({ id: shipmentId, ping }, speedKmh) =>
    recordPings(context, { shipmentId, driver: null, pings: [ping([0, 1, { speedKmh }])] });

  const results = await Promise.allSettled([
    reportSpeed(failingTrip, 'not a number'),
    reportSpeed(otherTrip, 80),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await otherTrip.trailMinutes()).toEqual([1]);
});
