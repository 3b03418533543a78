import { expect, PHONE, test } from './fixtures';

test('acceptance check 5: Accept and assign', async ({ world, open }) => {
  const { carrier, shipment } = await world.partners();
  const driver = await open(carrier.driver, '/notifications', PHONE);
  const dispatcher = await open(carrier.dispatcher, '/notifications');
  for (const page of [driver, dispatcher])
    await expect(page.getByText('No notifications yet')).toBeVisible();

  const { id, ref } = await shipment();
  await dispatcher.getByRole('button', { name: `Unread, New request, ${ref}` }).click();
  await dispatcher.getByRole('button', { name: 'Accept', exact: true }).click();
  await dispatcher.getByRole('button', { name: 'Assign driver' }).click();
  await dispatcher.getByRole('radio', { name: carrier.driver.name }).click();
  await dispatcher.getByRole('textbox', { name: 'Vehicle plate' }).fill('PO 4471K');
  await dispatcher.getByRole('button', { name: 'Assign', exact: true }).click();
  await expect(dispatcher.getByTestId('shipment-status')).toHaveText('Assigned');

  await expect(driver.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await driver.getByRole('button', { name: `Unread, New trip for you, ${ref}` }).click();
  await expect(driver).toHaveURL(`/trips/${id}`);
  await driver.goBack();
  await expect(driver.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});
