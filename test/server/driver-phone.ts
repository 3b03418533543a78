import { randomUUID } from 'node:crypto';
import { API_HEADER, problemOf, Refusal, translatorFor } from '@wayload/core';
import axios, { AxiosError } from 'axios';
import { mapValues, noop } from 'es-toolkit';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';
import { createApi } from '../../apps/mobile/src/api/client';
import { inOrder, openOutbox } from '../../apps/mobile/src/outbox/outbox';
import { startSending } from '../../apps/mobile/src/outbox/start-sending';

const overHttp = axios.getAdapter('fetch');
const problem = (code) => (config) => {
  const data = problemOf(new Refusal(code), translatorFor('en'));
  return { config, data, status: data.status, headers: { [API_HEADER.toLowerCase()]: '1' } };
};

/** What can become of one request. */
export const FATES = {
  delivered: overHttp,
  requestLost: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  replyLost: (config) => overHttp(config).then(FATES.timeout),
  timeout: () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  hotelPortal: (config) => ({ config, status: 200, data: '<html>Welcome</html>', headers: {} }),
  badGateway: (config) => ({ config, status: 502, data: '<html>502</html>', headers: {} }),
  serverError: problem('internal'),
  unavailable: problem('unavailable'),
  rateLimited: problem('rate_limited'),
};
export const proxyResponse = (status) => (config) => ({
  config,
  status,
  data: '<html></html>',
  headers: {},
});
export const sessionExpired = problem('unauthenticated');

/**
 * The app's real queue and client, with the phone's storage in memory. It starts without signal.
 * Each request takes the next of `fates`, and is delivered once they have run out.
 */
export function createPhone(driver, server) {
  const disk = new Map();
  const photoFolder = new Map();
  const cacheFolder = new Map();
  let power;
  let hurry;

  const storage = {
    getAllKeys() {
      if (phone.isUnreadable) throw new Error('database is locked');
      return [...disk.keys()];
    },
    multiGet: (keys) => keys.map((key) => [key, disk.get(key)]),
    multiSet(pairs) {
      if (phone.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => disk.set(key, value));
    },
    multiRemove: (keys) => keys.forEach((key) => disk.delete(key)),
  };
  const photoStore = {
    keep: (name, uri) => photoFolder.set(name, cacheFolder.get(uri)),
    erase: (name) => photoFolder.delete(name),
    formOf(name) {
      const form = new FormData();
      form.append('file', new Blob([photoFolder.get(name)], { type: 'image/jpeg' }), 'photo.jpg');
      return photoFolder.has(name) ? form : null;
    },
  };

  function transmit(config) {
    if (!phone.hasSignal) return FATES.requestLost();
    phone.requests.push(config);
    return (phone.fates.shift() ?? overHttp)(config);
  }

  const phone = {
    disk,
    photoFolder,
    cacheFolder,
    hasSignal: false,
    isFull: false,
    isUnreadable: false,
    fates: [],
    requests: [],
    outbox: null,
    unsent: () => inOrder(phone.outbox.entries.all()).filter(({ state }) => state !== 'sent'),

    /** As when the battery dies: whatever the old process was about to do never happens. */
    restart() {
      power?.abort();
      const { signal } = (power = new AbortController());
      const whileOn =
        (act) =>
        async (...given) =>
          signal.aborted ? new Promise(noop) : act(...given);

      const outbox = (phone.outbox = openOutbox({
        userId: driver.id,
        storage: mapValues(storage, whileOn),
        photoStore: mapValues(photoStore, whileOn),
        newId: randomUUID,
      }));
      const api = createApi(
        { origin: server.url, adapter: whileOn(transmit) },
        { headers: { Authorization: `Bearer ${driver.token}` } },
      );
      const describeStranded = (events) => events.map(({ request }) => request.input.at).join('\n');
      hurry = startSending(
        { outbox, api, userId: driver.id, describeStranded, onAnswer: noop, onRefusal: noop },
        signal,
      );
    },

    /** Finds signal and waits, without the back-offs, until nothing more can be sent. */
    async sync() {
      phone.hasSignal = true;
      await vi.waitUntil(
        () => {
          hurry();
          const { entries, pings } = phone.outbox;
          const isBusy =
            entries.all().some(({ state }) => state === 'waiting') || pings.all().length > 0;
          return entries.store.getState().loaded && !isBusy;
        },
        { interval: 2, timeout: 50_000 },
      );
    },

    async takePhoto() {
      const uri = `file:///cache/${randomUUID()}.jpg`;
      const create = { width: 8 + cacheFolder.size, height: 8, channels: 3, background: 'grey' };
      cacheFolder.set(uri, await sharp({ create }).jpeg().toBuffer());
      return uri;
    },

    /** The driver's taps on one trip. */
    on({ id, stops }) {
      const submit = (endpoint, request, photos?) =>
        phone.outbox.submit({
          endpoint,
          request,
          photos,
          shipmentId: id,
          label: { key: 'trip.title' },
        });
      return {
        start: (at?) => submit('startTrip', { params: { id }, input: { at } }),
        record: (index, type, at?, photos?) =>
          submit(
            'recordStopEvent',
            { params: { id, stopId: stops[index].id }, input: { type, at } },
            photos,
          ),
        refuel: (litres, photos?) =>
          submit('confirmFuelStop', { input: { shipmentId: id, litres } }, photos),
        report: (description, photos?) =>
          submit(
            'reportIssue',
            { input: { shipmentId: id, category: 'damage', description } },
            photos,
          ),
      };
    },
  };

  phone.restart();
  onTestFinished(() => power.abort());
  return phone;
}
