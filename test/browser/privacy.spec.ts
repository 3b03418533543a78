import { json } from 'node:stream/consumers';
import { expect, PHONE, test } from './fixtures';
import { signInByScreens } from './steps/sign-in';

const press = (page, name) => page.getByRole('button', { name }).click();
const confirmWith = (page, phrase) =>
  page.getByRole('textbox', { name: `Type ${phrase} to confirm` }).fill(phrase);

async function expectDeleted(page, person) {
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(person.id);
  expect((await person.get('/me')).status).toBe(401);
}

test('acceptance check 11: Last admin deletion', async ({ open, world }) => {
  const { admin } = await world.company('Warta Trans', 'carrier');
  const page = await open(admin, '/profile');

  await press(page, 'Delete account');

  await expect(page.getByText('You are the only admin')).toBeVisible();
  await expect(page.getByText('Warta Trans needs an admin')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make a colleague admin' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
  expect((await admin.delete('/me')).body.code).toBe('last_admin');

  await press(page, 'Close the workspace');
  await confirmWith(page, 'Warta Trans');
  await press(page, 'Close and delete');
  await expectDeleted(page, admin);
});

test('acceptance check 12: Account deletion', async ({ open, world }) => {
  const { shipper, shipment } = await world.partners();
  const colleague = await open(shipper.admin, `/shipments/${(await shipment()).id}`);
  await expect(colleague.getByText(shipper.booker.name).first()).toBeVisible();
  const page = await open(shipper.booker, '/profile', PHONE);

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download my data'),
  ]);
  expect(await json(await file.createReadStream())).toMatchObject({
    actions: [{ type: 'booked' }],
  });

  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await expect(page.getByText('This must read “DELETE”')).toBeVisible();
  await confirmWith(page, 'DELETE');
  await press(page, 'Delete my account');

  await expectDeleted(page, shipper.booker);
  await expect(colleague.getByText('Former member').first()).toBeVisible();
  await expect(colleague.getByText(shipper.booker.name)).toHaveCount(0);
});

test('the public pages lead through sign-in to deletion', async ({ open, stack, world }) => {
  const { driver } = await world.company('Warta Trans', 'carrier');
  const page = await open(undefined, '/privacy', PHONE);
  await press(page, 'Delete account');
  await expect(page).toHaveURL('/delete-account');
  await page.reload();

  await press(page, 'Sign in to continue');
  await signInByScreens(page, stack, driver.email);
  await confirmWith(page, 'DELETE');
  await press(page, 'Delete my account');

  await expectDeleted(page, driver);
});

test('someone without a workspace deletes their account', async ({ open, world }) => {
  const newcomer = await world.person('Ilse Neumann');
  const page = await open(newcomer, '/delete-account', PHONE);

  await press(page, 'Delete account');
  await confirmWith(page, 'DELETE');
  await press(page, 'Delete my account');

  await expectDeleted(page, newcomer);
});
