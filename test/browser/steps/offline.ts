/** Resolves once the service worker has precached the app and controls `page`. */
export async function waitForServiceWorker(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Sets the browser context of `page` offline. The service worker still serves every route. */
export async function disconnectNetwork(page) {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page) {
  await page.context().setOffline(false);
}
