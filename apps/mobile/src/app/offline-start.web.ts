import { noop } from 'es-toolkit';
import { waitForSecondaryScreens } from './screen-loader.web';

const LOOK_FOR_RELEASE_EVERY_MS = 60 * 60 * 1000;

async function installServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  // The browser looks only when a page loads, and an office tab stays open for days.
  setInterval(() => void registration.update().catch(noop), LOOK_FOR_RELEASE_EVERY_MS);
}

/** Has the browser keep the app's files. Where it refuses, as in some private windows, the app runs online. */
export function prepareOfflineStart(): void {
  // Precaching starts last, so that it takes no bandwidth from the first screens and their fonts.
  waitForSecondaryScreens().then(installServiceWorker).catch(noop);
}
