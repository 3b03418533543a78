import {
  abandon,
  accept,
  cancel,
  reject,
  startTrip,
  type Act,
  type Shipment,
  type shipmentEndpoints,
} from '@wayload/core';
import type { Routes } from '../platform/call';
import type { MemberContext } from '../platform/context';
import { atomically, type WriteCall } from '../platform/idempotency';
import { saveStopEvent } from '../trips/save-stop-event';
import { assignDriver } from './assign-driver';
import { amendShipment, bookShipment } from './booking';
import { changeShipment } from './change-shipment';
import { readShipment } from './read-shipment';

type ShipmentCall<Input> = WriteCall & MemberContext & { params: { id: string }; input: Input };

/** The route for a change that one rule in core decides alone. */
function decidedBy<Input>(
  rule: (shipment: Shipment, input: Input, act: Act) => Shipment,
): (call: ShipmentCall<Input>) => Promise<Shipment> {
  return atomically(
    (call) => changeShipment(call, call.params.id, (shipment) => rule(shipment, call.input, call)),
    readShipment,
  );
}

export const shipmentRoutes: Routes<typeof shipmentEndpoints> = {
  getShipment: (call) => readShipment(call, call.params.id),
  bookShipment: atomically((call) => bookShipment(call, call.input), readShipment),
  amendShipment: atomically(
    (call) => amendShipment(call, call.params.id, call.input),
    readShipment,
  ),
  assignDriver: atomically((call) => assignDriver(call, call.params.id, call.input), readShipment),
  acceptShipment: decidedBy(accept),
  rejectShipment: decidedBy(reject),
  cancelShipment: decidedBy(cancel),
  startTrip: decidedBy(startTrip),
  abandonTrip: decidedBy(abandon),
  recordStopEvent: atomically((call) => saveStopEvent(call, call.params, call.input), readShipment),
};
