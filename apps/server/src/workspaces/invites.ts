import {
  found,
  invalidField,
  type Invite,
  type NewInvite,
  type Page,
  type PageQuery,
} from '@wayload/core';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { findAddressee } from './addressee';
import { queueInvitationMail } from './invitation-mail';
import { workspaceChanged } from './workspace-changed';

export const INVITE_COLUMNS = `
  id, email, role, workspace_id as "workspaceId", sent_at as "sentAt",
  (select json_build_object('id', id, 'name', name, 'kind', kind)
   from workspaces where id = workspace_id) as workspace`;

export async function listInvites(
  { db, viewer }: MemberContext,
  page: PageQuery,
): Promise<Page<Invite>> {
  const rows = await db.rows<Numbered<Invite>>(
    `select serial, ${INVITE_COLUMNS} from invites
     where workspace_id = $1 and serial < $2 order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(page)],
  );
  return toPage(rows, page);
}

export async function readInvite({ db, viewer }: MemberContext, id: string): Promise<Invite> {
  return found(
    await db.row<Invite>(
      `select ${INVITE_COLUMNS} from invites where id = $1 and workspace_id = $2`,
      [id, viewer.workspaceId],
    ),
  );
}

/** Inviting an address again replaces its role and mails it once more. */
export function inviteColleague(
  caller: MemberContext,
  { email, role }: NewInvite,
): Promise<Invite> {
  return caller.db.transaction(async (db) => {
    const { workspaceId } = caller.viewer;
    const [invite, addressee] = await Promise.all([
      db.one<Invite>(
        `insert into invites (workspace_id, email, role, sent_at) values ($1, $2, $3, $4)
         on conflict (email, workspace_id) do update set role = excluded.role, sent_at = excluded.sent_at
         returning ${INVITE_COLUMNS}`,
        [workspaceId, email, role, caller.now],
      ),
      findAddressee(db, email),
    ]);
    if (addressee?.workspaceId === workspaceId) {
      throw invalidField('email', { key: 'workspace.flaws.alreadyColleague' });
    }
    await queueInvitationMail({ ...caller, db }, invite.id, email);
    await announce(db, workspaceChanged(workspaceId, addressee?.id));
    return invite;
  });
}

export async function resendInvite(context: MemberContext, id: string): Promise<Invite> {
  const { db, viewer, now } = context;
  const invite = found(
    await db.row<Invite>(
      `update invites set sent_at = $3 where id = $1 and workspace_id = $2 returning ${INVITE_COLUMNS}`,
      [id, viewer.workspaceId, now],
    ),
  );
  await queueInvitationMail(context, id, invite.email);
  await announce(db, workspaceChanged(viewer.workspaceId));
  return invite;
}

export async function withdrawInvite({ db, viewer }: MemberContext, id: string): Promise<void> {
  const { email } = found(
    await db.row<{ email: string }>(
      'delete from invites where id = $1 and workspace_id = $2 returning email',
      [id, viewer.workspaceId],
    ),
  );
  const addressee = await findAddressee(db, email);
  await announce(db, workspaceChanged(viewer.workspaceId, addressee?.id));
}
