import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();

const finish = (who, { id, shipmentId }, proof?) =>
  who.post(`/shipments/${shipmentId}/stops/${id}/events`, { type: 'done', proof });

test.each([
  ['partial', 'Partly delivered'],
  ['refused', 'Goods refused'],
])('a %s delivery shows in the booker’s list and notification', async (outcome, title) => {
  const { id, stops } = await shipment('in_transit');
  await ok(finish(carrier.driver, stops[0]));
  await ok(finish(carrier.driver, stops[1], { outcome }));

  const { items } = await ok(shipper.booker.get('/shipments?status=delivered'));
  expect(items.find((item) => item.id === id).digest.exception).toBe(outcome);
  const [notification] = (await ok(shipper.booker.get('/notifications'))).items;
  expect(notification).toMatchObject({ shipmentId: id, title, setback: true });
});

test('a late signature joins what the office recorded, and is never replaced', async () => {
  const [pickup] = (await shipment('in_transit')).stops;
  await ok(finish(carrier.dispatcher, pickup, { outcome: 'partial', remarks: 'Two short' }));
  const signed = { signerName: 'J. Visser', signature: 'M1 2L30 40' };
  const { stops } = await ok(finish(carrier.driver, pickup, { ...signed, remarks: 'Wet wrap' }));

  expect(stops[0]).toMatchObject({
    outcome: 'partial',
    proof: { ...signed, remarks: 'Two short\nWet wrap' },
  });
  expect((await finish(carrier.driver, pickup, { signature: 'M5 5L9 9' })).status).toBe(409);
});

test('a late exception without a signature is merged with the dispatcher’s remarks', async () => {
  const [pickup] = (await shipment('in_transit')).stops;
  await ok(finish(carrier.dispatcher, pickup, { remarks: 'Reported by phone' }));
  const { stops } = await ok(
    finish(carrier.driver, pickup, { outcome: 'partial', remarks: 'Two short' }),
  );

  expect(stops[0]).toMatchObject({
    outcome: 'partial',
    proof: { remarks: 'Reported by phone\nTwo short' },
  });
});

test('a late signature keeps the recorded signer name', async () => {
  const [pickup] = (await shipment('in_transit')).stops;
  await ok(finish(carrier.driver, pickup, { signerName: 'J. Visser' }));
  const { stops } = await ok(finish(carrier.driver, pickup, { signature: 'M1 2L30 40' }));

  expect(stops[0].proof.signerName).toBe('J. Visser');
});

test('late proof does not downgrade a refusal', async () => {
  const [pickup] = (await shipment('in_transit')).stops;
  await ok(finish(carrier.dispatcher, pickup, { outcome: 'refused' }));
  const { stops } = await ok(
    finish(carrier.driver, pickup, { outcome: 'partial', signature: 'M1 2L30 40' }),
  );

  expect(stops[0].outcome).toBe('refused');
});

test('the timeline records who added late proof', async () => {
  const { stops } = await shipment('delivered');
  const { timeline } = await ok(finish(carrier.dispatcher, stops[1], { remarks: 'Seal intact' }));

  expect(timeline.at(-1)).toMatchObject({
    type: 'proof_added',
    stopId: stops[1].id,
    userId: carrier.dispatcher.id,
    driverId: carrier.driver.id,
  });
});

test.each([
  [{ outcome: 'refused' }, ['Goods refused', 'Delivered']],
  [{ signature: 'M1 2L30 40' }, ['Delivered', 'In transit']],
])(
  'after delivery, proof %j leaves the booker with the notifications %j',
  async (proof, expectedTitles) => {
    const { stops } = await shipment('delivered');
    await ok(finish(carrier.driver, stops[1], proof));
    const { items } = await ok(shipper.booker.get('/notifications?limit=2'));

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  },
);
