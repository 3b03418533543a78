import { randomUUID as newId } from 'node:crypto';
import { aBooking, aContainer, aDelivery, aPickup, LODZ } from '@wayload/test/freight';
import { set } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';
import {
  adjustWindowEnd,
  blankBooking,
  blankCargoLine,
  blankStop,
  bookingSchema,
  mergeEdits,
  movedToDay,
  repeatOf,
  toTypedBooking,
} from '.';
import { amend, book, findBookingWarnings, readBooking } from '../booking';

const now = '2027-01-07T12:00:00.000Z';
const viewer = { id: newId(), role: 'booker', workspaceId: newId() };
const act = { viewer, now, newId };
const en = { language: 'en' };
const stops = [
  aPickup({ windowFrom: '2027-01-11T07:00:00Z', windowTo: '2027-01-11T09:00:00Z', gateRef: 'G7' }),
  aDelivery({ ...LODZ, windowFrom: '2027-01-13T07:00:00Z', windowTo: '2027-01-13T11:00:00Z' }),
];

const shipmentWith = (terms = {}) =>
  book(bookingSchema.parse(aBooking(viewer.workspaceId, { stops, ...terms })), {}, act);

function typed(edits = {}, shipment = shipmentWith()) {
  const booking = toTypedBooking(shipment, 'en');
  for (const [path, text] of Object.entries(edits)) set(booking, path, text);
  return booking;
}

const changesOf = (shipment, booking, notation = en) =>
  amend(
    shipment,
    { ...readBooking(booking, notation).value, version: shipment.version },
    act,
  ).amendments.map(({ changes }) => changes);

describe('reading a typed booking', () => {
  test('a blank form names every missing field at once, in order', () => {
    const stop = (index) =>
      ['address', 'position', 'windowFrom', 'windowTo'].map((field) => `stops.${index}.${field}`);
    expect(Object.keys(readBooking(blankBooking('road'), en).flaws)).toEqual([
      ...['carrierWorkspaceId', 'shipper.name', 'consignee.name'],
      ...stop(0),
      ...stop(1),
      ...['cargo.0.description', 'cargo.0.pieces', 'cargo.0.weightKg'],
    ]);
  });

  test.each([
    ['cargo.0.weightKg', '0', 'fields.moreThan'],
    ['cargo.0.weightKg', '24.000', 'format.number.ambiguous'],
    ['cargo.0.weightKg', '24 t', 'format.number.wrongUnit.kg'],
    ['cargo.0.pieces', '1.5', 'fields.wholeNumber'],
    ['cargo.0.pallets', 'some', 'format.number.unreadable'],
    ['stops.1.position', '0, 0', 'format.position.zero'],
    ['stops.1.windowTo', '2027-01-13T07:00', 'fields.windowOrder'],
    ['stops.1.windowTo', '2027-03-28T02:30', 'format.time.skipped'],
  ])('%s typed as "%s" gets its own message', (path, text, key) => {
    expect(readBooking(typed({ [path]: text }), en)).toEqual({
      flaws: { [path]: expect.objectContaining({ key }) },
    });
  });

  test('24.000 is 24 tonnes in German', () => {
    const { value } = readBooking(typed({ 'cargo.0.weightKg': '24.000' }), { language: 'de' });
    expect(value.cargo[0].weightKg).toBe(24_000);
  });

  test.each([
    ['MSCU1234530', 'MSCU1234530'],
    ['csqu 305438-3', 'CSQU3054383'],
  ])('the container number %s is accepted', (text, number) => {
    const booking = typed(
      { 'container.containerNo': text },
      shipmentWith({ container: aContainer() }),
    );
    expect(readBooking(booking, en).value.container.containerNo).toBe(number);
  });

  test('01:30 to 03:30 lasts three hours as the clocks go back, and saves unchanged', () => {
    const { value } = readBooking(
      typed({ 'stops.1.windowFrom': '2027-10-31T01:30', 'stops.1.windowTo': '2027-10-31T03:30' }),
      en,
    );
    expect(value.stops[1]).toMatchObject({
      windowFrom: '2027-10-30T23:30:00.000Z',
      windowTo: '2027-10-31T02:30:00.000Z',
    });

    const shipment = book(value, {}, act);
    expect(changesOf(shipment, typed({}, shipment))).toEqual([]);
  });

  test.each(['en', 'de', 'pl'])('amending the notes in %s changes nothing else', (language) => {
    const shipment = shipmentWith({
      // In the second of the two hours that Warsaw's clocks show as 02:00.
      stops: [
        stops[0],
        { ...stops[1], lat: 52.4064, lng: 16.92520013, windowTo: '2027-10-31T01:30:15Z' },
      ],
      cargo: [{ description: 'Saffron', pieces: 1200, weightKg: 24.125 }],
      container: aContainer(),
    });
    const booking = { ...toTypedBooking(shipment, language), notes: 'Ring first' };
    expect(changesOf(shipment, booking, { language })).toEqual([
      { notes: { from: '', to: 'Ring first' } },
    ]);
  });
});

test.each([
  [{}, {}],
  [{ 'stops.1.address': 'Kai 7, Radom' }, { 'stops.1.address': 'booking.warning.stalePosition' }],
  [{ 'stops.1.address': 'Kai 7, Radom', 'stops.1.position': '51.4, 21.15' }, {}],
  [{ 'stops.1.address': 'UL. ZOLKIEWSKIEGO 3, LODZ' }, {}],
  [{ 'container.grossKg': '31000' }, { 'container.grossKg': 'booking.warning.aboveRating' }],
  [
    { 'stops.0.windowFrom': '2027-01-06T08:00', 'stops.0.windowTo': '2027-01-06T10:00' },
    { 'stops.0.windowTo': 'booking.warning.past' },
  ],
  [
    { 'stops.1.windowFrom': '2027-01-12T08:00', 'stops.1.windowTo': '2027-01-12T09:00' },
    { 'stops.1.windowTo': 'booking.warning.unreachable' },
  ],
  [
    { 'stops.1.position': '19.456, 51.7592', 'stops.1.windowTo': '2027-03-01T08:00' },
    { 'stops.1.position': 'places.swapped' },
  ],
])('%o warns of %o and does not block', (edits, expected) => {
  const booking = typed(edits, shipmentWith({ container: aContainer() }));
  const warnings = Object.entries(findBookingWarnings(booking, en, now));

  expect(warnings.map(([path, { key }]) => [path, key])).toEqual(Object.entries(expected));
  expect(readBooking(booking, en)).toHaveProperty('value');
});

test.each([
  ['a blank end defaults to two hours', '', '11T23:00', '', '12T01:00'],
  ['a blank start keeps the end', '11T08:00', '', '11T11:00', '11T11:00'],
  ['a first start keeps the end', '', '11T12:00', '11T11:00', '11T11:00'],
  ['an earlier time keeps the end', '11T08:00', '11T06:00', '11T11:00', '11T11:00'],
  ['an end that was edited first stays', '11T08:00', '12T09:00', '12T11:00', '12T11:00'],
  ['a start past the end keeps the duration', '11T08:00', '12T13:00', '11T11:00', '12T16:00'],
  ['an earlier date keeps the duration', '11T08:00', '10T08:00', '11T11:00', '10T11:00'],
])('adjustWindowEnd: %s', (_, ...times) => {
  const [previousStart, windowFrom, windowTo, expected] = times.map(
    (time) => time && `2027-01-${time}`,
  );
  expect(adjustWindowEnd({ windowFrom, windowTo }, previousStart)).toBe(expected);
});

describe('booking again', () => {
  const original = shipmentWith({ customerRef: 'PO 1', container: aContainer() });

  test("starts tomorrow once the pickup has passed, without the old trip's references", () => {
    expect(
      repeatOf({ ...original, status: 'delivered' }, 'en', '2027-02-01T12:00:00.000Z'),
    ).toMatchObject({
      customerRef: '',
      container: { containerType: '40HC', containerNo: '', sealNo: '', releaseRef: '' },
      stops: [{ windowFrom: '2027-02-02T08:00', gateRef: '' }, { windowTo: '2027-02-04T12:00' }],
    });
  });

  test('offers a rejected load as it was, to a carrier yet to be chosen', () => {
    expect(repeatOf({ ...original, status: 'rejected' }, 'en', now)).toMatchObject({
      carrierWorkspaceId: '',
      customerRef: 'PO 1',
      stops: [{ windowFrom: '2027-01-11T08:00', gateRef: 'G7' }, {}],
    });
  });

  test('keeps the times of day over a clock change', () => {
    expect(movedToDay(typed().stops, '2027-03-27').map(({ windowFrom }) => windowFrom)).toEqual([
      '2027-03-27T08:00',
      '2027-03-29T08:00',
    ]);
  });
});

describe("merging with someone else's save", () => {
  const line = (description, weightKg = 100) => ({
    description,
    pieces: 1,
    weightKg,
    pallets: null,
  });
  const shipment = shipmentWith({ cargo: [line('Cheese'), line('Butter')] });
  const [pickup, delivery] = shipment.stops;
  const merged = (edits, saved) =>
    mergeEdits({
      base: typed({}, shipment),
      mine: typed(edits, shipment),
      theirs: typed({}, { ...shipment, ...saved }),
    });

  test('their fields win, and mine stay where they changed nothing', () => {
    expect(
      merged(
        { notes: 'Mine', 'shipper.contact': 'Bram' },
        { notes: 'Theirs', shipper: { name: 'Maasdal BV' } },
      ),
    ).toMatchObject({
      notes: 'Theirs',
      shipper: { name: 'Maasdal BV', contact: 'Bram' },
    });
  });

  test('my edit follows its stop, and the stops that both added stay', () => {
    const { stops: route } = merged(
      { 'stops.1.gateRef': 'Dock 2', 'stops.2': { ...blankStop('delivery'), town: 'Radom' } },
      { stops: [pickup, { ...pickup, id: newId(), town: 'Venlo' }, delivery] },
    );
    expect(route.map(({ town }) => town)).toEqual(['Rotterdam', 'Venlo', 'Łódź', 'Radom']);
    expect(route[2].gateRef).toBe('Dock 2');
  });

  test.each([
    ['removed another', [line('Butter')], ['Butter 250', ' ']],
    ['renamed it', [line('Cheese'), line('Ghee')], ['Cheese 100', 'Ghee 250', ' ']],
  ])('my weight stays on its cargo line when they %s', (_, cargo, expected) => {
    const lines = merged(
      { 'cargo.1.weightKg': '250', 'cargo.2': blankCargoLine() },
      { cargo },
    ).cargo;
    expect(lines.map(({ description, weightKg }) => `${description} ${weightKg}`)).toEqual(
      expected,
    );
  });
});
