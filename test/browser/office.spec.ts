import { aDelivery, aPickup, LODZ } from '../freight';
import { ok } from '../world';
import { expect, test } from './fixtures';

test('a dispatcher searches, reads what changed and assigns the same driver again', async ({
  world,
  open,
}) => {
  const { shipper, carrier, shipment } = await world.partners();
  await shipment('rejected', { stops: [aPickup(), aDelivery(LODZ)] });
  const assigned = await shipment('assigned');
  const cargo = [{ ...assigned.cargo[0], weightKg: 21_000 }];
  await ok(shipper.booker.put(`/shipments/${assigned.id}`, { ...assigned, cargo }));

  const page = await open(carrier.dispatcher);
  await expect(page.getByRole('tab', { name: 'Open 1', selected: true })).toBeVisible();
  await page.getByRole('searchbox').fill('lodz');
  await expect(page.getByRole('button', { name: /Rotterdam → Łódź/ })).toContainText('Rejected');
  await page.getByRole('searchbox').fill('lisbon');
  await page.getByRole('button', { name: 'Reset search and filters' }).click();

  await page.getByRole('button', { name: assigned.ref }).click();
  await expect(page.getByRole('group', { name: 'What changed' })).toContainText(
    /18,400 kg.*21,000 kg/,
  );
  await page.getByRole('button', { name: 'Assign driver' }).click();
  await expect(page.getByRole('radio', { name: carrier.driver.name })).toBeChecked();
  await expect(page.getByLabel('Vehicle plate')).toHaveValue('PO 4471K');
  await page.getByRole('button', { name: 'Assign', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Change driver' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: assigned.ref })).toContainText('Assigned');
});
