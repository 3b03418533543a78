import type { Page } from '@playwright/test';
import { SITES } from '@wayload/dev-server/demo/sites';

const MAP_WITH_TRUCKS =
  '[data-testid="map-drawing"][aria-busy="false"][data-trucks*="lat"]:visible';

async function captureScreen(page: Page): Promise<Buffer> {
  // Clears the hover state of the last pressed control.
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export async function captureBoard(page: Page): Promise<Buffer> {
  await page.goto('/board');
  await page.locator(MAP_WITH_TRUCKS).waitFor();
  return captureScreen(page);
}

export async function captureShipment(page: Page): Promise<Buffer> {
  await page.goto('/shipments');
  await page.getByRole('tab', { name: 'In transit' }).click();
  await pressButton(page, /Rotterdam → Frankfurt/);
  await page.locator(MAP_WITH_TRUCKS).waitFor();
  return captureScreen(page);
}

/** Captures the trip list, the first trip once it has started, and its fuel stop form. */
export async function captureDriverScreens(page: Page): Promise<Buffer[]> {
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: SITES.zwolle.lat - 0.2, longitude: SITES.zwolle.lng });
  await page.getByRole('button', { name: 'Start trip' }).first().waitFor();
  const tripList = await captureScreen(page);

  // In the evening the demo's next pickup is tomorrow, and the app asks before starting.
  await page.addLocatorHandler(page.getByRole('button', { name: 'Start now' }), (button) =>
    button.click(),
  );
  await pressButton(page, 'Start trip');
  await page.getByRole('button', { name: 'Arrived', disabled: false }).waitFor();
  await page.getByText('pending sync').first().waitFor({ state: 'hidden' });
  const trip = await captureScreen(page);

  await pressButton(page, 'Fuel stop');
  await page.getByRole('textbox', { name: 'Odometer' }).fill('412300');
  await page.getByRole('textbox', { name: 'Litres' }).fill('300');
  return [tripList, trip, await captureScreen(page)];
}
