import { found, type Involvement } from '@wayload/core';
import type { Database } from '../platform/database';

/** A shipment's `Involvement`, as JSON. It ignores visibility, so it is for rules, not for replies. */
export function involvementIn(shipmentId: string): string {
  return `(
    select json_build_object(
      'id', s.id, 'status', s.status, 'version', s.version, 'driverId', s.driver_id,
      'ownerWorkspaceId', s.owner_workspace_id, 'carrierWorkspaceId', s.carrier_workspace_id,
      'timeline', array(
        select json_build_object('type', t.type, 'driverId', t.driver_id)
        from timeline_entries t where t.shipment_id = s.id and t.type = 'assigned'
      )
    ) from shipments s where s.id = ${shipmentId}
  )`;
}

const BY_ID = `select ${involvementIn('$1')} as shipment`;

export async function loadInvolvement(db: Database, shipmentId: string): Promise<Involvement> {
  const { shipment } = await db.one<{ shipment: Involvement | null }>(BY_ID, [shipmentId]);
  return found(shipment);
}
