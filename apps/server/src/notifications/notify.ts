import { noticeOfChange, type Notice, type Shipment } from '@wayload/core';
import type { Context, MemberContext } from '../platform/context';

const NOTIFY = `
  with s as (
    select owner_workspace_id as owner, carrier_workspace_id as carrier, driver_id
    from shipments where id = $1
  ), following as (
    select u.id, u.notify_prefs, u.workspace_id
    from s, followers join users u on u.id = user_id
    where shipment_id = $1 and u.role <> 'driver' and u.workspace_id in (s.owner, s.carrier)
  ), concerned as (
    select id, notify_prefs from following
    union
    select id, notify_prefs from s, users
    where workspace_id = s.owner and role = 'admin'
      and not exists (select from following where workspace_id = s.owner)
    union
    select id, notify_prefs from s, users
    where workspace_id = s.carrier and role in ('admin', 'dispatcher')
    union
    select id, notify_prefs from s, users
    where id in (s.driver_id, ($2::jsonb ->> 'releasedDriverId')::uuid) and workspace_id = s.carrier
  ), created as (
    insert into notifications (user_id, shipment_id, notice, at)
    select id, $1, $2, $4 from concerned
    where id is distinct from $3 and notify_prefs -> ($2 ->> 'type') is distinct from 'false'
    returning id, user_id
  )
  select announce(array[user_id], json_build_object('topic', 'notifications', 'id', id)) from created`;

/** Tells everyone concerned with a shipment, but for whoever acted and those who switched it off. */
export async function notify(
  { db, now }: Context,
  shipmentId: string,
  notice: Notice,
  actorId: string | null,
): Promise<void> {
  await db.rows(NOTIFY, [shipmentId, notice, actorId, now]);
}

export async function notifyOfChange(
  context: MemberContext,
  before: Shipment | null,
  after: Shipment,
): Promise<void> {
  const notice = noticeOfChange(before, after);
  if (!notice) return;

  const setTerms = before === null || notice.type === 'amendment';
  await Promise.all([
    setTerms &&
      context.db.rows('insert into followers values ($1, $2) on conflict do nothing', [
        after.id,
        context.viewer.id,
      ]),
    notify(context, after.id, notice, context.viewer.id),
  ]);
}
