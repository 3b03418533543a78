import { isoOf, MINUTE_MS } from '@wayload/core';
import { aDelivery, aPickup } from '../freight';
import { placeAt } from '../straight-road';
import { ok } from '../world';

/**
 * A started trip on the straight road, from place 0 to place 120, between companies of its own.
 * Times are minutes from its start, and the server's clock stands at minute 600.
 */
export async function roadTrip(server) {
  const { shipment, ...companies } = await server.partners();
  const { driver, dispatcher } = companies.carrier;
  const startedAt = Date.parse(server.now()) - 600 * MINUTE_MS;
  const at = (minute) => isoOf(startedAt + minute * MINUTE_MS);
  const minuteOf = (instant) => instant && (Date.parse(instant) - startedAt) / MINUTE_MS;

  const window = { windowFrom: at(0), windowTo: at(900) };
  const { id, stops } = await shipment('assigned', {
    stops: [aPickup({ ...placeAt(0), ...window }), aDelivery({ ...placeAt(120), ...window })],
  });
  const path = `/shipments/${id}`;
  await ok(driver.post(`${path}/start`, { at: at(0) }));

  const ping = ([place, minute, more]) => ({ ...placeAt(place), at: at(minute), ...more });
  const read = () => ok(dispatcher.get(path));
  const trail = async (who = dispatcher) => (await ok(who.get(`${path}/pings`))).items;
  return {
    ...companies,
    id,
    path,
    at,
    minuteOf,
    ping,
    read,
    trail,
    trailMinutes: async (who?) => (await trail(who)).map((point) => minuteOf(point.at)),
    /** Takes `[place, minute]` pairs. */
    send: (fixes, who = driver) => ok(who.post(`${path}/pings`, { pings: fixes.map(ping) })),
    record: (stopIndex, type, minute) =>
      ok(dispatcher.post(`${path}/stops/${stops[stopIndex].id}/events`, { type, at: at(minute) })),
    async handOver() {
      const relief = await companies.carrier.hire('driver', 'Marek Lis');
      const crew = { driverId: relief.id, vehiclePlate: 'PO 4471K' };
      await ok(dispatcher.post(`${path}/assign`, { version: (await read()).version, ...crew }));
      return relief;
    },
    async slipsToldTo(who) {
      const notices = await server.db.rows(
        `select notice from notifications
         where user_id = $1 and notice ->> 'type' = 'eta_slip' order by serial`,
        [who.id],
      );
      return notices.map(({ notice }) => notice.slipMinutes);
    },
  };
}
