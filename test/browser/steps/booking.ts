import { expect } from '@playwright/test';
import { dayAt, FRANKFURT, ROTTERDAM } from '../../freight';

/** What a stop's own clock shows, as its window fields take it. */
export const clockAt = (daysFromToday: number, time: string) =>
  dayAt(daysFromToday, time).slice(0, 16);

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const group = (page, name) => page.getByRole('group', { name, exact: true });

export async function continueTo(page, step: string) {
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: step, level: 1 })).toBeVisible();
}

/** Without a carrier's name, the one that is preselected stays. */
export async function fillParties(page, carrier?: string) {
  if (carrier) await page.getByRole('radio', { name: carrier }).click();
  await field(group(page, 'Shipper'), 'Name').fill('Maasdal Foods');
  await field(group(page, 'Consignee'), 'Name').fill('Mainmarkt');
  await continueTo(page, 'Stops');
}

export async function fillStops(page, { pickup = {}, delivery = {} } = {}) {
  const stops = [
    { ...ROTTERDAM, from: clockAt(2, '08:00'), until: clockAt(2, '10:00'), ...pickup },
    { ...FRANKFURT, from: clockAt(3, '08:00'), until: clockAt(3, '12:00'), ...delivery },
  ];
  for (const [index, { address, town, lat, lng, from, until }] of stops.entries()) {
    const stop = group(page, `Stop ${index + 1}`);
    await field(stop, 'Address').fill(address);
    await field(stop, 'Position').fill(`${lat}, ${lng}`);
    await field(stop, 'Until').fill(until);
    await field(stop, 'From').fill(from);
    await field(stop, 'Town').fill(town);
  }
  await continueTo(page, 'Cargo');
}

export async function fillCargo(page, weight = '18400') {
  await field(page, 'Description').fill('Cheese');
  await field(page, 'Pieces').fill('24');
  await field(page, 'Weight').fill(weight);
}

/** From the review to the confirmation. */
export async function sendBooking(page) {
  await button(page, 'Book shipment').click();
  await page.waitForURL('**/booked');
  const ref = await page
    .getByRole('main')
    .getByText(/^SH-\d\d-\d{5,}$/)
    .textContent();
  return { ref, id: page.url().split('/').at(-2) };
}

/** From Home to the confirmation, which offers "Open shipment". Gives the new `ref` and `id`. */
export async function bookRoadLoad(page, { carrier, weight, ...stops } = {}) {
  await button(page, 'New booking').first().click();
  await page.getByRole('dialog').getByRole('button', { name: /^Road/ }).click();
  await fillParties(page, carrier);
  await fillStops(page, stops);
  await fillCargo(page, weight);
  await continueTo(page, 'Review');
  return sendBooking(page);
}

/** From the amendment's review back to it. */
async function editDeliveryWindow(
  page,
  { from = clockAt(4, '13:00'), until = clockAt(4, '15:00') } = {},
) {
  await page
    .getByRole('button', { name: /^Delivery/i })
    .last()
    .click();
  await field(page, 'From').fill(from);
  await field(page, 'Until').fill(until);
  await continueTo(page, 'Review');
}

/** From a shipment's page back to it. The new window is 13:00–15:00 unless given. */
export async function amendDeliveryWindow(page, window = {}) {
  await button(page, 'Amend').click();
  await expect(page.getByRole('heading', { name: 'Review', level: 1 })).toBeVisible();
  await editDeliveryWindow(page, window);
  await button(page, 'Save changes').click();
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
}
