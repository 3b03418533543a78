import { aBooking } from './freight';
import { ok } from './world';

/**
 * Books and drives a trip in the past. A stop may say when the truck `arrived` and was `done`,
 * and a trip with a stop left over is ended as not carried out.
 */
export async function pastTrip(
  owner,
  carrier,
  { plate = 'PO 4471K', fuelStops = [], issues = [], ...terms },
) {
  const { dispatcher, driver } = carrier;
  let trip = await ok(owner.booker.post('/shipments', aBooking(carrier.id, terms)));
  async function act(who, path, body?) {
    trip = await ok(who.post(`/shipments/${trip.id}/${path}`, { version: trip.version, ...body }));
  }

  if (trip.status === 'requested') await act(dispatcher, 'accept');
  await act(dispatcher, 'assign', { driverId: driver.id, vehiclePlate: plate });
  await act(driver, 'start');
  for (const fuelStop of fuelStops)
    await ok(driver.post('/fuel-stops', { shipmentId: trip.id, ...fuelStop }));
  for (const category of issues)
    await ok(driver.post('/issues', { shipmentId: trip.id, category }));
  for (const [index, stop] of terms.stops.entries()) {
    for (const type of ['arrived', 'done'].filter((event) => stop[event]))
      await act(driver, `stops/${trip.stops[index].id}/events`, { type, at: stop[type] });
  }
  if (trip.status !== 'delivered') await act(dispatcher, 'abandon', { reason: 'Gearbox failed' });
  return trip;
}

/** A stop whose window is 08:00 to 10:00 UTC on that day. */
export function pastStop(kind, site, day, arrived?, done?) {
  const at = (time) => time && `${day}T${time}:00Z`;
  return {
    kind,
    ...site,
    windowFrom: at('08:00'),
    windowTo: at('10:00'),
    arrived: at(arrived),
    done: at(done),
  };
}
