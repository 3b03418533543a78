import { ok } from '../world';
import { expect, test } from './fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTitle = (page, name) => page.getByRole('heading', { name, level: 1 });

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('a section opened from the sidebar takes the focus', async ({ world, open }) => {
  const { booker } = await world.company('Maasdal Foods', 'shipper');
  const page = await open(booker, '/shipments');
  await expect(getTitle(page, 'Shipments')).toBeFocused();

  await pressKeys(page, 'Shift+Tab', 'ArrowDown', 'ArrowDown', 'Enter');
  await expect(getTitle(page, 'Notifications')).toBeFocused();

  // The covered section's controls precede this heading in the document.
  await pressKeys(page, 'Shift+Tab');
  await expect(page.getByRole('tab', { name: 'Notifications' })).toBeFocused();
});

test("the document has the screen's title and the user's language", async ({ world, open }) => {
  const { booker } = await world.company('Maasdal Foods', 'shipper');
  await ok(booker.patch('/me', { language: 'de' }));
  const page = await open(booker, '/shipments');

  await page.getByRole('tab', { name: 'Berichte' }).click();
  await expect(page).toHaveTitle('Berichte · Wayload');
  await page.goBack();

  await expect(page).toHaveTitle('Sendungen · Wayload');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('the arrow keys choose within a radio group, and Tab leaves it', async ({ world, open }) => {
  const { shipper, shipment } = await world.partners();
  const page = await open(shipper.booker, `/shipments/${(await shipment()).id}/report`);

  await page.getByRole('radio', { name: 'Delay' }).press('ArrowRight');
  await expect(page.getByRole('radio', { name: 'Damage' })).toBeChecked();

  await pressKeys(page, 'Tab');
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeFocused();
});

test('a dialog holds the focus and returns it to its opener', async ({ world, open }) => {
  const { carrier, shipment } = await world.partners();
  const page = await open(carrier.dispatcher, `/shipments/${(await shipment()).id}`);
  await getButton(page, 'Reject').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeFocused();

  await getButton(page, 'Reject booking').press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();

  await pressKeys(page, 'Escape');
  await expect(getButton(page, 'Reject')).toBeFocused();
});
