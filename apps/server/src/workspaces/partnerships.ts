import type { Page, PageQuery, Partnership } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';

export async function listPartnerships(
  { db, viewer }: MemberContext,
  page: PageQuery,
): Promise<Page<Partnership>> {
  const rows = await db.rows<Numbered<Partnership>>(
    `select serial, id, workspace_a as "workspaceA", workspace_b as "workspaceB", status,
            (select json_build_object('id', id, 'name', name, 'kind', kind)
             from workspaces where id in (workspace_a, workspace_b) and id <> $1) as partner
     from partnerships
     where $1 in (workspace_a, workspace_b) and serial < $2 order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(page)],
  );
  return toPage(rows, page);
}
