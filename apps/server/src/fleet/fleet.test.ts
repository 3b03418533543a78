import { aDelivery, aPickup, dayAt } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { beforeEach, expect, test } from 'vitest';

const server = await testServer();
let shipper, carrier, outsider, shipment;
beforeEach(async () => void ({ shipper, carrier, outsider, shipment } = await server.partners()));

const addVehicle = (plate, company = carrier) =>
  ok(company.dispatcher.post('/vehicles', { plate }));
const fleet = async (company = carrier) => (await ok(company.dispatcher.get('/vehicles'))).items;
const adviceFor = ({ id }) => ok(carrier.dispatcher.get(`/shipments/${id}/crew-advice`));
const assign = ({ id, version }, vehicle) =>
  carrier.dispatcher.post(`/shipments/${id}/assign`, {
    version,
    driverId: carrier.driver.id,
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
  });
const onDays = (first, last) => ({
  stops: [
    aPickup({ windowFrom: dayAt(first, '07:00'), windowTo: dayAt(first, '09:00') }),
    aDelivery({ windowFrom: dayAt(last, '05:00'), windowTo: dayAt(last, '07:00') }),
  ],
});

test('a fleet has no two plates alike, however they are spaced', async () => {
  const added = await ok(
    carrier.admin.post('/vehicles', { plate: ' po  4471k', trailerPlate: 'po 88t' }),
  );
  expect(added).toMatchObject({
    plate: 'PO 4471K',
    trailerPlate: 'PO 88T',
    tracker: null,
    duty: null,
  });

  const other = await addVehicle('PO 9020C');
  const duplicate = { plate: 'Your fleet already has a vehicle with this plate' };
  for (const plate of ['PO4471K', 'po-4471-k', 'PO – 4471.K']) {
    expect((await carrier.admin.post('/vehicles', { plate })).body.fields).toEqual(duplicate);
    expect((await carrier.admin.put(`/vehicles/${other.id}`, { plate })).body.fields).toEqual(
      duplicate,
    );
  }
  expect((await carrier.admin.post('/vehicles', { plate: '' })).body.fields).toEqual({
    plate: 'Required',
  });
  expect((await carrier.admin.post('/vehicles', { plate: '- -' })).status).toBe(422);
  expect((await addVehicle('PO 4471K', outsider)).plate).toBe('PO 4471K');
});

test("a fleet is for its own company's dispatchers only", async () => {
  const vehicle = await addVehicle('K-RS 410', outsider);
  const path = `/vehicles/${vehicle.id}`;
  const { admin, booker, driver } = carrier;

  expect(await fleet()).toEqual([]);
  for (const attempt of [
    admin.put(path, { plate: 'X 1' }),
    admin.delete(path),
    admin.post(`${path}/tracker`),
    admin.delete(`${path}/tracker`),
  ]) {
    expect((await attempt).status).toBe(404);
  }
  for (const colleague of [booker, driver])
    expect((await colleague.get('/vehicles')).status).toBe(403);
  expect((await assign(await shipment('accepted'), vehicle)).body.fields).toEqual({
    vehicleId: "Choose one of your company's vehicles",
  });
  expect(await fleet(outsider)).toEqual([vehicle]);
});

test("a vehicle cannot be assigned under another's plate", async () => {
  const vehicle = await addVehicle('PO 9020C');
  const { body } = await assign(await shipment('accepted'), { ...vehicle, plate: 'PO 1187M' });
  expect(body.fields).toEqual({ vehiclePlate: "This vehicle's plate is PO 9020C" });
});

test('a removed vehicle stays in its trips, is offered no more, and frees its plate', async () => {
  const vehicle = await addVehicle('PO 9020C');
  const trip = await ok(assign(await shipment('accepted'), vehicle));
  await ok(carrier.dispatcher.delete(`/vehicles/${vehicle.id}`));
  const next = await shipment('accepted');

  expect(await fleet()).toEqual([]);
  expect((await ok(shipper.booker.get(`/shipments/${trip.id}`))).vehiclePlate).toBe('PO 9020C');
  expect((await adviceFor(next)).lastVehicles).toEqual([]);
  expect((await assign(next, vehicle)).status).toBe(422);
  expect((await addVehicle('PO 9020C')).id).not.toBe(vehicle.id);
});

test('a vehicle shows its next trip, and before that a running one, even by a typed plate', async () => {
  const vehicle = await addVehicle('PO-4471-K');
  await addVehicle('PO 4471K', outsider);
  await shipment('delivered');
  await ok(assign(await shipment('accepted', onDays(8, 9)), vehicle));
  const next = await ok(assign(await shipment('accepted', onDays(3, 4)), vehicle));
  expect(await fleet()).toMatchObject([{ duty: { ref: next.ref, status: 'assigned' } }]);

  const running = await shipment('in_transit', onDays(5, 6));
  expect(await fleet()).toMatchObject([{ duty: { ref: running.ref, vehicleId: null } }]);
  expect(await fleet(outsider)).toMatchObject([{ duty: null }]);
});

test("a driver's last vehicle is offered under its present plate", async () => {
  await shipment('delivered');
  const load = await shipment('accepted');
  const driverId = carrier.driver.id;
  expect((await adviceFor(load)).lastVehicles).toEqual([{ driverId, plate: 'PO 4471K' }]);

  const vehicle = await addVehicle('PO 902C');
  await ok(assign(await shipment('accepted'), vehicle));
  await ok(carrier.dispatcher.put(`/vehicles/${vehicle.id}`, { plate: 'PO 9020C' }));
  expect((await adviceFor(load)).lastVehicles).toEqual([{ driverId, plate: 'PO 9020C' }]);
});

test('the carrier alone learns which of its trips overlap a load', async () => {
  await shipment('assigned', onDays(1, 3));
  await shipment('assigned', onDays(5, 6));
  await shipment('cancelled', onDays(3, 5));
  const sameDays = await shipment('assigned', onDays(4, 6));
  const startedEarly = await shipment('in_transit', onDays(8, 9));
  const load = await shipment('assigned', onDays(3, 5));

  expect((await adviceFor(load)).overlapping.map(({ ref }) => ref)).toEqual([
    sameDays.ref,
    startedEarly.ref,
  ]);
  expect((await shipper.dispatcher.get(`/shipments/${load.id}/crew-advice`)).status).toBe(403);
  expect((await outsider.dispatcher.get(`/shipments/${load.id}/crew-advice`)).status).toBe(404);
});
