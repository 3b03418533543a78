import { found } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';

const FOLLOWING = `
  select f.following is true as following
  from ${VISIBLE_SHIPMENTS} s left join followers f on shipment_id = s.id and user_id = $4
  where s.id = $3`;

export async function readFollowing(
  { db, viewer }: MemberContext,
  shipmentId: string,
): Promise<{ following: boolean }> {
  return found(
    await db.row<{ following: boolean }>(FOLLOWING, [...visibleTo(viewer), shipmentId, viewer.id]),
  );
}

export async function setFollowing(
  context: MemberContext,
  shipmentId: string,
  following: boolean,
): Promise<void> {
  await readFollowing(context, shipmentId);
  await recordFollowing(context, shipmentId, following);
}

/** For a shipment that the viewer is known to see. */
export async function recordFollowing(
  { db, viewer }: MemberContext,
  shipmentId: string,
  following: boolean,
): Promise<void> {
  await db.rows(
    `insert into followers (shipment_id, user_id, following) values ($1, $2, $3)
     on conflict (shipment_id, user_id) do update set following = $3`,
    [shipmentId, viewer.id, following],
  );
}
