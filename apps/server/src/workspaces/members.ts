import type { Colleague, Page, PageQuery } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';

export async function listMembers(
  { db, viewer }: MemberContext,
  page: PageQuery,
): Promise<Page<Colleague>> {
  const rows = await db.rows<Numbered<Colleague>>(
    `select serial, id, email, name, phone, role, workspace_id as "workspaceId"
     from users where workspace_id = $1 and serial < $2 order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(page)],
  );
  return toPage(rows, page);
}
