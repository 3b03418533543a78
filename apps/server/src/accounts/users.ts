import type { User } from '@wayload/core';
import type { Database } from '../platform/database';

export function readUser(db: Database, id: string): Promise<User> {
  return db.one<User>(
    `select id, email, name, phone, language, role, workspace_id as "workspaceId",
            push_token as "pushToken", notify_prefs as "notifyPrefs",
            role is not distinct from 'driver' or exists (
              select from shipments where driver_id = u.id and carrier_workspace_id = u.workspace_id
            ) as drives,
            (select to_json(w) from (
              select id, name, kind, address, iso(created_at) as "createdAt"
              from workspaces where id = u.workspace_id
            ) w) as workspace
     from users u where id = $1`,
    [id],
  );
}
