import { FRANKFURT, ROTTERDAM } from '../freight';
import { ok } from '../world';
import { expect, PHONE, test } from './fixtures';
import {
  bookRoadLoad,
  button,
  clockAt,
  continueTo,
  amendDeliveryWindow,
  field,
  fillCargo,
  fillParties,
  fillStops,
  group,
  sendBooking,
} from './steps/booking';

const LISBON = { address: 'Rua da Cintura do Porto 12', town: 'Lisboa', lat: 38.72, lng: -9.14 };
const shipmentsOf = async (person) => (await ok(person.get('/shipments'))).items;

test('acceptance check 2: Road booking', async ({ world, open }) => {
  const { shipper, carrier } = await world.partners();
  const warsaw = await open(shipper.booker, '/', { ...PHONE, timezoneId: 'Europe/Warsaw' });
  const delivery = { ...LISBON, from: clockAt(7, '08:00'), until: clockAt(7, '10:00') };

  const { ref, id } = await bookRoadLoad(warsaw, { carrier: carrier.name, delivery });
  await button(warsaw, 'All shipments').click();
  await expect(warsaw.getByRole('button', { name: ref })).toContainText('Requested');

  await test.step("Lisbon's window, booked in Warsaw, reads the same in Helsinki", async () => {
    const helsinki = await open(carrier.dispatcher, `/shipments/${id}`, {
      timezoneId: 'Europe/Helsinki',
    });
    await expect(helsinki.getByRole('main').getByText('08:00–10:00 local time')).toHaveCount(2);
  });
});

test('acceptance check 3: Invalid weight', async ({ world, open }) => {
  const { admin } = await world.company('Maasdal Foods', 'shipper');
  const page = await open(admin, '/book/road');
  await expect(page.getByRole('radio', { name: 'Own fleet' })).toBeChecked();
  await fillParties(page);
  await fillStops(page);
  await fillCargo(page, '0');

  await button(page, 'Continue').click();

  await expect(field(page, 'Weight')).toHaveAccessibleDescription('Must be more than 0');
  await expect(field(page, 'Weight')).toBeFocused();
  expect(await shipmentsOf(admin)).toEqual([]);
});

test('acceptance check 4: Container number check', async ({ world, open }) => {
  const { booker } = await world.company('Maasdal Foods', 'shipper');
  const number = field(await open(booker, '/book/container'), 'Container number');

  for (const wrongDigit of '123456789') {
    await number.fill(`ABCU123456${wrongDigit}`);
    await expect(number).toHaveAccessibleDescription(/The check digit doesn't match/);
  }
  await number.fill('ABCU1234560');
  await expect(number).toHaveAccessibleDescription('The check digit is correct');
});

test('acceptance check 7: Amend conflict', async ({ world, open }) => {
  const { shipper, shipment } = await world.partners();
  const { id } = await shipment('accepted');
  const first = await open(shipper.admin, `/shipments/${id}`);
  const second = await open(shipper.booker, `/shipments/${id}/amend`);
  await button(second, 'Edit: Cargo').click();
  await field(second, 'Notes').fill('Ring first');
  await continueTo(second, 'Review');

  await amendDeliveryWindow(first);
  await button(second, 'Save changes').click();
  await expect(second.getByRole('alert')).toContainText('Changed by someone else — reload');

  await button(second, 'Reload').click();
  await expect(group(second, `Changed by ${shipper.admin.name}`)).toContainText('13:00–15:00');
  await button(second, 'Save changes').click();
  await second.waitForURL(`**/shipments/${id}`);

  const { amendments } = await ok(shipper.booker.get(`/shipments/${id}`));
  expect(amendments.map(({ changes }) => Object.keys(changes).sort())).toEqual([
    ['stops.1.windowFrom', 'stops.1.windowTo'],
    ['notes'],
  ]);
});

test('repeating a booking with new dates takes four clicks from Home', async ({ world, open }) => {
  const { shipper, shipment } = await world.partners();
  const original = await shipment('requested');
  const page = await open(shipper.booker);

  await page.getByRole('button', { name: original.ref }).click();
  await button(page, 'Book again').click();
  await group(page, 'New dates').getByRole('button').last().click();
  const day = await field(page, 'Pickup day').inputValue();
  const { id } = await sendBooking(page);

  expect(original.stops[0].windowFrom).not.toContain(day);
  expect(await ok(shipper.booker.get(`/shipments/${id}`))).toMatchObject({
    cargo: original.cargo,
    stops: [{ windowFrom: expect.stringContaining(day) }, FRANKFURT],
  });
});

test('a load between saved places is booked by keyboard', async ({ world, open }) => {
  const { shipper, shipment } = await world.partners();
  await shipment();
  const page = await open(shipper.booker, '/book/road');
  const { keyboard } = page;

  await page.getByRole('radio').first().press('Space');
  await field(group(page, 'Consignee'), 'Name').pressSequentially('mainm');
  await expect(page.getByRole('button', { name: FRANKFURT.siteName })).toBeVisible();
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await keyboard.press('Enter');

  await field(group(page, 'Stop 1'), 'Address').pressSequentially('rott');
  await expect(page.getByText('Press Enter')).toBeVisible();
  await keyboard.press('Enter');
  await field(group(page, 'Stop 1'), 'From').fill(clockAt(2, '08:00'));
  await field(group(page, 'Stop 2'), 'From').fill(clockAt(3, '08:00'));
  await keyboard.press('Enter');

  await fillCargo(page);
  await keyboard.press('Enter');
  await expect(button(page, 'Book shipment')).toBeFocused();
  await keyboard.press('Enter');

  await page.waitForURL('**/booked');
  const [booked] = await shipmentsOf(shipper.booker);
  expect(await ok(shipper.booker.get(`/shipments/${booked.id}`))).toMatchObject({
    consignee: { name: FRANKFURT.siteName, address: FRANKFURT.address },
    stops: [ROTTERDAM, FRANKFURT],
  });
});

test('a draft whose reply was lost survives a reload, and books once', async ({ world, open }) => {
  const { booker } = await world.company('Maasdal Foods', 'shipper');
  const page = await open(booker, '/book/road', { serviceWorkers: 'block' });
  await fillParties(page);
  await fillStops(page);
  await fillCargo(page);
  await continueTo(page, 'Review');

  await page.route(
    '**/api/shipments',
    async (route) => {
      const request = route.request();
      const key = { 'Idempotency-Key': await request.headerValue('Idempotency-Key') };
      await ok(booker.post('/shipments', request.postDataJSON(), key));
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Book shipment').click();
  await expect(page.getByRole('alert')).toContainText('No connection to Wayload');

  await page.reload();
  const booked = await sendBooking(page);
  expect(await shipmentsOf(booker)).toMatchObject([booked]);
});
