import {
  assign,
  invalidField,
  isAssignable,
  plateKeyOf,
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
  const { driverId, vehicleId, vehiclePlate } = assignment;

  return changeShipment(caller, id, async (shipment, context) => {
    const assigned = assign(shipment, assignment, context);
    const [driver, vehicle] = await Promise.all([
      // The lock keeps the driver from leaving the company halfway through this.
      context.db.row<Member>(
        'select id, role, workspace_id as "workspaceId" from users where id = $1 and workspace_id = $2 for share',
        [driverId, shipment.carrierWorkspaceId],
      ),
      vehicleId &&
        context.db.row<{ plate: string }>(
          'select plate from vehicles where id = $1 and workspace_id = $2 and removed_at is null',
          [vehicleId, shipment.carrierWorkspaceId],
        ),
    ]);

    if (!driver || !isAssignable(driver, context.viewer, shipment)) {
      throw invalidField('driverId', { key: 'fields.notADriver' });
    }
    if (vehicleId && !vehicle) throw invalidField('vehicleId', { key: 'fields.notAVehicle' });
    if (vehicle && plateKeyOf(vehicle.plate) !== plateKeyOf(vehiclePlate)) {
      throw invalidField('vehiclePlate', { key: 'fleet.otherPlate', values: vehicle });
    }
    return assigned;
  });
}
