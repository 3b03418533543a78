/* global self, APP_FILES, LAZY_CHUNKS -- finish.mjs fills in the two lists */
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { warmStrategyCache } from 'workbox-recipes';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

const RELEASES_KEPT = 10;
const API = /^\/api([/?]|$)/;
const FILE = /^[^?]*\.\w+(\?|$)/;

// A new release takes over at once but reloads nothing: each tab gets it when it next loads.
self.skipWaiting();
clientsClaim();

precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API, FILE] }),
);

// Until then a tab may ask for its own release's chunks, which the server no longer has.
const chunks = new CacheFirst({
  cacheName: 'lazy-chunks',
  plugins: [new ExpirationPlugin({ maxEntries: LAZY_CHUNKS.length * RELEASES_KEPT })],
});
warmStrategyCache({ urls: LAZY_CHUNKS, strategy: chunks });
registerRoute(({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/_expo/'), chunks);
