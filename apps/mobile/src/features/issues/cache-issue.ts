import type { QueryClient } from '@tanstack/react-query';
import type { IssueReport, User } from '@wayload/core';
import { pick, unionBy } from 'es-toolkit';
import { updateCachedShipment } from '../../api';

/** Adds a synced issue to its shipment, so that it stays visible once it is dequeued. */
export function cacheIssue(client: QueryClient, issue: IssueReport, reporter: User): void {
  const person = pick(reporter, ['id', 'name', 'phone', 'workspaceId']);
  updateCachedShipment(client, issue.shipmentId, (shipment) => ({
    ...shipment,
    issues: unionBy(shipment.issues, [issue], ({ id }) => id),
    // A reporter who is missing from `people` would show as a former member.
    people: unionBy(shipment.people, [person], ({ id }) => id),
  }));
}
