import { maxExactCount, type ShipmentFilter, type StatusCounts } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { EACH_STATUS, filterValues, matchingInStatus } from './filter-sql';

export async function countShipments(
  { db, viewer }: MemberContext,
  filter: Omit<ShipmentFilter, 'status'>,
): Promise<StatusCounts> {
  const count = `select count(*) from ${matchingInStatus(viewer, filter, 'any')} s`;
  const { counts } = await db.one<{ counts: StatusCounts }>(
    `select json_object_agg(wanted, (${count})) as counts from ${EACH_STATUS}`,
    filterValues(viewer, filter, { limit: maxExactCount(filter) }),
  );
  return counts;
}
