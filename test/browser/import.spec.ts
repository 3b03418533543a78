import { gridOf, manyRows, workbookOf } from '../load-sheets';
import { ok } from '../world';
import { expect, test } from './fixtures';

test('a workbook with one bad row: it is named, and the rest are booked once', async ({
  world,
  open,
}) => {
  const { shipper } = await world.partners();
  const rows = manyRows(40);
  const page = await open(shipper.booker);
  const button = (name) => page.getByRole('button', { name, exact: true });

  async function chooseFile(label, loads) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(label).click()]);
    await chooser.setFiles(await workbookOf(gridOf(loads)));
  }

  await button('New booking').click();
  await page.getByRole('button', { name: 'Spreadsheet' }).click();
  await chooseFile('Choose a file', rows.with(15, { ...rows[15], Weight: 0 }));
  await expect(page.getByText('Row 17, column P · Weight: Must be more than 0')).toBeVisible();

  // The server books the loads, and its reply is lost.
  await page.route(
    '**/api/imports/loads',
    async (route) => {
      await ok(shipper.booker.post('/imports/loads', route.request().postDataJSON()));
      await route.abort();
    },
    { times: 1 },
  );
  await button('Book 39 loads').click();
  await expect(page.getByText('39 loads booked')).toBeVisible();

  await chooseFile('Another file', rows);
  await button('Book 1 load').click();
  await expect(page.getByRole('tab', { name: 'Booked 40' })).toBeVisible();

  await button('Done').click();
  await expect(page.getByRole('tab', { name: 'Requested 40' })).toBeVisible();
});
