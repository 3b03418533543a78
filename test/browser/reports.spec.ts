import { text } from 'node:stream/consumers';
import { FRANKFURT, LODZ, ROTTERDAM } from '../freight';
import { pastStop, pastTrip } from '../past-trips';
import { expect, test } from './fixtures';

test('a manager finds the late delivery behind a figure, and downloads the fuel stops', async ({
  world,
  open,
}) => {
  const { shipper, carrier } = await world.partners();
  const pickup = pastStop('pickup', ROTTERDAM, '2025-03-04', '08:00', '09:00');
  const late = await pastTrip(shipper, carrier, {
    stops: [pickup, pastStop('delivery', LODZ, '2025-03-06', '10:40', '11:00')],
    fuelStops: [{ litres: 300.5, at: '2025-03-05T12:00:00Z' }],
  });
  await pastTrip(shipper, carrier, {
    stops: [pickup, pastStop('delivery', FRANKFURT, '2025-03-05', '09:00', '10:00')],
  });

  const page = await open(carrier.admin, '/reports');
  await expect(page.getByText('No delivered loads in this period')).toBeVisible();
  await page.getByRole('tab', { name: 'Other dates' }).click();
  await page.getByLabel('First day').fill('2025-03-01');
  await expect(page.getByText('Choose a period of at most one year')).toBeVisible();
  await page.getByLabel('Last day').fill('2025-03-31');

  await page.getByRole('button', { name: 'Maasdal Foods, Deliveries on time: 50%' }).click();
  await page.getByRole('button', { name: /Rotterdam → Łódź.*40 min late/ }).click();
  await expect(page).toHaveURL(`/shipments/${late.id}`);
  await page.goBack();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Export fuel stops' }).click();
  await page.getByRole('radio', { name: 'CSV file' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Fuel stops 2025-03-01 - 2025-03-31.csv');
  expect(await text(await download.createReadStream())).toContain(
    '"PO 4471K","Piotr Kowalski","300.5"',
  );
});
