import { audienceOf, type Member } from '@wayload/core';

/** The rows that a viewer may see. Every query on their behalf selects from this. */
export const VISIBLE_SHIPMENTS =
  '(select * from visible_shipments where audience = $1 and audience_workspace_id = $2)';

/** The values of `$1` and `$2` in such a query. */
export function visibleTo(viewer: Member): [audience: string, workspaceId: string] {
  return [audienceOf(viewer), viewer.workspaceId];
}
