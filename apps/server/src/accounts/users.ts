import type { ProfileChange, User } from '@wayload/core';
import { compact } from 'es-toolkit';
import { announce, type Announcement } from '../platform/announce';
import type { UserContext } from '../platform/context';
import type { Database } from '../platform/database';
import { workspaceChanged } from '../workspaces/workspace-changed';

export function readUser(db: Database, id: string): Promise<User> {
  return db.one<User>(
    `select id, email, name, phone, language, role, workspace_id as "workspaceId",
            push_token as "pushToken", notify_prefs as "notifyPrefs",
            role is not distinct from 'driver' or exists (
              select from shipments
              where driver_id = u.id and carrier_workspace_id = u.workspace_id and u.role <> 'booker'
            ) as drives,
            (select to_json(w) from (
              select id, name, kind, address, iso(created_at) as "createdAt"
              from workspaces where id = u.workspace_id
            ) w) as workspace
     from users u where id = $1`,
    [id],
  );
}

export async function updateProfile(
  { db, viewer }: UserContext,
  change: ProfileChange,
): Promise<User> {
  const isVisibleToColleagues = 'name' in change || 'phone' in change;
  const [, user] = await Promise.all([
    db.rows(
      `update users set
         name = coalesce(change ->> 'name', name),
         language = coalesce(change ->> 'language', language),
         phone = case when change ? 'phone' then change ->> 'phone' else phone end,
         push_token = case when change ? 'pushToken' then change ->> 'pushToken' else push_token end,
         notify_prefs = notify_prefs || coalesce(change -> 'notifyPrefs', '{}')
       from cast($2 as jsonb) as change where id = $1`,
      [viewer.id, change],
    ),
    readUser(db, viewer.id),
    announce(db, accountChanged(viewer.id)),
    isVisibleToColleagues && announce(db, workspaceChanged(viewer.workspaceId)),
    // The board holds drivers' phone numbers, and refetches an entry only after a `shipments` event.
    'phone' in change &&
      announce(db, { audiences: compact([viewer.workspaceId]), event: { topic: 'shipments' } }),
  ]);
  return user;
}

/** On hearing this, the user's apps read their account again and their streams check their session. */
export function accountChanged(userId: string): Announcement {
  return { audiences: [userId], event: { topic: 'account' } };
}
