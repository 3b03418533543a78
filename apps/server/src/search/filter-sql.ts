import { searchTermsOf, type Member, type ShipmentFilter } from '@wayload/core';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';

export const MATCHING_SHIPMENTS = `(
  select * from ${VISIBLE_SHIPMENTS} s
  where ($3::text[] is null or status = any($3)) and search_text like all($4)
    and ($5::date is null or pickup_day >= $5) and ($6::date is null or pickup_day <= $6)
    and ($7::uuid is null or $7 = case owner_workspace_id when $2 then carrier_workspace_id else owner_workspace_id end))`;

export function matching(
  viewer: Member,
  { status, q, from, to, partnerId }: ShipmentFilter,
): unknown[] {
  return [
    ...visibleTo(viewer),
    status,
    searchTermsOf(q ?? '').map((term) => `%${term}%`),
    from,
    to,
    partnerId,
  ];
}
