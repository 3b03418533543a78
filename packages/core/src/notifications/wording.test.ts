import { expect, test } from 'vitest';
import { LANGUAGES } from '../i18n/translations';
import { buildNotification } from './wording';

const booker = { id: 'bram', role: 'booker', workspaceId: 'maasdal', language: 'en' };
const driver = { id: 'piotr', role: 'driver', workspaceId: 'warta', language: 'en' };

const factsOf = ({ exception = null, ...notice }) => ({
  shipmentId: '42',
  ref: 'SH-27-00042',
  ownerWorkspaceId: 'maasdal',
  ownerName: 'Maasdal Foods',
  carrierWorkspaceId: 'warta',
  carrierName: 'Warta Trans',
  driverId: 'piotr',
  driverName: 'Piotr Kowalski',
  notice,
  digest: {
    origin: {
      town: 'Lisbon',
      windowFrom: '2027-07-05T07:00:00Z',
      windowTo: '2027-07-05T09:00:00Z',
      timeZone: 'Europe/Lisbon',
    },
    destination: { town: 'Poznań', timeZone: 'Europe/Warsaw' },
    exception,
  },
});

const change = (event, values = {}) => ({
  type: 'status_change',
  event,
  driverId: 'piotr',
  previousDriverId: 'piotr',
  vehiclePlate: 'PO 4471K',
  ...values,
});

test.each([
  [
    'New request',
    'From Maasdal Foods. Pickup Mon 5 Jul 2027, 08:00–10:00 local time.',
    change('booked'),
  ],
  [
    'Cancelled',
    'The pickup on Mon 5 Jul 2027, 08:00–10:00 local time is off.',
    change('cancelled'),
  ],
  [
    'Amended',
    'changed: time window, cargo.',
    change('amended', { amendedTerms: ['window', 'cargo'] }),
  ],
  ['Vehicle changed', 'now PO 4471K', change('assigned')],
  ['Needs a handover', 'under way', change('released', { status: 'in_transit', driverId: null })],
  ['Partly delivered', 'not all the goods', change('delivered', { exception: 'partial' })],
  ['Goods refused', 'refused at a stop', change('delivered', { exception: 'refused' })],
  ['Not carried out', 'Warta Trans ended the trip', change('abandoned')],
  [
    'Issue reported',
    'Vehicle breakdown',
    { type: 'issue', category: 'vehicle_breakdown', status: 'open' },
  ],
  [
    'ETA 1 h 20 min later',
    'Thu 8 Jul 2027, 15:40 local time',
    { type: 'eta_slip', eta: '2027-07-08T13:40:00Z', slipMinutes: 80 },
  ],
  ['New message', 'Lisbon → Poznań', { type: 'message' }],
])('%s', (headline, words, notice) => {
  expect(buildNotification(booker, factsOf(notice))).toMatchObject({
    title: headline,
    body: expect.stringContaining(words),
  });
  for (const language of LANGUAGES) {
    const { title, body } = buildNotification({ ...booker, language }, factsOf(notice));
    expect(title + body).not.toMatch(/{{|notifications\./);
  }
});

test("an issue leads the office to the shipment's issues, and the driver to the trip", () => {
  const facts = factsOf({ type: 'issue', category: 'damage', status: 'resolved' });
  expect(buildNotification(booker, facts).link).toBe('/shipments/42?tab=issues');
  expect(buildNotification(driver, facts).link).toBe('/trips/42');
});
