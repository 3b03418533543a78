import {
  awaitsAnswerFrom,
  found,
  invalidField,
  Refusal,
  type Page,
  type PageQuery,
  type Partnership,
} from '@wayload/core';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import type { Database } from '../platform/database';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { findAddressee } from './addressee';
import { queueInvitationMail } from './invitation-mail';
import { workspaceChanged } from './workspace-changed';
import { lockWorkspaces } from './workspaces';

// In these three, $1 is the viewer's workspace.
const COLUMNS = `
  id, workspace_a as "workspaceA", workspace_b as "workspaceB", status, email,
  (select json_build_object('id', id, 'name', name, 'kind', kind)
   from workspaces where id in (workspace_a, workspace_b) and id <> $1) as partner`;
const IS_OURS = '$1 in (workspace_a, workspace_b)';
const ASKS_US = 'email = any(array(select email from users where workspace_id = $1))';

/** Leaves out the invitations that came to nothing. */
export async function listPartnerships(
  { db, viewer }: MemberContext,
  page: PageQuery,
): Promise<Page<Partnership>> {
  const rows = await db.rows<Numbered<Partnership>>(
    `select serial, ${COLUMNS} from partnerships
     where (${IS_OURS} or ${ASKS_US}) and (status = 'pending' or workspace_b is not null)
       and serial < $2 order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(page)],
  );
  return toPage(rows, page);
}

export async function readPartnership(
  { db, viewer }: MemberContext,
  id: string,
): Promise<Partnership> {
  return found(
    await db.row<Partnership>(
      `select ${COLUMNS} from partnerships where id = $2 and (${IS_OURS} or ${ASKS_US})`,
      [viewer.workspaceId, id],
    ),
  );
}

/** The answer is the same whoever has the address, so inviting is no way to look people up. */
export function invitePartner(caller: MemberContext, email: string): Promise<Partnership> {
  return caller.db.transaction(async (db) => {
    const { workspaceId } = caller.viewer;
    const addressee = await findAddressee(db, email);
    if (addressee?.workspaceId === workspaceId) {
      throw invalidField('email', { key: 'workspace.flaws.ownCompany' });
    }
    const partnership = await db.one<Partnership>(
      `insert into partnerships (workspace_a, email, status) values ($1, $2, 'pending')
       on conflict (email, workspace_a) do update set status = 'pending' returning ${COLUMNS}`,
      [workspaceId, email],
    );
    await queueInvitationMail({ ...caller, db }, partnership.id, email);
    await announce(db, workspaceChanged(workspaceId, addressee?.workspaceId));
    return partnership;
  });
}

/** Companies that are partners already keep the partnership that they have. */
export function acceptPartnership(caller: MemberContext, id: string): Promise<Partnership> {
  return withPartnership(caller, id, async (context, partnership) => {
    const { db, viewer } = context;
    requireAnswerable(context, partnership);
    const standing = await db.row<Partnership>(
      `select ${COLUMNS} from partnerships
       where ${IS_OURS} and $2 in (workspace_a, workspace_b) and status = 'active'`,
      [viewer.workspaceId, partnership.workspaceA],
    );
    if (standing) {
      await markEnded(db, partnership);
      return standing;
    }

    const [accepted] = await Promise.all([
      db.one<Partnership>(
        `update partnerships set status = 'active', workspace_b = $1, email = null
         where id = $2 returning ${COLUMNS}`,
        [viewer.workspaceId, id],
      ),
      announce(db, workspaceChanged(partnership.workspaceA, viewer.workspaceId)),
    ]);
    return accepted;
  });
}

export function declinePartnership(caller: MemberContext, id: string): Promise<Partnership> {
  return withPartnership(caller, id, (context, partnership) => {
    requireAnswerable(context, partnership);
    return markEnded(context.db, partnership);
  });
}

/** Stops new bookings. Running shipments finish, and history stays. */
export function endPartnership(caller: MemberContext, id: string): Promise<Partnership> {
  return withPartnership(caller, id, ({ db }, partnership) => markEnded(db, partnership));
}

/** Every change locks the inviting company, so the partnership stays as read until it is done. */
function withPartnership(
  caller: MemberContext,
  id: string,
  change: (context: MemberContext, partnership: Partnership) => Promise<Partnership>,
): Promise<Partnership> {
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    const { workspaceA } = await readPartnership(context, id);
    const [, partnership] = await Promise.all([
      lockWorkspaces(db, workspaceA, context.viewer.workspaceId),
      readPartnership(context, id),
    ]);
    return change(context, partnership);
  });
}

function requireAnswerable({ viewer }: MemberContext, partnership: Partnership): void {
  if (awaitsAnswerFrom(viewer.workspaceId, partnership)) return;
  throw new Refusal(partnership.status === 'pending' ? 'forbidden' : 'conflict');
}

async function markEnded(db: Database, partnership: Partnership): Promise<Partnership> {
  const { id, workspaceA, workspaceB, email } = partnership;
  const [addressee] = await Promise.all([
    findAddressee(db, email),
    db.rows(`update partnerships set status = 'ended', email = null where id = $1`, [id]),
  ]);
  await announce(db, workspaceChanged(workspaceA, workspaceB, addressee?.workspaceId));
  return { ...partnership, status: 'ended', email: null };
}
