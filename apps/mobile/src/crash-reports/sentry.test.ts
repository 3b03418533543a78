import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { flush } from '@sentry/react-native';
import { fakeApi } from '@wayload/test/app/fake-api/index';
import { noop } from 'es-toolkit';
import { createApi } from '../api/client';
import { startCrashReporter } from './crash-reporter';
import { startSentry } from './sentry';

const USER_CONTENT = /SH-27-00042|Waalhaven|Ring first/;

const envelopes = [];
let isReceiverUp;
let reporter;

const receiver = createServer(async (incomingRequest, response) => {
  if (!isReceiverUp) return response.destroy();
  envelopes.push(await text(incomingRequest));
  response.end();
  receiver.emit('envelope');
});

/** Replaces Expo's native `fetch`, which does not exist under Jest. */
async function fetchWithNode(url, { method, headers, body }) {
  const [response] = await once(
    request(url, { method, headers, agent: false }).end(body),
    'response',
  );
  return { status: response.resume().statusCode, headers: new Map() };
}

async function receiveEvent() {
  await once(receiver, 'envelope');
  const [, , event] = envelopes.at(-1).split('\n');
  return JSON.parse(event);
}

function createClient() {
  const api = fakeApi();
  const token = api.shipper.booker.id;
  const client = createApi(
    {
      origin: 'https://wayload.example',
      adapter: api.adapter,
      onFailedCall: reporter.reportFailedCall,
    },
    { headers: { Authorization: `Bearer ${token}` } },
  );
  return { api, client, token };
}

beforeAll(async () => {
  // With __DEV__ set, the SDK asks Metro to symbolicate stack traces.
  Object.assign(globalThis, { __DEV__: false, fetch: fetchWithNode });
  ErrorUtils.setGlobalHandler(noop);
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  reporter = startSentry(`http://key@127.0.0.1:${receiver.address().port}/1`);
});

beforeEach(() => {
  envelopes.length = 0;
  isReceiverUp = true;
});

afterEach(() => flush());
afterAll(() => void receiver.close());

test.each([undefined, '', 'http://key@sentry.example/1'])('the DSN %p disables reports', (dsn) => {
  expect(startCrashReporter(dsn)).toBeUndefined();
});

test('an unhandled error is delivered with its type and stack, but no user content', async () => {
  const error = new TypeError('SH-27-00042 is invalid\n    at Waalhaven (Ring first:1:2)');
  ErrorUtils.getGlobalHandler()(error, true);

  const { level, exception } = await receiveEvent();
  expect(level).toBe('fatal');
  expect(exception.values[0].type).toBe('TypeError');
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect(envelopes.join()).not.toMatch(USER_CONTENT);
});

test('a thrown object is delivered without its properties', async () => {
  reporter.reportCrash({ reference: 'SH-27-00042', address: 'Waalhaven 19', notes: 'Ring first' });

  expect((await receiveEvent()).exception.values).toHaveLength(1);
  expect(envelopes.join()).not.toMatch(USER_CONTENT);
});

test('a failed call is delivered as method, route pattern and status only', async () => {
  const { api, client, token } = createClient();
  api.failNext('listShipments', 500);
  await client.call('listShipments', { input: { q: 'Waalhaven' } }).catch(noop);

  expect((await receiveEvent()).message).toBe('GET /shipments 500');
  expect(envelopes.join()).not.toMatch(USER_CONTENT);
  expect(envelopes.join()).not.toContain(token);
});

test('repeated failures of one route are delivered once', async () => {
  const { api, client } = createClient();
  for (const name of ['getShipment', 'getMe', 'getShipment']) {
    api.failNext(name, 500);
    await client.call(name, { params: { id: 'SH-27-00042' } }).catch(noop);
  }
  await flush();

  expect(envelopes.filter((envelope) => envelope.includes('GET /shipments/:id 500'))).toHaveLength(
    1,
  );
});

test('a call fails with its own error while Sentry is unreachable', async () => {
  isReceiverUp = false;
  const { api, client } = createClient();
  api.failNext('getMe', 403);

  await expect(client.call('getMe', {})).rejects.toMatchObject({ code: 'forbidden' });
});
