import { ROTTERDAM } from '../freight';
import { ok } from '../world';
import { expect, test } from './fixtures';

test('a dispatcher accepts a load and assigns a driver from the board in four clicks', async ({
  open,
  world,
}) => {
  const { carrier, shipment } = await world.partners();
  const { vehiclePlate: lastPlate } = await shipment('delivered');
  const { id, ref } = await shipment('requested');
  const page = await open(carrier.dispatcher, '/board');

  await page.getByRole('button', { name: `Accept ${ref}` }).click();
  await page.getByRole('button', { name: `Assign ${ref}` }).click();
  await page.getByRole('radio', { name: carrier.driver.name }).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();

  await expect(page).toHaveURL('/board');
  await expect(page.getByTestId(`board-row-${id}`)).toContainText('Assigned');
  expect(await ok(carrier.dispatcher.get(`/shipments/${id}`))).toMatchObject({
    status: 'assigned',
    driverId: carrier.driver.id,
    vehiclePlate: lastPlate,
  });
});

test("a truck appears on the shipper's open board when its trip starts", async ({
  open,
  world,
}) => {
  const { shipper, carrier, shipment } = await world.partners();
  const { id } = await shipment('assigned');
  const page = await open(shipper.booker, '/board');
  const row = page.getByTestId(`board-row-${id}`);
  await expect(row).toContainText('Assigned');

  await ok(carrier.driver.post(`/shipments/${id}/start`));
  await expect(row).toContainText('In transit');
  const { lat, lng } = ROTTERDAM;
  const pings = [{ lat, lng, at: new Date().toISOString() }];
  await ok(carrier.driver.post(`/shipments/${id}/pings`, { pings }));

  const getTrucks = async () =>
    JSON.parse(await page.getByTestId('map-drawing').getAttribute('data-trucks'));
  await expect.poll(getTrucks).toMatchObject([{ id, lat, lng }]);
});
