import { found, Refusal, type Invite, type Page, type PageQuery, type User } from '@wayload/core';
import { readUser } from '../accounts/users';
import { announce } from '../platform/announce';
import type { UserContext } from '../platform/context';
import type { Database } from '../platform/database';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { INVITE_COLUMNS } from './invites';
import { workspaceChanged } from './workspace-changed';
import { enterWorkspace, lockWorkspaces, retireWorkspace } from './workspaces';

const TO_VIEWER = 'email = (select email from users where id = $1)';

export async function listMyInvites(
  { db, viewer }: UserContext,
  page: PageQuery,
): Promise<Page<Invite>> {
  const rows = await db.rows<Numbered<Invite>>(
    `select serial, ${INVITE_COLUMNS} from invites
     where ${TO_VIEWER} and serial < $2 order by serial desc limit $3`,
    [viewer.id, ...pageBounds(page)],
  );
  return toPage(rows, page);
}

export function acceptInvite(caller: UserContext, id: string): Promise<User> {
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    const { viewer } = context;
    const { workspaceId } = found(
      await db.row<Invite>(`select ${INVITE_COLUMNS} from invites where ${TO_VIEWER} and id = $2`, [
        viewer.id,
        id,
      ]),
    );
    const [, { role }] = await Promise.all([
      lockWorkspaces(db, workspaceId, viewer.workspaceId),
      takeInvite(context, id),
    ]);

    await enterWorkspace(context, workspaceId, role);
    if (viewer.workspaceId) await retireUnusedWorkspace(db, viewer.workspaceId);
    return readUser(db, viewer.id);
  });
}

export async function declineInvite(context: UserContext, id: string): Promise<void> {
  const { workspaceId } = await takeInvite(context, id);
  await announce(context.db, workspaceChanged(workspaceId, context.viewer.id));
}

async function takeInvite({ db, viewer }: UserContext, id: string): Promise<Invite> {
  return found(
    await db.row<Invite>(
      `delete from invites where ${TO_VIEWER} and id = $2 returning ${INVITE_COLUMNS}`,
      [viewer.id, id],
    ),
  );
}

/** Retires the workspace that a user has just left. Throws if it still has members or shipments. */
async function retireUnusedWorkspace(db: Database, workspaceId: string): Promise<void> {
  const { isInUse, hasAdmin } = await db.one<{ isInUse: boolean; hasAdmin: boolean }>(
    `select exists (select from users where workspace_id = $1)
              or exists (select from visible_shipments where audience = $1) as "isInUse",
            exists (select from users where workspace_id = $1 and role = 'admin') as "hasAdmin"`,
    [workspaceId],
  );
  if (isInUse) {
    const key = hasAdmin ? 'workspace.flaws.cannotMove' : 'workspace.flaws.onlyAdminCannotMove';
    throw new Refusal('conflict', { reason: { key } });
  }
  await retireWorkspace(db, workspaceId);
}
