import {
  assign,
  invalidField,
  isAssignable,
  type Assignment,
  type Member,
  type Shipment,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { changeShipment } from './change-shipment';

export function assignDriver(
  caller: MemberContext,
  id: string,
  assignment: Assignment,
): Promise<Shipment> {
  return changeShipment(caller, id, async (shipment, context) => {
    const assigned = assign(shipment, assignment, context);
    // The lock keeps the driver from leaving the company halfway through this.
    const driver = await context.db.row<Member>(
      'select id, role, workspace_id as "workspaceId" from users where id = $1 and workspace_id = $2 for share',
      [assignment.driverId, shipment.carrierWorkspaceId],
    );
    if (!driver || !isAssignable(driver, context.viewer, shipment)) {
      throw invalidField('driverId', { key: 'fields.notADriver' });
    }
    return assigned;
  });
}
