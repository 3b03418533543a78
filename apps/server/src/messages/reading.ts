import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';
import { UNREAD } from './message-sql';
import { findMessage } from './thread';

const WITH_UNREAD = `
  select s.id from ${VISIBLE_SHIPMENTS} s
  where s.id = any($4) and exists (select from messages m where m.shipment_id = s.id and ${UNREAD})`;

const READ_THROUGH = `
  insert into thread_readers as reader (user_id, shipment_id, read_through)
  select $1, shipment_id, serial from messages where id = $2
  on conflict (user_id, shipment_id)
  do update set read_through = greatest(reader.read_through, excluded.read_through)`;

const READ_NOTIFICATION = `
  update notifications set read = true
  where shipment_id = any($4) and user_id = $3 and notice ->> 'type' = 'message'
    and not exists (${WITH_UNREAD})`;

export async function findUnreadThreads(
  { db, viewer }: MemberContext,
  among: string[],
): Promise<{ shipmentIds: string[] }> {
  const rows = await db.rows<{ id: string }>(WITH_UNREAD, [...visibleTo(viewer), viewer.id, among]);
  return { shipmentIds: rows.map(({ id }) => id) };
}

/** Reading a thread to its end also reads the notification of it. */
export async function markMessagesRead(
  context: MemberContext,
  shipmentId: string,
  messageId: string,
): Promise<void> {
  const { db, viewer } = context;
  const audiences = [viewer.id];
  // A message on its way counts on the notification being unread, so it is waited for.
  await Promise.all([
    db.rows('select from shipments where id = $1 for share', [shipmentId]),
    findMessage(context, shipmentId, messageId),
  ]);
  await Promise.all([
    db.rows(READ_THROUGH, [viewer.id, messageId]),
    db.rows(READ_NOTIFICATION, [...visibleTo(viewer), viewer.id, [shipmentId]]),
    announce(
      db,
      { audiences, event: { topic: 'messages', id: shipmentId } },
      { audiences, event: { topic: 'notifications' } },
    ),
  ]);
}
