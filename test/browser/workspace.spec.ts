import { expect, PHONE, test } from './fixtures';
import { newAddress, signUp } from './steps/sign-in';
import { sendInvitation } from './steps/workspace';

test('an admin takes on a driver, lets them go, and links a partner', async ({
  open,
  stack,
  world,
}) => {
  const carrier = await world.company('Warta Trans', 'carrier');
  const shipper = await world.company('Maasdal Foods', 'shipper');
  const admin = await open(carrier.admin, '/workspace');

  const email = newAddress('marek');
  await sendInvitation(admin, 'Invite colleague', email.toUpperCase());
  const driver = await open(undefined, '/', PHONE);
  await signUp(driver, stack, { email, name: 'Marek Wiśniewski', company: 'Warta Trans' });

  await admin.getByRole('button', { name: 'Marek Wiśniewski' }).click();
  await admin.getByRole('button', { name: 'Remove' }).click();
  await admin
    .getByRole('dialog', { name: 'Remove Marek' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(driver.getByText('Your session has ended')).toBeVisible();

  await admin.getByRole('tab', { name: 'Partners' }).click();
  await sendInvitation(admin, 'Invite partner', shipper.booker.email);
  const partner = await open(shipper.admin, '/workspace');
  await partner
    .getByRole('group', { name: 'Warta Trans' })
    .getByRole('button', { name: 'Accept' })
    .click();

  await expect(partner.getByRole('button', { name: 'Warta Trans' })).toContainText('Active');
  await expect(admin.getByRole('button', { name: 'Maasdal Foods' })).toContainText('Active');
});
