import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { webApp } from '@wayload/server/platform/web-app';
import express from 'express';
import { expect, test } from './fixtures';

const APPS = join(import.meta.dirname, '../../apps');
const APP_MAPS = join(APPS, 'mobile/.expo/source-maps');

const builtPaths = () =>
  readdirSync(join(APPS, 'mobile/dist'), { recursive: true }).map((name) => `/${name}`);
const builtPath = (pattern) => builtPaths().find((path) => pattern.test(path));
const modulesIn = (map) => JSON.parse(readFileSync(map, 'utf8')).sources;

test('the production bundles of app and server hold nothing from dev/ or test/', () => {
  const ours = [
    ...readdirSync(APP_MAPS).flatMap((name) => modulesIn(join(APP_MAPS, name))),
    ...modulesIn(join(APPS, 'server/dist/main.js.map')),
  ].filter((path) => !/node_modules\/(?!@wayload)/.test(path));

  for (const known of ['app/App.tsx', 'shipments/lifecycle.ts', 'src/server.ts'])
    expect(ours).toContainEqual(expect.stringContaining(known));
  expect(ours.filter((path) => /\/(dev|dev-\w+|test|bench)\/|\.test\./.test(path))).toEqual([]);
});

test('hashed files come compressed and are kept for ever', async ({ stack }) => {
  for (const path of [builtPath(/^\/_expo.*\.js$/), builtPath(/\.ttf$/)])
    for (const encoding of ['br', 'gzip']) {
      const { headers } = await fetch(stack.url + path, {
        method: 'HEAD',
        headers: { 'Accept-Encoding': `gzip, ${encoding}` },
      });
      expect(headers.get('Content-Encoding')).toBe(encoding);
      expect(headers.get('Cache-Control')).toContain('immutable');
    }
});

test('the page, the worker and the manifest are never stale', async ({ stack }) => {
  for (const path of [
    '/',
    '/index.html',
    '/shipments/1/amend',
    '/service-worker.js',
    '/manifest.webmanifest',
  ]) {
    const { status, headers } = await fetch(stack.url + path, { method: 'HEAD' });
    expect([path, status, headers.get('Cache-Control')]).toEqual([path, 200, 'no-cache']);
  }
});

test('a missing file is not found, and neither is a source map', async ({ stack }) => {
  expect(builtPath(/\.map$/)).toBeUndefined();
  for (const path of ['/_expo/static/js/web/gone.js', `${builtPath(/^\/_expo.*\.js$/)}.map`])
    expect((await fetch(stack.url + path)).status).toBe(404);
});

test('map tiles come as plain byte ranges', async ({ stack }) => {
  const read = (Range) =>
    fetch(stack.url + builtPath(/\.pmtiles$/), { headers: { Range, 'Accept-Encoding': 'br' } });

  const start = await read('bytes=0-6');
  expect([start.status, await start.text()]).toEqual([206, 'PMTiles']);
  const pastTheEnd = await read('bytes=999999999-');
  expect([pastTheEnd.status, await pastTheEnd.text()]).toEqual([416, 'Range Not Satisfiable']);
});

test('served over plain HTTP, the app shows a notice and calls no API', async ({ open }) => {
  const apiPaths = [];
  const httpServer = express()
    .use('/api', (request, response) => {
      apiPaths.push(request.path);
      response.end();
    })
    .use(webApp(join(APPS, 'mobile/dist')))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  try {
    const page = await open(undefined, `http://127.0.0.1:${httpServer.address().port}`);
    await expect(page.getByText('No encrypted connection')).toBeVisible();
    expect(apiPaths).toEqual([]);
  } finally {
    httpServer.close();
  }
});
