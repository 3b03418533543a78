import { readFile } from 'node:fs/promises';
import { ok } from '../world';
import { expect, PHONE, test } from './fixtures';
import { drawSignature, tap } from './steps/driving';

test('after a breakdown, a second driver delivers against a signature', async ({ world, open }) => {
  const { shipper, carrier, shipment } = await world.partners();
  const secondDriver = await carrier.hire('driver', 'Marek Lis');
  const { id, stops } = await shipment('in_transit');
  await ok(carrier.driver.post(`/shipments/${id}/stops/${stops[0].id}/events`, { type: 'done' }));
  const [firstDriverPage, dispatcherPage] = await Promise.all([
    open(carrier.driver, `/trips/${id}`, PHONE),
    open(carrier.dispatcher, `/shipments/${id}?tab=issues`),
  ]);

  await tap(firstDriverPage, 'Report issue');
  await firstDriverPage.getByRole('radio', { name: 'Vehicle breakdown' }).click();
  await tap(firstDriverPage, 'Send report');
  await expect(dispatcherPage.getByRole('group', { name: 'Vehicle breakdown' })).toBeVisible();

  await tap(dispatcherPage, 'Hand over trip');
  await dispatcherPage.getByRole('radio', { name: secondDriver.name }).click();
  await dispatcherPage.getByLabel('Vehicle plate').fill('PO 9002M');
  await dispatcherPage.getByLabel('Vehicle plate').press('Enter');
  await expect(firstDriverPage.getByText('This trip is no longer on your list')).toBeVisible();

  await dispatcherPage.getByRole('tab', { name: 'Messages' }).click();
  await dispatcherPage
    .getByRole('textbox', { name: 'Message' })
    .fill('The trailer is at Siegburg services');
  await dispatcherPage.keyboard.press('Enter');
  const secondDriverPage = await open(secondDriver, '/trips', PHONE);
  await secondDriverPage.getByText('1 new message').click();
  await secondDriverPage.getByRole('button', { name: /^Messages.*1/ }).click();
  await expect(secondDriverPage.getByRole('log')).toContainText('Siegburg services');
  await tap(secondDriverPage, 'Understood');
  await expect(dispatcherPage.getByRole('log')).toContainText(/Marek Lis.*Understood/);

  for (const step of ['Back', 'Arrived', 'Add signature or photos'])
    await tap(secondDriverPage, step);
  await secondDriverPage.getByRole('textbox', { name: "Signer's name" }).fill('K. Brandt');
  // In landscape, the stroke starts where an oversized pad would be covered by the buttons.
  await secondDriverPage.setViewportSize({ width: 840, height: 400 });
  await drawSignature(secondDriverPage);
  await tap(secondDriverPage.getByRole('dialog'), 'Unloaded');
  await tap(secondDriverPage, 'Confirm delivery');
  await dispatcherPage.getByRole('tab', { name: 'History' }).click();
  await expect(dispatcherPage.getByRole('main')).toContainText(
    /Unloaded at.*Handed over to Marek LisDorota/,
  );

  const bookerPage = await open(shipper.booker, `/shipments/${id}`);
  const proof = bookerPage.getByRole('group', { name: 'Proof of delivery' });
  await expect(proof).toContainText('K. Brandt');
  await expect(proof.locator('path').last()).toHaveAttribute('d', 'M60 216L60 216L120 60L360 120');
  const [download] = await Promise.all([
    bookerPage.waitForEvent('download'),
    tap(bookerPage, 'Consignment note (PDF)'),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});
