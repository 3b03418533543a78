/** Whether the user `$3` has yet to read `messages m`. */
export const UNREAD = `
  m.sender_id <> $3 and m.serial > coalesce(
    (select read_through from thread_readers where user_id = $3 and shipment_id = s.id), 0)`;

/** A `Message` for the user `$3`, from `messages m` of `shipments s`. */
export const MESSAGE_COLUMNS = `
  m.id, m.shipment_id as "shipmentId", m.sender_id as "senderId", m.by_driver as "byDriver",
  (select name from users where id = m.sender_id and deleted_at is null) as "senderName",
  (select name from workspaces where id = m.workspace_id) as "companyName",
  m.text, m.phrase, m.at, not (${UNREAD}) as read`;
