import { ROTTERDAM } from '../freight';
import { ok } from '../world';
import { expect, PHONE, test } from './fixtures';
import { driveToDelivery, startTripEarly, tap } from './steps/driving';
import { disconnectNetwork, reconnectNetwork } from './steps/offline';

async function loseSignal(page, driver) {
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('listTrips'),
    `wayload.cache.${driver.id}`,
  );
  await disconnectNetwork(page);
}

test('acceptance check 8: Navigation handoff', async ({ world, open }) => {
  const { carrier, shipment } = await world.partners();
  const trip = await shipment('in_transit');
  const page = await open(carrier.driver, `/trips/${trip.id}`, PHONE);
  await page
    .context()
    .route(/^https:\/\/(share\.here|play\.google)\.com/, (route) => route.fulfill({ body: '' }));

  async function tabOpenedBy(name) {
    const [tab] = await Promise.all([page.context().waitForEvent('page'), tap(page, name)]);
    return tab;
  }

  await tap(page, 'Navigate');
  await expect(await tabOpenedBy('HERE')).toHaveURL(
    'https://share.here.com/r/mylocation/51.8776,4.4409?m=tr',
  );
  await expect(page.getByRole('dialog').getByText(ROTTERDAM.address)).toBeVisible();
  await expect(await tabOpenedBy('Google Play')).toHaveURL(
    'https://play.google.com/store/apps/details?id=com.here.app.maps',
  );
});

test('acceptance check 9: Offline fuel stop', async ({ world, open }) => {
  const { carrier, shipment } = await world.partners();
  const trip = await shipment('in_transit');
  const fuelStops = async () =>
    (await ok(carrier.dispatcher.get(`/fuel-stops?shipmentId=${trip.id}`))).items;
  const page = await open(carrier.driver, `/trips/${trip.id}`, PHONE);
  const pending = page.getByRole('status').filter({ hasText: 'Fuel stop 300 L pending sync' });

  await loseSignal(page, carrier.driver);
  await tap(page, 'Fuel stop');
  await page.getByRole('textbox', { name: 'Litres' }).fill('300');
  await tap(page, 'Confirm fuel stop');
  await expect(pending).toBeVisible();
  await page.goto(`/trips/${trip.id}`);
  await expect(pending).toBeVisible();
  expect(await fuelStops()).toEqual([]);

  await reconnectNetwork(page);
  await expect.poll(fuelStops).toMatchObject([{ litres: 300 }]);
  await expect(page.getByText('pending sync')).toHaveCount(0);
});

test('a whole trip in flight mode outlasts a restart, and a second tab sees it too', async ({
  world,
  open,
}) => {
  const { carrier, shipment } = await world.partners();
  const trip = await shipment('assigned');
  const page = await open(carrier.driver, '/trips', PHONE);
  await loseSignal(page, carrier.driver);

  const otherTab = await page.context().newPage();
  await otherTab.goto('/trips');
  await startTripEarly(otherTab);
  await driveToDelivery(otherTab);
  await expect(page.getByText('5 items pending sync')).toBeVisible();
  await otherTab.close();
  await page.reload();
  await expect(page.getByText('Delivered')).toBeVisible();

  const backOnlineAt = new Date().toISOString();
  await reconnectNetwork(page);
  await expect(page.getByText('pending sync')).toHaveCount(0);
  const events = (await ok(carrier.dispatcher.get(`/shipments/${trip.id}`))).timeline.slice(3);
  expect(events.map(({ type }) => type).join(' ')).toBe(
    'started arrived done arrived done delivered',
  );
  expect(events.filter(({ at }) => at > backOnlineAt)).toEqual([]);
});
