import { randomUUID } from 'node:crypto';
import { aPicture, aSidewaysForm, asUpload, strokesLegibleIn } from '@wayload/test/photos';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const { driver, dispatcher } = carrier;
const trip = await shipment('in_transit');
const jpeg = await aPicture().jpeg().toBuffer();

const anIssue = async ({ id } = trip) => ({
  issueId: (await ok(driver.post('/issues', { shipmentId: id, category: 'damage' }))).id,
});
const aFuelStop = async () => ({
  fuelStopId: (await ok(driver.post('/fuel-stops', { shipmentId: trip.id, litres: 300 }))).id,
});
const upload = (target, bytes = jpeg, who = driver, headers = {}) =>
  who.post(`/photos?${new URLSearchParams(target)}`, asUpload(bytes), headers);
const read = (who, { url }, suffix = '') => who.get(url.replace('/api', '') + suffix);
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

describe('what is stored', () => {
  test('a sideways 4000 × 3000 photo of an A4 form comes back upright, legible and without its position', async () => {
    const photo = await ok(upload(await anIssue(), await aSidewaysForm()));
    const { body, headers } = await read(dispatcher, photo);
    const { width, height, exif, orientation } = await sharp(body).metadata();

    expect([width, height, exif, orientation]).toEqual([1920, 2560, undefined, undefined]);
    expect(await strokesLegibleIn(body)).toBe(500);
    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  test.each(['png', 'webp'])('a %s becomes a JPEG with a thumbnail', async (format) => {
    const photo = await ok(upload(await anIssue(), await aPicture().toFormat(format).toBuffer()));
    const shapeOf = async (suffix) => sharp(await ok(read(driver, photo, suffix))).metadata();

    expect(await shapeOf('')).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
    expect(await shapeOf('/thumbnail')).toMatchObject({ format: 'jpeg', width: 320, height: 320 });
  });
});

describe('what is refused', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  test.each([
    ['a PDF', () => '%PDF-1.7', 415, /readable photo/],
    ['a drawing', () => svg, 415, /readable photo/],
    ['an empty file', () => '', 415, /readable photo/],
    ['half a photo', () => jpeg.subarray(0, jpeg.length / 2), 415, /readable photo/],
    ['a byte above 10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1), 413, /10 MB/],
    ['12 MB', () => Buffer.alloc(12 * 2 ** 20), 413, /10 MB/],
    [
      '51 megapixels',
      () => aPicture({ width: 8500, height: 6000 }).jpeg().toBuffer(),
      413,
      /50 megapixels/,
    ],
  ])('%s, whatever its name says', async (_, content, status, detail) => {
    const { body } = await upload(await anIssue(), await content());
    expect(body).toMatchObject({ status, detail: expect.stringMatching(detail) });
  });

  test('a photo for no record, for two, or for one that does not exist', async () => {
    const targets = [
      {},
      { ...(await anIssue()), ...(await aFuelStop()) },
      { stopId: randomUUID() },
    ];
    expect(await statusesOf(targets.map((target) => upload(target)))).toEqual([422, 422, 404]);
  });

  test.each([
    ['a sixth photo of an issue', anIssue, 5],
    ['a second receipt', aFuelStop, 1],
  ])('%s, also when all arrive at once', async (_, record, limit) => {
    const target = await record();
    const statuses = await statusesOf(Array.from({ length: 8 }, () => upload(target)));
    expect(statuses.sort()).toEqual([...Array(limit).fill(201), ...Array(8 - limit).fill(422)]);
  });
});

test('a receipt that is sent again after a lost reply is the same receipt', async () => {
  const target = await aFuelStop();
  const send = () => ok(upload(target, jpeg, driver, { 'Idempotency-Key': target.fuelStopId }));
  const first = await send();

  expect(await send()).toEqual(first);
  const { items } = await ok(dispatcher.get(`/fuel-stops?shipmentId=${trip.id}`));
  expect(items[0].receiptUrl).toBe(first.url);
});

describe('who may', () => {
  test.each([
    ["an issue's photo", anIssue, 200],
    ['proof of delivery', () => ({ stopId: trip.stops[0].id }), 200],
    ['a receipt', aFuelStop, 404],
  ])('%s is served to those who may see its record', async (_, record, forCustomer) => {
    const photo = await ok(upload(await record()));
    const colleague = await carrier.hire('driver');
    const askers = [driver, dispatcher, shipper.admin, colleague, outsider.admin, server.anonymous];

    for (const suffix of ['', '/thumbnail']) {
      const statuses = await statusesOf(askers.map((who) => read(who, photo, suffix)));
      expect(statuses).toEqual([200, 200, forCustomer, 404, 404, 401]);
    }
  });

  test('only its author adds photos to a report', async () => {
    const tries = (target) =>
      statusesOf(
        [dispatcher, shipper.admin, outsider.admin].map((who) => upload(target, jpeg, who)),
      );

    expect(await tries(await anIssue())).toEqual([403, 403, 404]);
    expect(await tries(await aFuelStop())).toEqual([403, 404, 404]);
  });

  test('proof may follow after delivery, but not come before the trip or from the customer', async () => {
    const delivered = await shipment('delivered');
    const target = { stopId: delivered.stops[1].id };
    const photos = [await ok(upload(target)), await ok(upload(target, jpeg, dispatcher))];
    const { stops } = await ok(shipper.booker.get(`/shipments/${delivered.id}`));

    expect(stops.map((stop) => stop.photoUrls)).toEqual([[], photos.map(({ url }) => url)]);
    expect((await upload(target, jpeg, shipper.booker)).status).toBe(403);
    expect((await upload({ stopId: (await shipment('assigned')).stops[0].id })).status).toBe(409);
  });

  test('a driver who has lost the trip still hands in their photos', async () => {
    const lost = await shipment('in_transit');
    const relief = { driverId: (await carrier.hire('driver')).id, vehiclePlate: 'PO 9020C' };
    await ok(dispatcher.post(`/shipments/${lost.id}/assign`, { version: lost.version, ...relief }));

    const { url } = await ok(upload(await anIssue(lost)));
    expect((await ok(dispatcher.get(`/shipments/${lost.id}`))).issues[0].photoUrls).toEqual([url]);
  });
});
