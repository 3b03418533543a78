import { randomUUID } from 'node:crypto';
import { advanceIssue, found, reportIssue } from '@wayload/core';

export function handlersFor({ shipments }) {
  const advancedTo = (step) => (call) => {
    const isIt = ({ id }) => id === call.params.id;
    const shipment = found(shipments.find(({ issues }) => issues.some(isIt)));
    const issue = shipment.issues.find(isIt);
    return Object.assign(issue, advanceIssue(shipment, issue, { step, ...call.input }, call));
  };

  return {
    reportIssue(call) {
      const shipment = found(shipments.find(({ id }) => id === call.input.shipmentId));
      shipment.issues.push(reportIssue(shipment, { id: randomUUID(), ...call.input }, call));
      return shipment.issues.at(-1);
    },
    acknowledgeIssue: advancedTo('acknowledged'),
    resolveIssue: advancedTo('resolved'),
  };
}
