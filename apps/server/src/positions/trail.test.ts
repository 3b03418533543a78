import { DAY_MS, HOUR_MS, MAX_TRAIL_POINTS, MINUTE_MS } from '@wayload/core';
import { roadTrip } from '@wayload/test/server/road-trip';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { chunk, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { erasePositionsOf } from './erase-positions';
import { expirePositions } from './jobs';
import { recordPings } from './record-pings';

const server = await testServer();

describe('access', () => {
  test('only the driver sends positions, and only those who see the shipment read them', async () => {
    const { shipper, carrier, outsider, path, ping, trail } = await roadTrip(server);
    const answersTo = async (who) => [
      (await who.post(`${path}/pings`, { pings: [ping([0, 1])] })).status,
      (await who.get(`${path}/pings`)).status,
    ];

    expect(await answersTo(shipper.booker)).toEqual([403, 200]);
    expect(await answersTo(carrier.dispatcher)).toEqual([403, 200]);
    expect(await answersTo(await carrier.hire('driver'))).toEqual([404, 404]);
    expect(await answersTo(outsider.admin)).toEqual([404, 404]);
    expect(await answersTo(server.anonymous)).toEqual([401, 401]);
    expect(await trail()).toEqual([]);
  });

  test('a trip takes no positions before its start', async () => {
    const { carrier, shipment } = await server.partners();
    const path = `/shipments/${(await shipment('assigned')).id}/pings`;
    const { body } = await carrier.driver.post(path, {
      pings: [{ lat: 50, lng: 8, at: server.now() }],
    });

    expect(body).toMatchObject({ status: 409, code: 'illegal_transition' });
    expect(await ok(carrier.driver.get(path))).toEqual({ items: [], nextCursor: null });
  });

  test('the owner sees the truck throughout, its trail from the first pickup, and no speed', async () => {
    const trip = await roadTrip(server);
    const { booker } = trip.shipper;
    await trip.send([[-20, 1, { speedKmh: 64 }]]);
    expect((await ok(booker.get(trip.path))).position).toEqual(trip.ping([-20, 1]));
    expect(await trip.trail(booker)).toEqual([]);

    await trip.record(0, 'arrived', 21);
    await trip.send([[0, 22, { speedKmh: 5 }]]);
    const ownersTrail = [{ at: trip.at(22), speedKmh: null }];
    expect(await trip.trail(booker)).toMatchObject(ownersTrail);
    expect((await ok(booker.get(`${trip.path}/pings?cursor=1`))).items).toMatchObject(ownersTrail);
    expect(await trip.trail()).toMatchObject([{ speedKmh: 64 }, { speedKmh: 5 }]);
  });
});

test('a long trail is thinned and reaches the newest point, while its pages hold every one', async () => {
  const trip = await roadTrip(server);
  const winding = range(2400).map((step) => [
    step / 20,
    step / 4,
    { lng: 10 + Math.sin(step / 9) / 200 },
  ]);
  for (const batch of chunk(winding, 1000)) await trip.send(batch);

  const thinned = await trip.trailMinutes();
  expect([thinned.length, thinned[0], thinned.at(-1)]).toEqual([MAX_TRAIL_POINTS, 0, 599.75]);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      trip.carrier.dispatcher.get(`${trip.path}/pings?limit=200&cursor=${cursor}`),
    );
    paged.push(...page.items.map(({ at }) => trip.minuteOf(at)));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(winding.map(([, minute]) => minute));
});

describe('erasing', () => {
  test('positions expire after 90 days, the truck’s last one too, and cannot be sent again', async () => {
    const trip = await roadTrip(server);
    await trip.send([...range(250).map((minute) => [0, minute]), [60, 500]]);

    server.skipAhead(90 * DAY_MS - 200 * MINUTE_MS);
    await server.db.rows('update sessions set last_used_at = $1', [server.now()]);
    await server.runJob(expirePositions);
    expect(await trip.trailMinutes()).toEqual([500]);
    expect((await trip.read()).position).toEqual(trip.ping([60, 500]));

    server.skipAhead(DAY_MS);
    await server.runJob(expirePositions);
    await trip.send([[60, 500]]);
    expect([await trip.trail(), (await trip.read()).position]).toEqual([[], null]);
  });

  test('one driver’s positions go, and the truck falls back to another’s', async () => {
    const trip = await roadTrip(server);
    await trip.send([[60, 590]]);
    const relief = await trip.handOver();
    server.skipAhead(HOUR_MS);
    await trip.send([[70, 620]], relief);
    await erasePositionsOf(server.db, relief.id);

    expect(await trip.trailMinutes()).toEqual([590]);
    expect((await trip.read()).position).toEqual(trip.ping([60, 590]));
  });

  test('a position that is under way while its driver’s account is deleted is not kept', async () => {
    const trip = await roadTrip(server);
    const { driver } = trip.carrier;
    await server.db.rows(
      `update users set deleted_at = now(), email = null, name = '', role = null, workspace_id = null
       where id = $1`,
      [driver.id],
    );
    const context = { ...server.options, db: server.db, now: server.now() };
    await recordPings(context, { shipmentId: trip.id, driver, pings: [trip.ping([0, 1])] });

    expect([await trip.trail(), (await trip.read()).position]).toEqual([[], null]);
  });
});
