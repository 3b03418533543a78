import { ok } from '../world';
import { expect, PHONE, test } from './fixtures';
import { amendDeliveryWindow } from './steps/booking';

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

test('acceptance check 6: Amend after acceptance', async ({ world, open }) => {
  const { shipper, carrier, shipment } = await world.partners();
  const { id, ref } = await shipment('accepted');
  const booker = await open(shipper.booker, `/shipments/${id}?tab=history`);
  const dispatcher = await open(carrier.dispatcher, '/shipments', PHONE);
  await expect(dispatcher.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

  await amendDeliveryWindow(booker);

  await dispatcher.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  const notification = dispatcher.getByRole('button', { name: `Unread, Amended, ${ref}` });
  await expect(notification).toContainText('Maasdal Foods changed: time window.');
  await notification.click();
  for (const page of [booker, dispatcher]) {
    await expect(page.getByTestId('shipment-screen')).toContainText('13:00–15:00');
    await expect(page.getByTestId('shipment-status')).toHaveText('Accepted');
  }
  const { amendments } = await ok(shipper.booker.get(`/shipments/${id}`));
  expect(amendments.map(({ changes }) => Object.keys(changes))).toEqual([
    ['stops.1.windowFrom', 'stops.1.windowTo'],
  ]);
});
