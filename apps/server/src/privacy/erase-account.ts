import { Refusal } from '@wayload/core';
import { chunk } from 'es-toolkit';
import { endAllSessions } from '../accounts/sessions';
import { announce, type Announcement } from '../platform/announce';
import type { UserContext } from '../platform/context';
import type { Database } from '../platform/database';
import { erasePositionsOf } from '../positions/erase-positions';
import { leaveWorkspace } from '../workspaces/members';
import { lockWorkspaces } from '../workspaces/workspaces';
import { eraseAddress, eraseTraces } from './traces';

export function deleteOwnAccount(caller: UserContext): Promise<void> {
  const { id, role, workspaceId } = caller.viewer;
  return eraseAccount(caller, async (db) => {
    if (!role || !workspaceId) return;
    await leaveWorkspace({ ...caller, db, viewer: { ...caller.viewer, role, workspaceId } }, id);
  });
}

/**
 * Leaves of the viewer only an id for history to point at. `leave` takes them out of their
 * workspace. The steps lock in the order that signing in, joining and positions do: workspace,
 * codes and invitations, shipments, tracks, and last the user.
 */
export function eraseAccount(
  caller: UserContext,
  leave: (db: Database) => Promise<void>,
): Promise<void> {
  const { id, workspaceId } = caller.viewer;
  return caller.db.transaction(async (db) => {
    const [, { email }] = await Promise.all([
      lockWorkspaces(db, workspaceId),
      db.one<{ email: string | null }>('select email from users where id = $1', [id]),
    ]);
    if (!email) throw new Refusal('unauthenticated');

    await eraseAddress(db, email);
    await leave(db);
    await erasePositionsOf(db, id);
    await blankUser({ ...caller, db });
    await Promise.all([
      eraseTraces(db, id),
      endAllSessions(db, id),
      workspaceId && announceFormerMember(db, workspaceId),
    ]);
  });
}

async function blankUser({ db, viewer, now }: UserContext): Promise<void> {
  const blanked = await db.row(
    `update users set email = null, name = default, phone = null, language = default,
                      notify_prefs = default, deleted_at = $2
     where id = $1 and workspace_id is null returning id`,
    [viewer.id, now],
  );
  // They have joined a workspace since this request began, perhaps as its only admin.
  if (!blanked) throw new Refusal('conflict');
}

// A NOTIFY holds 8,000 bytes.
const AUDIENCES_PER_EVENT = 100;

/** The name may be on any open screen of the company, its partners or their drivers. */
async function announceFormerMember(db: Database, workspaceId: string): Promise<void> {
  const { ids } = await db.one<{ ids: string[] }>(
    `select array_remove(array(
       select $1::uuid
       union select unnest(array[workspace_a, workspace_b]) from partnerships
             where $1 in (workspace_a, workspace_b)
       union select driver_id from visible_shipments
             where audience = $1 and status in ('assigned', 'in_transit')
     ), null) as ids`,
    [workspaceId],
  );
  const announcements = chunk(ids, AUDIENCES_PER_EVENT).flatMap((audiences): Announcement[] => [
    { audiences, event: { topic: 'shipments' } },
    { audiences, event: { topic: 'messages' } },
  ]);
  await announce(db, ...announcements);
}
