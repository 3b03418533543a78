import {
  MAX_EXACT_COUNT,
  SHIPMENT_STATUSES,
  type ShipmentFilter,
  type StatusCounts,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { matching, MATCHING_SHIPMENTS } from './filter-sql';

export async function countShipments(
  { db, viewer }: MemberContext,
  filter: ShipmentFilter,
): Promise<StatusCounts> {
  const { counts } = await db.one<{ counts: StatusCounts }>(
    `select json_object_agg(wanted, (select count(*) from (select from ${MATCHING_SHIPMENTS} s where status = wanted limit ${MAX_EXACT_COUNT + 1}) found)) as counts from unnest($8::text[]) wanted`,
    [...matching(viewer, filter), SHIPMENT_STATUSES],
  );
  return counts;
}
