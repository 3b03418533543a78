import { aBooking, aDelivery, aPickup, FRANKFURT, LODZ, ROTTERDAM } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { suggestPosition } from './suggest-position';

const server = await testServer();

async function anAddressBook() {
  const { id, booker, driver } = await server.company('Maasdal Foods', 'shipper');
  const book = (...stops) => ok(booker.post('/shipments', aBooking(id, { stops })));
  const places = async (q = '') =>
    (await ok(booker.get(`/places?q=${encodeURIComponent(q)}`))).items;
  return { id, booker, driver, book, places };
}

test('booked and amended stops become places, once each however they are spelt', async () => {
  const { booker, book, places } = await anAddressBook();
  await book(aPickup(), aDelivery(), aDelivery(ROTTERDAM));
  const second = await book(aPickup({ address: ROTTERDAM.address.toUpperCase() }), aDelivery());
  const stops = [...second.stops, aDelivery({ ...LODZ, siteName: null })];

  const stale = await booker.put(`/shipments/${second.id}`, { ...second, stops, version: 9 });
  expect([stale.status, (await places()).length]).toEqual([409, 2]);

  await ok(booker.put(`/shipments/${second.id}`, { ...second, stops }));
  expect((await places()).map(({ town }) => town).sort()).toEqual([
    'Frankfurt',
    'Rotterdam',
    'Łódź',
  ]);
});

test('a search ignores case, accents and word order, and has no wildcards', async () => {
  const { booker, places } = await anAddressBook();
  for (const site of [LODZ, FRANKFURT]) await ok(booker.post('/places', site));

  expect(await places('lodz ZOLK')).toMatchObject([LODZ]);
  expect(await places('hafenstrasse')).toMatchObject([FRANKFURT]);
  for (const wildcard of ['%', '_', '\\']) expect(await places(wildcard)).toEqual([]);
});

test('a place follows its latest exact booking until someone edits it', async () => {
  const { booker, book, places } = await anAddressBook();
  await book(aPickup(), aDelivery());
  await book(aPickup(), aDelivery({ lat: 50.2 }));
  await book(aPickup(), aDelivery({ lat: 50.3, approximate: true }));
  const [place] = await places('frankfurt');
  expect(place.lat).toBe(50.2);

  const edited = await ok(booker.put(`/places/${place.id}`, { ...place, contactName: 'Gate 4' }));
  await book(aPickup(), aDelivery());
  expect(await places('gate 4')).toEqual([edited]);
});

test('amending the notes of an older shipment does not revert a place', async () => {
  const { booker, book, places } = await anAddressBook();
  const older = await book(aPickup(), aDelivery());
  await book(aPickup(), aDelivery({ lat: 50.2 }));

  await ok(booker.put(`/shipments/${older.id}`, { ...older, notes: 'Ring first' }));

  expect(await places('frankfurt')).toMatchObject([{ lat: 50.2 }]);
});

test('amending the notes does not restore a deleted place', async () => {
  const { booker, book, places } = await anAddressBook();
  const shipment = await book(aPickup(), aDelivery());
  const [place] = await places('frankfurt');
  await ok(booker.delete(`/places/${place.id}`));

  await ok(booker.put(`/shipments/${shipment.id}`, { ...shipment, notes: 'Ring first' }));

  expect(await places('frankfurt')).toEqual([]);
});

test('simultaneous bookings over the same new places, in either direction, all succeed', async () => {
  const { book, places } = await anAddressBook();
  const drops = range(20).map((number) => aDelivery({ address: `Kai ${number}` }));
  await Promise.all(
    range(12).map((turn) => book(aPickup(), ...(turn % 2 ? drops : drops.toReversed()))),
  );
  expect(await places()).toHaveLength(21);
});

test('a duplicate or a position of 0, 0 is refused at its field', async () => {
  const { booker } = await anAddressBook();
  await ok(booker.post('/places', LODZ));
  const other = await ok(booker.post('/places', FRANKFURT));
  const duplicate = { address: 'A place with this name and address is already saved' };

  expect((await booker.post('/places', LODZ)).body.fields).toEqual(duplicate);
  expect((await booker.put(`/places/${other.id}`, LODZ)).body.fields).toEqual(duplicate);
  expect(
    (await booker.post('/places', { ...ROTTERDAM, lat: 0, lng: 0 })).body.fields,
  ).toHaveProperty('lat');
});

test("only a company's own office reads, edits and deletes its places", async () => {
  const [own, other] = [await anAddressBook(), await anAddressBook()];
  const path = `/places/${(await ok(own.booker.post('/places', LODZ))).id}`;

  expect(await other.places()).toEqual([]);
  expect((await other.booker.put(path, FRANKFURT)).status).toBe(404);
  expect((await other.booker.delete(path)).status).toBe(404);
  expect((await own.driver.get('/places')).status).toBe(403);
  expect((await own.booker.delete(path)).status).toBe(204);
  expect(await own.places()).toEqual([]);
});

test('where a driver arrived is offered for a pin, until it is dismissed or taken', async () => {
  const { id, booker, book, places } = await anAddressBook();
  const { stops } = await book(aPickup(), aDelivery({ approximate: true }));
  const gate = { lat: 50.10912, lng: 8.66021 };
  const offered = async (q) => (await places(q))[0].suggestedPosition;

  for (const stop of stops) await suggestPosition(server, id, stop, gate);
  expect([await offered('rotterdam'), await offered('frankfurt')]).toEqual([null, gate]);

  const [place] = await places('frankfurt');
  await ok(booker.delete(`/places/${place.id}/suggested-position`));
  expect(await offered('frankfurt')).toBeNull();

  await suggestPosition(server, id, stops[1], gate);
  await ok(booker.put(`/places/${place.id}`, { ...place, ...gate, approximate: false }));
  expect(await places('frankfurt')).toMatchObject([{ ...gate, suggestedPosition: null }]);
});
