import { actsAs, onServerClock, Refusal, type positionEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { findShipment } from '../shipments/read-shipment';
import { readTrail } from './read-trail';
import { recordPings } from './record-pings';

export const positionRoutes: Routes<typeof positionEndpoints> = {
  listPings: (call) => readTrail(call, call.params.id, call.input),

  async sendPings(call) {
    const { viewer, params, input, clockLagMs } = call;
    const pings = input.pings.map((ping) => ({ ...ping, at: onServerClock(ping.at, clockLagMs) }));
    const receipt = await recordPings(call, { shipmentId: params.id, driver: viewer, pings });
    if (receipt) return receipt;

    const isDriver = actsAs(['driver'], viewer, await findShipment(call, params.id));
    throw new Refusal(isDriver ? 'illegal_transition' : 'forbidden');
  },
};
