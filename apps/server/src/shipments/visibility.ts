import { audienceOf, type Member } from '@wayload/core';

/**
 * The rows that a viewer may see. Every query on their behalf selects from this.
 *
 * The subquery gives all companies one plan. Without coalesce, the planner multiplies the odds of
 * two tests of one column, expects a single row, and thinks nothing of reading them all.
 */
export const VISIBLE_SHIPMENTS = `(
  select * from visible_shipments
  where audience = (select $1::uuid) and coalesce(audience_workspace_id = $2, false))`;

/** The values of `$1` and `$2` in such a query. */
export function visibleTo(viewer: Member): [audience: string, workspaceId: string] {
  return [audienceOf(viewer), viewer.workspaceId];
}
