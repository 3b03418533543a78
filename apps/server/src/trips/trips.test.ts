import { DAY_MS } from '@wayload/core';
import { aDelivery, aPickup, FRANKFURT } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();
const statuses = ['assigned', 'cancelled', 'delivered', 'in_transit'];
for (const status of ['requested', ...statuses]) await shipment(status);

const tripsOf = async (who) => (await ok(who.get('/trips'))).items;

test('a driver gets their own trips, whole', async () => {
  const trips = await tripsOf(carrier.driver);

  expect(trips.map(({ status }) => status).sort()).toEqual(statuses);
  expect(trips[1]).toEqual(await ok(carrier.driver.get(`/shipments/${trips[1].id}`)));
});

test('an ended trip leaves the list after a week, and an open one never', async () => {
  server.skipAhead(8 * DAY_MS);
  expect((await tripsOf(carrier.driver)).map(({ status }) => status).sort()).toEqual([
    'assigned',
    'in_transit',
  ]);
});

test('nobody else has them as trips', async () => {
  for (const who of [carrier.dispatcher, await carrier.hire('driver', 'Marek Lis'), shipper.driver])
    expect(await tripsOf(who)).toEqual([]);
});

test('ended trips give way when their signatures would keep a phone from storing the list', async () => {
  const {
    carrier: { driver },
    shipment,
  } = await server.partners();
  const next = await shipment('assigned');
  const round = await shipment('in_transit', {
    stops: [aPickup(), ...Array(15).fill(aDelivery())],
  });
  const proof = { signature: `M1 1${'L100 100'.repeat(2400)}` };
  for (const { id } of round.stops)
    await ok(driver.post(`/shipments/${round.id}/stops/${id}/events`, { type: 'done', proof }));

  expect(await tripsOf(driver)).toMatchObject([{ id: next.id }]);
});

const GATE = { lat: 51.88012, lng: 4.45021 };
const DISTANT_POSITION = { lat: FRANKFURT.lat, lng: FRANKFURT.lng };

test.each([
  ['by the driver near a pin', 'driver', true, GATE, GATE],
  ['by the driver far from a pin', 'driver', true, DISTANT_POSITION, null],
  ['by the driver at an exact position', 'driver', false, GATE, null],
  ['by the dispatcher', 'dispatcher', true, GATE, null],
])(
  'the suggested position after an arrival %s',
  async (_, role, approximate, position, expected) => {
    const { shipper, carrier, shipment } = await server.partners();
    const { id, stops } = await shipment('in_transit', {
      stops: [aPickup({ approximate }), aDelivery()],
    });
    await ok(
      carrier[role].post(`/shipments/${id}/stops/${stops[0].id}/events`, {
        type: 'arrived',
        position,
      }),
    );

    const { items } = await ok(shipper.booker.get('/places?q=rotterdam'));
    expect(items).toMatchObject([{ suggestedPosition: expected }]);
  },
);
