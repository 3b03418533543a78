import { ok } from '../world';
import { expect, test } from './fixtures';

test('a truck joins the fleet, comes with its driver, and is followed by its own tracker', async ({
  world,
  open,
}) => {
  const { shipper, carrier, shipment } = await world.partners();
  await shipment('delivered');
  const { id, ref } = await shipment('accepted');
  const page = await open(carrier.dispatcher, '/fleet', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const press = (name) => page.getByRole('button', { name }).click();

  await press('Add vehicle');
  await page.getByLabel('Vehicle plate').fill('po 4471k');
  await page.getByLabel('Trailer plate').fill('po 88t');
  await press('Save');
  await press('Set up tracker');
  await press('Create address');
  await press('Copy address');
  await expect(page.getByText('Address copied')).toBeVisible();
  const address = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto(`/shipments/${id}`);
  await press('Assign driver');
  await page.getByRole('radio', { name: carrier.driver.name }).click();
  await expect(page.getByText('From your fleet · Trailer PO 88T')).toBeVisible();
  await press(/^Assign$/);
  await expect(page).toHaveURL(`/shipments/${id}`);

  await ok(carrier.driver.post(`/shipments/${id}/start`));
  await page.request.post(`${address}?id=1&lat=51.9&lon=4.5`);
  expect((await ok(shipper.booker.get(`/shipments/${id}`))).position).toMatchObject({
    lat: 51.9,
    lng: 4.5,
  });
  await page.goto('/fleet');
  await expect(page.getByRole('button', { name: ref })).toContainText('In transit');
  await expect(page.getByRole('button', { name: 'Heard just now' })).toBeVisible();
});
