import { MAX_CARGO_LINES, MAX_NOTE_LENGTH, MAX_STOPS, MAX_TEXT_LENGTH } from '@wayload/core';
import { aContainer, aDelivery, aPickup, dayAt, LODZ } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range } from 'es-toolkit';
import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();

async function noteOf({ id }, reader = shipper.booker) {
  const pdf = await ok(reader.get(`/shipments/${id}/consignment-note`));
  const pages = (await extractText(new Uint8Array(pdf))).text.map((page) =>
    page.replace(/\s+/g, ' '),
  );
  return { pages, text: pages.join(' ') };
}

const finish = (trip, index, proof) =>
  ok(
    carrier.driver.post(`/shipments/${trip.id}/stops/${trip.stops[index].id}/events`, {
      type: 'done',
      proof,
    }),
  );

test("a plain load fills one page, with the companies' addresses and each stop's own time", async () => {
  await ok(shipper.admin.put('/workspace', { name: shipper.name, address: 'Kade 1, Venlo' }));
  await ok(
    carrier.admin.put('/workspace', { name: carrier.name, address: 'ul. Święty Marcin 8, Poznań' }),
  );
  const load = await shipment('assigned', {
    stops: [
      aPickup({
        address: 'Rua do Ouro 2',
        town: 'Lisboa',
        lat: 38.72,
        lng: -9.14,
        windowFrom: '2040-01-09T08:00:00Z',
        windowTo: '2040-01-09T10:00:00Z',
      }),
      aDelivery({ ...LODZ, windowFrom: '2040-01-13T08:00:00Z', windowTo: '2040-01-13T10:00:00Z' }),
    ],
  });
  const { pages, text } = await noteOf(load);

  expect(pages).toHaveLength(1);
  expect(text).toContain('Maasdal Foods Kade 1, Venlo');
  expect(text).toContain(
    'Warta Trans ul. Święty Marcin 8, Poznań Vehicle: PO 4471K Driver: Piotr Kowalski',
  );
  expect(text).toContain('Lisboa Window Mon 9 Jan 2040, 08:00–10:00');
  expect(text).toContain('ul. Żółkiewskiego 3, Łódź Window Fri 13 Jan 2040, 09:00–11:00');
  expect(text).toContain('24 24 pallets Cheese 18,400');
  expect(text).toContain('notwithstanding any clause to the contrary');
});

test("the note is in the reader's language, and only for those who see the shipment", async () => {
  const load = await shipment('accepted', { container: aContainer() });
  await ok(carrier.booker.patch('/me', { language: 'pl' }));
  const { text } = await noteOf(load, carrier.booker);

  expect(text).toContain('Zastrzeżenia i uwagi przewoźnika');
  expect(text).toContain('NL448812');
  expect(text).not.toContain(load.container.releaseRef);
  for (const stranger of [outsider.admin, carrier.driver]) {
    expect((await stranger.get(`/shipments/${load.id}/consignment-note`)).status).toBe(404);
  }
});

test('a failed trip shows its proof and its reason, and never reads as delivered', async () => {
  const trip = await shipment('in_transit');
  const proof = {
    outcome: 'partial',
    signerName: 'Jürgen Weiß',
    signature: 'M10 10L590 230',
    remarks: 'Two pallets short',
  };
  const { version } = await finish(trip, 0, proof);
  await ok(
    carrier.dispatcher.post(`/shipments/${trip.id}/abandon`, { version, reason: 'Gearbox broke' }),
  );
  const { text } = await noteOf(trip);

  expect(text).toContain('1. Pickup, Rotterdam: Incomplete. Two pallets short');
  expect(text).toContain('Jürgen Weiß Loaded');
  expect(text).toContain('Not carried out: Gearbox broke');
  expect(text).not.toMatch(/Delivered|Unloaded/);
});

test('a finished stop shows its waiting time', async () => {
  const trip = await shipment('in_transit', {
    stops: [aPickup({ windowFrom: dayAt(-1, '08:00'), windowTo: dayAt(-1, '10:00') }), aDelivery()],
  });
  const eventsPath = `/shipments/${trip.id}/stops/${trip.stops[0].id}/events`;
  await ok(carrier.driver.post(eventsPath, { type: 'arrived', at: dayAt(-1, '07:30') }));
  await ok(carrier.driver.post(eventsPath, { type: 'done', at: dayAt(-1, '08:45') }));

  expect((await noteOf(trip)).text).toContain('Waited 45 min');
});

describe('the trailer plate', () => {
  function assignVehicle({ id, version }, vehicle) {
    const crew = {
      driverId: carrier.driver.id,
      vehicleId: vehicle.id,
      vehiclePlate: vehicle.plate,
    };
    return ok(carrier.admin.post(`/shipments/${id}/assign`, { version, ...crew }));
  }

  async function assignThenSwapTrailer(plate) {
    const vehicle = await ok(carrier.admin.post('/vehicles', { plate, trailerPlate: 'PO 11T' }));
    const trip = await assignVehicle(await shipment('accepted'), vehicle);
    await ok(carrier.admin.put(`/vehicles/${vehicle.id}`, { plate, trailerPlate: 'PO 22T' }));
    return { trip, vehicle };
  }

  test('stays as assigned when the fleet vehicle is edited', async () => {
    const { trip } = await assignThenSwapTrailer('PO 1A');

    expect((await noteOf(trip)).text).toContain('Vehicle: PO 1A Trailer: PO 11T');
  });

  test('changes when the same vehicle is assigned again', async () => {
    const { trip, vehicle } = await assignThenSwapTrailer('PO 2A');
    await assignVehicle(trip, vehicle);

    expect((await noteOf(trip)).text).toContain('Vehicle: PO 2A Trailer: PO 22T');
  });

  test('is omitted once an amendment has released the vehicle', async () => {
    const { trip } = await assignThenSwapTrailer('PO 3A');
    const cargo = [{ description: 'Butter', pieces: 10, weightKg: 9000 }];
    await ok(shipper.booker.put(`/shipments/${trip.id}`, { ...trip, cargo }));

    expect((await noteOf(trip)).text).not.toContain('Trailer');
  });
});

test('the German column headings break no word', async () => {
  await ok(shipper.dispatcher.patch('/me', { language: 'de' }));
  const { text } = await noteOf(await shipment(), shipper.dispatcher);

  expect(text).toContain('Bruttogewicht in kg');
});

test('nothing is cut from the largest booking', async () => {
  const endings = [];
  function longText(length = MAX_TEXT_LENGTH) {
    endings.push(`END${endings.length}.`);
    return ` ${endings.at(-1)}`.padStart(length, 'Żółty\nser dojrzewający ');
  }
  const party = () => ({ name: longText(), address: longText(), contact: longText() });
  const site = () => ({ siteName: longText(), address: longText(), town: longText() });
  const trip = await shipment('in_transit', {
    shipper: party(),
    consignee: party(),
    customerRef: longText(),
    stops: [aPickup(site()), ...range(MAX_STOPS - 1).map(() => aDelivery(site()))],
    cargo: range(MAX_CARGO_LINES).map(() => ({
      description: longText(),
      pieces: 1_000_000,
      pallets: 1000,
      weightKg: 439.125,
    })),
    notes: longText(MAX_NOTE_LENGTH),
  });
  await finish(trip, 0, { signerName: longText(), remarks: longText(MAX_NOTE_LENGTH) });
  const { pages, text } = await noteOf(trip);

  expect(endings.filter((ending) => !text.includes(ending))).toEqual([]);
  expect(pages.filter((page) => !page.includes(trip.ref))).toEqual([]);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});
