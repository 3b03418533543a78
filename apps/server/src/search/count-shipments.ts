import { maxExactCount, type ShipmentFilter, type StatusCounts } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { buildPerStatusSql } from './filter-sql';

export async function countShipments(
  context: MemberContext,
  filter: Omit<ShipmentFilter, 'status'>,
): Promise<StatusCounts> {
  const { sql, values } = await buildPerStatusSql(
    context,
    { ...filter, limit: maxExactCount(filter) },
    (matches) => `select count(*) from (${matches} limit $4) matches`,
  );
  const { counts } = await context.db.one<{ counts: StatusCounts }>(
    `select json_object_agg(status, count) as counts from ${sql} s`,
    values,
  );
  return counts;
}
