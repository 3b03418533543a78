import { expect, PHONE, test } from './fixtures';
import { askForCode, newAddress, signUp } from './steps/sign-in';

test('acceptance check 1: New workspace', async ({ open, stack }) => {
  const page = await open(undefined, '/', PHONE);
  await signUp(page, stack, {
    email: newAddress('anouk'),
    name: 'Anouk de Vries',
    company: 'Maasdal Foods',
    kind: 'Shipper',
  });

  await expect(page.getByText('No shipments yet — book your first')).toBeVisible();
});

test('the mailed link outlives being opened, and signs in once', async ({ open, stack, world }) => {
  const { booker } = await world.company('Maasdal Foods', 'shipper');
  const page = await open();
  const { linkPath } = await askForCode(page, stack, booker.email);
  await page.goto(linkPath);
  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL('/shipments');

  await page.getByText('Profile & settings').click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.goto(linkPath);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('already used');
});
