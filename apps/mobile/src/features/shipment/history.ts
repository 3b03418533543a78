import type { Amendment, Shipment, TimelineEntry } from '@wayload/core';
import { takeRightWhile } from 'es-toolkit';

/** The amendments that the carrier has not yet answered by accepting or assigning. */
export function unansweredAmendments({ status, timeline, amendments }: Shipment): Amendment[] {
  if (status !== 'requested' && status !== 'accepted') return [];
  const since = takeRightWhile(timeline, ({ type }) => type !== 'accepted' && type !== 'assigned');
  return amendments.filter(({ id }) => since.some(({ amendmentId }) => amendmentId === id));
}

/** It still names the driver and the plate after an amendment has released them. */
export function lastAssignmentOf({ timeline }: Shipment): TimelineEntry | undefined {
  return timeline.filter(({ type }) => type === 'assigned').at(-1);
}

/** True if an unresolved breakdown was reported since the last assignment. */
export function isBrokenDown(shipment: Shipment): boolean {
  const assignment = lastAssignmentOf(shipment);
  if (!assignment) return false;
  return shipment.issues.some(
    ({ category, status, at }) =>
      category === 'vehicle_breakdown' && status !== 'resolved' && at >= assignment.at,
  );
}
