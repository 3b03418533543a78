import {
  digestOf,
  isWorthMailing,
  buildChangeNotice,
  type Digest,
  type Notice,
  type Shipment,
} from '@wayload/core';
import type { Context, MemberContext } from '../platform/context';
import { recordFollowing } from './following';

const NOTIFY = `
  with s as (
    select owner_workspace_id as owner, carrier_workspace_id as carrier, driver_id, digest,
           nullif(($2::jsonb ->> 'previousDriverId')::uuid, driver_id) as released_driver_id
    from shipments where id = $1
  ), watching as (
    select u.id, u.notify_prefs, u.workspace_id
    from s, followers f join users u on u.id = user_id
    where shipment_id = $1 and f.following and u.role <> 'driver'
      and u.workspace_id in (s.owner, s.carrier)
  ), concerned as (
    select * from watching
    union
    select id, notify_prefs, workspace_id from s, users u
    where workspace_id = s.owner and role = 'admin'
      and not exists (select from watching where workspace_id = s.owner)
      and not exists (select from followers where shipment_id = $1 and user_id = u.id)
    union
    select id, notify_prefs, workspace_id from s, users
    where workspace_id = s.carrier and role in ('admin', 'dispatcher')
    union
    select id, notify_prefs, workspace_id from s, users
    where id = any(array[s.driver_id, s.released_driver_id]) and workspace_id = s.carrier
  ), created as (
    insert into notifications (
      user_id, workspace_id, as_driver, digest, shipment_id, notice, at, awaits_mail
    )
    select id, workspace_id, (id in (driver_id, released_driver_id)) is true,
           case when id = released_driver_id then $6 else digest end, $1, $2, $4, $5
    from s, concerned
    where id is distinct from $3 and notify_prefs -> ($2 ->> 'type') is distinct from 'false'
    on conflict (shipment_id, user_id) where notice ->> 'type' = 'message' do nothing
    returning id, user_id
  )
  select announce(array[user_id], json_build_object('topic', 'notifications', 'id', id)) from created`;

/**
 * Tells everyone concerned with a shipment, but for whoever acted and those who switched it off.
 * A driver who loses the trip is told of it as they last knew it: by its `earlierDigest`.
 */
export async function notify(
  { db, now }: Context,
  shipmentId: string,
  notice: Notice,
  actorId: string | null,
  earlierDigest?: Digest,
): Promise<void> {
  await db.rows(NOTIFY, [shipmentId, notice, actorId, now, isWorthMailing(notice), earlierDigest]);
}

/** An unread notification of a thread stands for the later messages too. A read one is replaced. */
export async function notifyOfMessage(
  context: MemberContext,
  shipmentId: string,
  messageId: string,
): Promise<void> {
  const { db, viewer } = context;
  await Promise.all([
    db.rows(
      `delete from notifications
       where shipment_id = $1 and user_id <> $2 and notice ->> 'type' = 'message' and read`,
      [shipmentId, viewer.id],
    ),
    notify(context, shipmentId, { type: 'message', messageId }, viewer.id),
  ]);
}

export async function notifyOfChange(
  context: MemberContext,
  before: Shipment | null,
  after: Shipment,
): Promise<void> {
  const notice = buildChangeNotice(before, after);
  if (!notice) return;

  const setTerms = before === null || notice.type === 'amendment';
  await Promise.all([
    setTerms && recordFollowing(context, after.id, true),
    notify(context, after.id, notice, context.viewer.id, before ? digestOf(before) : undefined),
  ]);
}
