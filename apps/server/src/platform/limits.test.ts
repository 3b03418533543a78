import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { MAX_CARGO_LINES, MAX_NOTE_LENGTH, MAX_STOPS, MAX_TEXT_LENGTH } from '@wayload/core';
import { aDelivery, aPickup } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();

test('the largest booking that the fields allow is within the body size limit', async () => {
  const text = '貨'.repeat(MAX_TEXT_LENGTH);
  const site = { siteName: text, address: text, town: text, contactName: text, gateRef: text };
  const { stops } = await shipment('requested', {
    stops: [aPickup(site), ...Array(MAX_STOPS - 1).fill(aDelivery(site))],
    cargo: Array(MAX_CARGO_LINES).fill({ description: text, pieces: 1, weightKg: 1 }),
    notes: '貨'.repeat(MAX_NOTE_LENGTH),
  });
  expect(stops).toHaveLength(MAX_STOPS);
});

test('a body that is too large is refused before it has been sent', async () => {
  const headers = { 'Content-Length': 50_000_000 };
  const upload = request(`${server.url}/api/auth/code`, { method: 'POST', headers });
  upload.write('{');
  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({
    status: 413,
    detail: 'The request is larger than 1 MB.',
  });
  upload.destroy();
});

test('a compressed body is limited by its decompressed size', async () => {
  const { status } = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'Content-Encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ email: 'a'.repeat(5_000_000) })),
  });
  expect(status).toBe(413);
});

test('a deeply nested body is refused', async () => {
  const body = `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  const response = await fetch(`${server.url}/api/auth/code`, { method: 'POST', body });
  expect(await response.json()).toMatchObject({
    status: 400,
    detail: 'The request is nested more than 20 levels deep.',
  });
});

describe('with a limit of one request a minute', () => {
  const startLimitedServer = () =>
    server.startSecondServer({ requestsPerMinute: 1, trustProxy: 'loopback' });

  async function createTrackerPath(plate) {
    const vehicle = await ok(carrier.dispatcher.post('/vehicles', { plate }));
    return (await ok(carrier.dispatcher.post(`/vehicles/${vehicle.id}/tracker`))).path;
  }

  test('the second request gets a 429 that states the limit and when to retry', async () => {
    const booker = (await startLimitedServer()).caller(shipper.booker.token);
    await ok(booker.get('/me'));

    const { headers, body } = await booker.get('/shipments');
    expect(body).toMatchObject({ status: 429, detail: expect.stringContaining('is 1 a minute') });
    expect(headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  test('users at one IP address are counted separately', async () => {
    const { caller } = await startLimitedServer();
    await ok(caller(shipper.booker.token).get('/me'));
    expect((await caller(shipper.admin.token).get('/me')).status).toBe(200);
  });

  test('trackers at one IP address are counted separately', async () => {
    const firstPath = await createTrackerPath('PO 1T');
    const secondPath = await createTrackerPath('PO 2T');
    const { url } = await startLimitedServer();

    expect((await fetch(url + firstPath)).status).toBe(200);
    expect((await fetch(url + firstPath)).status).toBe(429);
    expect((await fetch(url + secondPath)).status).toBe(200);
  });

  test('unknown tracker secrets at one IP address are counted together', async () => {
    const trackerPath = await createTrackerPath('PO 3T');
    const { url } = await startLimitedServer();
    const fetchWithSecret = (secret) => fetch(url + trackerPath.replace(/\w+$/, secret));

    expect((await fetchWithSecret('a'.repeat(32))).status).toBe(404);
    expect((await fetchWithSecret('b'.repeat(32))).status).toBe(429);
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 401],
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.3, 192.0.2.1', 429],
    ['2001:db8::1', '2001:db8::2', 429],
  ])(
    'without a session, X-Forwarded-For "%s" and then "%s" gets %i',
    async (firstAddress, secondAddress, expectedStatus) => {
      const { anonymous } = await startLimitedServer();
      await anonymous.get('/me', undefined, { 'X-Forwarded-For': firstAddress });
      const { status } = await anonymous.get('/me', undefined, {
        'X-Forwarded-For': secondAddress,
      });
      expect(status).toBe(expectedStatus);
    },
  );

  test('the health check is exempt', async () => {
    const { anonymous } = await startLimitedServer();
    await ok(anonymous.get('/health'));
    expect((await anonymous.get('/health')).status).toBe(200);
  });
});
