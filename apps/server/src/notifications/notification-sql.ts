import { worksIn, type Member } from '@wayload/core';

/** Someone's own notifications, less those from another company or an office role that they left. */
export const READABLE = 'n.user_id = $1 and n.workspace_id = $2 and (n.as_driver or $3)';

/** The values of `$1` to `$3` in such a query. */
export function readableBy(reader: Member): [id: string, workspaceId: string, inOffice: boolean] {
  return [reader.id, reader.workspaceId, worksIn('office', reader)];
}

const FACT_COLUMNS = `
  n.id, n.serial, n.shipment_id as "shipmentId", n.notice, n.digest, n.read, n.at,
  s.ref, s.driver_id as "driverId",
  s.owner_workspace_id as "ownerWorkspaceId", s.carrier_workspace_id as "carrierWorkspaceId",
  (select name from workspaces where id = s.owner_workspace_id) as "ownerName",
  (select name from workspaces where id = s.carrier_workspace_id) as "carrierName",
  (select name from users
   where id = (n.notice ->> 'driverId')::uuid and deleted_at is null) as "driverName",
  (select reason from timeline_entries
   where n.notice ->> 'event' in ('rejected', 'cancelled', 'abandoned')
     and shipment_id = s.id and type = n.notice ->> 'event' limit 1) as reason,
  (select json_build_object(
     'senderName', (select name from users where id = sender_id and deleted_at is null),
     'text', case when length(text) > 140 then left(text, 140) || '…' else text end,
     'phrase', phrase
   ) from messages where id = (n.notice ->> 'messageId')::uuid) as message`;

/** Selects the `NotificationFacts` of the newest `$5` readable rows that meet `condition`. */
export function selectReadableFacts(condition: string): string {
  // The limit precedes the join, so that the cost is independent of the size of the inbox.
  return `
    select ${FACT_COLUMNS}
    from (select * from notifications n where ${READABLE} and ${condition} order by serial desc limit $5) n
    join shipments s on s.id = n.shipment_id
    order by n.serial desc`;
}
