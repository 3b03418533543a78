import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { join } from 'node:path';
import { webApp } from '@wayload/server/platform/web-app';
import express from 'express';
import { expect, PHONE, test } from './fixtures';
import { disconnectNetwork, reconnectNetwork, waitForServiceWorker } from './steps/offline';

const DIST = join(import.meta.dirname, '../../apps/mobile/dist');
const SCRIPTS = '/_expo/static/js/web/';

test('an offline cold start shows the cached list and an opened shipment', async ({
  world,
  open,
}) => {
  const { shipper, shipment } = await world.partners();
  const { id, ref, notes } = await shipment('requested', { notes: 'Ring at the side gate' });
  const before = await open(shipper.booker, '/', PHONE);
  await before.getByText(ref).click();
  await before.waitForFunction((text) => JSON.stringify(localStorage).includes(text), notes);
  await disconnectNetwork(before);
  await before.close();

  const page = await before.context().newPage();
  const banner = page.getByRole('status').getByText('Offline', { exact: true });
  await page.goto('/');
  await expect(page.getByText(ref)).toBeVisible();
  await expect(banner).toBeVisible();

  await page.goto(`/shipments/${id}`);
  await expect(page.getByText(notes)).toBeVisible();
  await expect(banner).toBeVisible();

  await reconnectNetwork(page);
  await expect(banner).toBeHidden();
});

test('an offline start can switch to a language that was never shown', async ({ open }) => {
  const page = await open(undefined, '/', PHONE);
  await disconnectNetwork(page);
  await page.reload();

  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Język' })).toBeVisible();
});

test('Retry opens a screen whose chunk failed to download', async ({ open }) => {
  const page = await open(undefined, 'about:blank', { ...PHONE, serviceWorkers: 'block' });
  await page.route('**/secondary-screens-*.js', (route) => route.abort());
  await page.goto('/privacy');
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  // Unblocked by the reload itself, so that the background prefetch cannot succeed first.
  await page.route('**/privacy', async (route) => {
    await page.unroute('**/secondary-screens-*.js');
    await route.continue();
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { level: 1, name: /privacy/i })).toBeVisible();
});

test('a new release leaves an open tab its typing and its chunks until it reloads', async ({
  open,
}) => {
  const site = await serveCopyOfBuild(test.info().outputPath('site'));
  const page = await open(undefined, site.url, PHONE);
  await page.getByRole('textbox').fill('bram@maas');
  await waitForServiceWorker(page);

  const oldChunk = site.publishRelease();
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const takenOver = new Promise((done) =>
      serviceWorker.addEventListener('controllerchange', done),
    );
    await Promise.all([(await serviceWorker.ready).update(), takenOver]);
  });
  await disconnectNetwork(page);

  await expect(page.getByRole('textbox')).toHaveValue('bram@maas');
  expect(await page.evaluate(async (path) => (await fetch(path)).status, oldChunk)).toBe(200);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  site.close();
});

async function serveCopyOfBuild(root) {
  cpSync(DIST, root, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const [cert, key] = [process.env.TLS_CERT_FILE, process.env.TLS_KEY_FILE].map((file) =>
    readFileSync(file),
  );
  const server = createServer({ cert, key }, express().use(webApp(root))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const edit = (name, change) =>
    writeFileSync(join(root, name), change(readFileSync(join(root, name), 'utf8')));

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    close: () => server.close(),

    /** Changes the page and the map's chunk, and returns the path that the chunk had. */
    publishRelease() {
      const chunk = readdirSync(root + SCRIPTS).find((name) => name.startsWith('BrowserMap'));
      renameSync(root + SCRIPTS + chunk, `${root}${SCRIPTS}next.js`);
      edit('index.html', (page) => page.replace('<body', '<body data-release="next"'));
      edit('service-worker.js', (worker) =>
        worker.replaceAll(chunk, 'next.js').replaceAll('revision:"', 'revision:"next'),
      );
      return SCRIPTS + chunk;
    },
  };
}
