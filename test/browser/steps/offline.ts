/** Resolves once the service worker holds the whole app and controls the page. */
export async function readyForOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Cuts the network of the page's browser, which can then still reload or open any address. */
export async function goOffline(page) {
  await readyForOffline(page);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}
