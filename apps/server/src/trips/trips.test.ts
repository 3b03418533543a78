import { DAY_MS } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();
const statuses = ['assigned', 'in_transit', 'delivered', 'cancelled'];
for (const status of ['requested', ...statuses]) await shipment(status);

const tripsOf = async (who) => (await ok(who.get('/trips'))).items;

test('a driver gets their own trips, whole', async () => {
  const trips = await tripsOf(carrier.driver);

  expect(trips.map(({ status }) => status)).toEqual(statuses);
  expect(trips[1]).toEqual(await ok(carrier.driver.get(`/shipments/${trips[1].id}`)));
});

test('an ended trip leaves the list after a week, and an open one never', async () => {
  server.skipAhead(8 * DAY_MS);
  expect((await tripsOf(carrier.driver)).map(({ status }) => status)).toEqual([
    'assigned',
    'in_transit',
  ]);
});

test('nobody else has them as trips', async () => {
  for (const who of [carrier.dispatcher, await carrier.hire('driver', 'Marek Lis'), shipper.driver])
    expect(await tripsOf(who)).toEqual([]);
});
