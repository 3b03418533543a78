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
    const [driver, vehicle] = await Promise.all([
      // The lock keeps the driver from leaving the company halfway through this.
      context.db.row<Member>(
        'select id, role, workspace_id as "workspaceId" from users where id = $1 and workspace_id = $2 for share',
        [driverId, shipment.carrierWorkspaceId],
      ),
      vehicleId &&
        context.db.row<{ plate: string; trailerPlate: string | null }>(
          `select plate, trailer_plate as "trailerPlate" from vehicles
           where id = $1 and workspace_id = $2 and removed_at is null`,
          [vehicleId, shipment.carrierWorkspaceId],
        ),
    ]);
    const trailerPlate = (vehicle && vehicle.trailerPlate) || undefined;
    const assigned = assign(shipment, { ...assignment, trailerPlate }, context);

    if (!driver || !isAssignable(driver, context.viewer, shipment)) {
      throw invalidField('driverId', { key: 'fields.notADriver' });
    }
    if (vehicleId && !vehicle) throw invalidField('vehicleId', { key: 'fields.notAVehicle' });
    if (vehicle && plateKeyOf(vehicle.plate) !== plateKeyOf(vehiclePlate)) {
      throw invalidField('vehiclePlate', {
        key: 'fleet.otherPlate',
        values: { plate: vehicle.plate },
      });
    }
    return assigned;
  });
}
