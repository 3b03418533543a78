import { randomUUID as newId } from 'node:crypto';
import {
  abandon,
  accept,
  assign,
  cancel,
  found,
  hasRight,
  recordStopEvent,
  reject,
  redactShipment,
  startTrip,
} from '@wayload/core';
import { amend, book } from '@wayload/core/booking';

export function handlersFor({ shipments, users }) {
  const find = ({ viewer, params }) =>
    found(
      shipments.find((shipment) => shipment.id === params.id && hasRight('see', viewer, shipment)),
    );

  const decidedBy = (rule) => (call) => {
    const shipment = find(call);
    const changed = rule(shipment, call.input, { ...call, newId });
    shipments[shipments.indexOf(shipment)] = changed;
    return redactShipment(call.viewer, changed);
  };

  return {
    bookShipment(call) {
      const registration = {
        ref: `SH-27-${String(shipments.length + 1).padStart(5, '0')}`,
        ownerName: call.viewer.workspace.name,
        carrierName: users.find((user) => user.workspaceId === call.input.carrierWorkspaceId)
          .workspace.name,
        people: users.map(({ id, name, phone, workspaceId }) => ({ id, name, phone, workspaceId })),
      };
      shipments.push(book(call.input, registration, { ...call, newId }));
      return shipments.at(-1);
    },
    getShipment: (call) => redactShipment(call.viewer, find(call)),
    amendShipment: decidedBy(amend),
    acceptShipment: decidedBy(accept),
    rejectShipment: decidedBy(reject),
    cancelShipment: decidedBy(cancel),
    assignDriver: decidedBy(assign),
    startTrip: decidedBy(startTrip),
    abandonTrip: decidedBy(abandon),
    recordStopEvent: decidedBy((shipment, event, call) =>
      recordStopEvent(shipment, call.params.stopId, event, call),
    ),
  };
}
