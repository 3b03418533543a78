import { aPicture, aSidewaysForm, strokesLegibleIn } from '../photos';
import { ok } from '../world';
import { expect, PHONE, test } from './fixtures';

const button = (within, name) => within.getByRole('button', { name, exact: true });

async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles(files);
  await expect(button(page, `Remove photo ${files.length}`)).toBeVisible();
}

test('acceptance check 10: Issue report', async ({ world, open }) => {
  const { carrier, shipment } = await world.partners();
  const trip = await shipment('in_transit');
  const phone = await open(carrier.driver, `/shipments/${trip.id}/report`, PHONE);

  await phone.getByRole('radio', { name: 'Damage' }).click();
  await phone.getByRole('textbox', { name: 'Description' }).fill('Two pallets crushed');
  await choosePhotos(phone, [
    { name: 'cmr.jpg', mimeType: 'image/jpeg', buffer: await aSidewaysForm() },
    { name: 'pallet.png', mimeType: 'image/png', buffer: await aPicture().png().toBuffer() },
  ]);
  await button(phone, 'Send report').dblclick();

  const desk = await open(carrier.dispatcher, `/shipments/${trip.id}?tab=issues`);
  const issue = desk.getByRole('group', { name: 'Damage' });
  const dialog = desk.getByRole('dialog');
  await expect(issue).toContainText('Two pallets crushed');
  await expect(issue.getByText('Open', { exact: true })).toBeVisible();
  await expect(button(issue, 'Photo 2 of 2').locator('img')).toHaveJSProperty('naturalWidth', 320);

  await button(issue, 'Photo 1 of 2').click();
  await expect(dialog.locator('img')).toHaveJSProperty('naturalHeight', 2560);
  await desk.keyboard.press('Escape');

  await button(issue, 'Acknowledge').click();
  await button(dialog, 'Acknowledge').click();
  await expect(issue).toContainText('Acknowledged by Dorota Zielińska');
  await button(issue, 'Resolve').click();
  await dialog.getByRole('textbox', { name: 'Note' }).fill('Claim filed with our insurer');
  await button(dialog, 'Resolve').click();
  await expect(issue).toContainText(/Resolved by Dorota Zielińska.*Claim filed with our insurer/);

  const { items } = await ok(carrier.dispatcher.get(`/issues?shipmentId=${trip.id}`));
  const form = await ok(carrier.dispatcher.get(items[0].photoUrls[0].replace('/api', '')));
  expect(items).toMatchObject([{ status: 'resolved' }]);
  expect(await strokesLegibleIn(form)).toBe(500);
});

test("a reload keeps a report's words, and asks for its photos again", async ({ world, open }) => {
  const { shipper, shipment } = await world.partners();
  const { id } = await shipment();
  const page = await open(shipper.booker, `/shipments/${id}/report`, PHONE);
  await page.getByRole('radio', { name: 'Shortage' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('One pallet short');
  const buffer = await aPicture().png().toBuffer();
  await choosePhotos(page, [{ name: 'dock.png', mimeType: 'image/png', buffer }]);

  await page.reload();
  await expect(page.getByText('Please add your photos again')).toBeVisible();
  await button(page, 'Send report').click();

  await expect
    .poll(async () => (await ok(shipper.booker.get(`/shipments/${id}`))).issues)
    .toMatchObject([{ category: 'shortage', description: 'One pallet short' }]);
});
