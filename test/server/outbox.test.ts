import { isoOf, MINUTE_MS } from '@wayload/core';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ROTTERDAM } from '../freight';
import { ok } from '../world';
import { FATES, createPhone, proxyResponse, sessionExpired } from './driver-phone';
import { testServer } from './test-server';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();
const { driver, dispatcher } = carrier;

const began = Date.now();
const minutesAgo = (minutes) => isoOf(began - minutes * MINUTE_MS);
const pingAt = (minutes) => ({
  lat: ROTTERDAM.lat - minutes / 1000,
  lng: ROTTERDAM.lng,
  at: minutesAgo(minutes),
});
const reread = ({ id }) => ok(dispatcher.get(`/shipments/${id}`));
const litresOf = async ({ id }) =>
  (await ok(dispatcher.get(`/fuel-stops?shipmentId=${id}`))).items
    .map(({ litres }) => litres)
    .reverse();

async function office(who, trip, action, body) {
  const { version } = await reread(trip);
  return ok(who.post(`/shipments/${trip.id}/${action}`, { version, ...body }));
}

async function offlineOn(status) {
  const trip = await shipment(status);
  const phone = createPhone(driver, server);
  return { trip, phone, taps: phone.on(trip) };
}

test('a lost reply makes one record and one notification', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  await taps.refuel(300);
  await taps.report('Wet cartons');
  phone.fates = [FATES.replyLost, FATES.delivered, FATES.replyLost];
  await phone.sync();

  const { items } = await ok(dispatcher.get('/notifications'));
  expect(await litresOf(trip)).toEqual([300]);
  expect(
    items.filter(({ shipmentId, type }) => shipmentId === trip.id && type === 'issue'),
  ).toHaveLength(1);
});

test('a refused action is set aside with its reason, and the next one arrives', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  for (const litres of [100, 2000, 300]) await taps.refuel(litres);
  await phone.sync();

  expect(await litresOf(trip)).toEqual([100, 300]);
  expect(phone.unsent()).toMatchObject([
    { state: 'refused', reason: { values: { reason: expect.stringMatching(/1,?500/) } } },
  ]);
});

test('a fifth 500 sets an action aside until the driver retries it', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  for (const litres of [100, 200]) await taps.refuel(litres);
  phone.fates = Array(5).fill(FATES.serverError);
  await phone.sync();
  expect(await litresOf(trip)).toEqual([200]);

  await phone.outbox.retry(phone.unsent()[0]);
  await phone.sync();
  expect(await litresOf(trip)).toEqual([200, 100]);
});

test('after a timeout or a Wi-Fi portal’s page, an action is still pending and goes unprompted', async () => {
  const trip = await shipment('in_transit');
  for (const fate of [FATES.timeout, FATES.hotelPortal]) {
    const phone = Object.assign(createPhone(driver, server), { hasSignal: true, fates: [fate] });
    await phone.on(trip).refuel(300);
  }
  await expect.poll(() => litresOf(trip)).toEqual([300, 300]);
});

describe('two queued photos behind a proxy', () => {
  async function syncPhotos(fates) {
    const { trip, phone } = await offlineOn('delivered');
    const photos = [await phone.takePhoto(), await phone.takePhoto()];
    await phone.outbox.addStopPhotos({ shipmentId: trip.id, stopId: trip.stops[0].id, photos });
    phone.fates = fates;
    await phone.sync();
    return phone.unsent();
  }

  test('a 413 marks the first as refused, and the second is sent', async () => {
    expect(await syncPhotos([proxyResponse(413)])).toMatchObject([
      { state: 'refused', reason: { key: 'problems.too_large' } },
    ]);
  });

  test('a fifth 403 marks the first as refused if the health check passes', async () => {
    const fates = range(5).flatMap(() => [proxyResponse(403), FATES.delivered]);
    expect(await syncPhotos(fates)).toMatchObject([
      { state: 'refused', reason: { key: 'outbox.blocked' } },
    ]);
  });

  test('both are sent after a captive portal has answered every request with 403', async () => {
    expect(await syncPhotos(Array(20).fill(proxyResponse(403)))).toEqual([]);
  });
});

test('a queue that cannot be read at launch is sent once storage is readable', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  await taps.refuel(300);
  phone.isUnreadable = true;
  phone.restart();
  await expect(phone.outbox.entries.load()).rejects.toThrow('locked');

  phone.isUnreadable = false;
  await phone.sync();
  expect(await litresOf(trip)).toEqual([300]);
});

test('the queue outlasts an expired session', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  Object.assign(phone, { hasSignal: true, fates: [sessionExpired] });
  await taps.refuel(100);
  await expect.poll(() => phone.fates).toEqual([]);
  await taps.refuel(200);
  expect(await litresOf(trip)).toEqual([]);

  phone.restart();
  await phone.sync();
  expect(await litresOf(trip)).toEqual([100, 200]);
});

test('an action that cannot be stored fails, and is neither shown nor sent', async () => {
  const { phone, taps } = await offlineOn('in_transit');
  Object.assign(phone, { hasSignal: true, isFull: true });

  await expect(taps.refuel(300, [await phone.takePhoto()])).rejects.toThrow('full');
  expect([phone.unsent(), phone.requests, [...phone.photoFolder]]).toEqual([[], [], []]);
});

describe('storage that fills up after actions were queued', () => {
  async function syncWithFullStorage() {
    const { trip, phone, taps } = await offlineOn('assigned');
    await taps.start();
    await taps.refuel(2000);
    await taps.report('Wet cartons', [await phone.takePhoto()]);
    await taps.refuel(300);
    phone.isFull = true;
    await phone.sync();
    return { trip, phone };
  }

  test('blocks neither later actions nor photos', async () => {
    const { trip } = await syncWithFullStorage();

    expect(await litresOf(trip)).toEqual([300]);
    expect((await reread(trip)).issues).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  });

  test('duplicates nothing after a restart', async () => {
    const { trip, phone } = await syncWithFullStorage();
    phone.isFull = false;
    phone.restart();
    await phone.sync();

    expect(await litresOf(trip)).toEqual([300]);
    expect((await reread(trip)).issues).toMatchObject([{ photoUrls: [expect.any(String)] }]);
    expect(phone.unsent()).toMatchObject([{ request: { input: { litres: 2000 } } }]);
    expect(phone.photoFolder.size).toBe(0);
  });
});

test('actions stay in order while the photo of the first is being copied', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  const receipt = await phone.takePhoto();
  await Promise.all([taps.refuel(100, [receipt]), taps.refuel(200)]);
  await phone.sync();

  expect(await litresOf(trip)).toEqual([100, 200]);
});

test('positions are sent once a second start succeeds, although the first failed', async () => {
  const { trip, phone, taps } = await offlineOn('assigned');
  await taps.start(minutesAgo(10));
  await taps.start(minutesAgo(5));
  phone.outbox.addPing([trip.id], pingAt(1));
  phone.fates = Array(5).fill(FATES.serverError);
  await phone.sync();

  expect(JSON.parse(phone.requests.at(-1).data)).toEqual({ pings: [pingAt(1)] });
});

describe('stored records', () => {
  /** Syncs one record in format 1, one in format 2, and one that is truncated. */
  async function syncStoredRecords() {
    const { trip, phone } = await offlineOn('in_transit');
    // An item's id is its idempotency key, so it must differ between tests.
    const getItemId = (name) => `${trip.id}-${name}`;
    const getKey = (name) => `wayload.outbox.${driver.id}.${getItemId(name)}`;
    for (const format of [1, 2]) {
      const item = {
        id: getItemId(`format-${format}`),
        serial: format,
        at: minutesAgo(1),
        state: 'waiting',
        serverErrors: 0,
        endpoint: 'confirmFuelStop',
        request: { input: { shipmentId: trip.id, litres: format * 100 } },
        shipmentId: trip.id,
        label: { key: 'fuel.title' },
        photos: [],
      };
      phone.disk.set(getKey(`format-${format}`), JSON.stringify({ format, item }));
    }
    phone.disk.set(getKey('truncated'), '{"format":1,"it');
    phone.restart();
    await phone.sync();
    return { trip, phone, getKey };
  }

  test('are sent only if they have format 1', async () => {
    const { trip } = await syncStoredRecords();
    expect(await litresOf(trip)).toEqual([100]);
  });

  test('stay in storage if they are truncated or have an unknown format', async () => {
    const { phone, getKey } = await syncStoredRecords();
    expect([...phone.disk.keys()]).toEqual([getKey('format-2'), getKey('truncated')]);
  });
});

test('two tabs that send the same queue send it once', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  const otherTab = createPhone(driver, server);
  for (const litres of [100, 200, 300]) await taps.refuel(litres);
  phone.disk.forEach((value, key) => otherTab.outbox.entries.mirror(key, value));
  expect(otherTab.unsent()).toHaveLength(3);

  await Promise.all([phone.sync(), otherTab.sync()]);
  expect(await litresOf(trip)).toEqual([100, 200, 300]);
  expect([...phone.unsent(), ...otherTab.unsent()]).toEqual([]);
});

test('15 photos and 3,000 positions outlast an emptied cache folder and a restart', async () => {
  const { trip, phone, taps } = await offlineOn('assigned');
  await taps.start(minutesAgo(3001));
  for (const minutes of range(3000, 0, -1)) phone.outbox.addPing([trip.id], pingAt(minutes));
  for (const side of ['Left', 'Right', 'Doors'])
    await taps.report(side, await Promise.all(range(5).map(phone.takePhoto)));
  expect(Math.max(...[...phone.disk.values()].map(({ length }) => length))).toBeLessThan(500_000);

  phone.cacheFolder.clear();
  phone.restart();
  await phone.sync();

  const stored = await server.db.one('select count(*)::int from pings where shipment_id = $1', [
    trip.id,
  ]);
  expect(stored.count).toBe(3000);
  expect((await reread(trip)).issues.map(({ photoUrls }) => photoUrls.length)).toEqual([5, 5, 5]);
  expect(phone.photoFolder.size).toBe(0);
});

test('a damage report and the newest position go ahead of 600 old positions', async () => {
  const { trip, phone, taps } = await offlineOn('assigned');
  await ok(driver.post(`/shipments/${trip.id}/start`, { at: minutesAgo(602) }));
  for (const minutes of range(601, 0, -1)) phone.outbox.addPing([trip.id], pingAt(minutes));
  await taps.report('Torn curtain');
  await phone.sync();

  expect(phone.requests.slice(0, 2).map(({ data }) => JSON.parse(data))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ category: 'damage' }),
      { pings: [pingAt(1)] },
    ]),
  );
});

test('events that the office has recorded meanwhile count as sent, and their photos arrive', async () => {
  const { trip, phone, taps } = await offlineOn('in_transit');
  await taps.record(0, 'done');
  await taps.record(1, 'done', minutesAgo(0), [await phone.takePhoto()]);
  for (const { id } of trip.stops)
    await office(dispatcher, trip, `stops/${id}/events`, { type: 'done' });
  await phone.sync();

  expect(phone.unsent()).toEqual([]);
  expect(await reread(trip)).toMatchObject({
    issues: [],
    stops: [{}, { photoUrls: [expect.any(String)] }],
  });
});

describe('a trip that was taken away while its driver was offline', () => {
  const times = [minutesAgo(90), minutesAgo(60), minutesAgo(30)];
  const report = {
    category: 'other',
    description: times.join('\n'),
    photoUrls: [expect.any(String)],
  };

  async function loadedOffline() {
    const { trip, phone, taps } = await offlineOn('assigned');
    await taps.start(times[0]);
    await taps.record(0, 'arrived', times[1]);
    await taps.refuel(300);
    await taps.record(0, 'done', times[2], [await phone.takePhoto()]);
    return { trip, phone };
  }

  test('keeps its events, files one issue that lists them, and still takes the fuel stop', async () => {
    const { trip, phone } = await loadedOffline();
    await office(shipper.booker, trip, 'cancel', { reason: 'Order withdrawn' });
    await phone.sync();
    await phone.outbox.retry(phone.unsent()[0]);
    await phone.sync();

    expect(phone.unsent().map(({ state }) => state)).toEqual(Array(3).fill('refused'));
    expect((await reread(trip)).issues).toMatchObject([report]);
    expect(await litresOf(trip)).toEqual([300]);
  });

  test('gets its events with their original times once it is the driver’s again', async () => {
    const { trip, phone } = await loadedOffline();
    const assign = ({ id }) =>
      office(dispatcher, trip, 'assign', { driverId: id, vehiclePlate: 'PO 1' });
    await assign(await carrier.hire('driver', 'Marek Lis'));
    await phone.sync();
    await assign(driver);
    phone.restart();
    await phone.outbox.resume(trip.id);
    await phone.sync();

    const { timeline, issues, stops } = await reread(trip);
    expect(timeline.slice(-3).map(({ at }) => at)).toEqual(times);
    expect(issues).toMatchObject([report]);
    expect(stops[0].photoUrls).toHaveLength(1);
    expect(phone.unsent()).toEqual([]);
  });
});
