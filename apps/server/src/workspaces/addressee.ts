import type { Viewer } from '../platform/context';
import type { Database } from '../platform/database';

/** Whoever has an invited address, if anyone has yet. No reply may give this away to the inviter. */
export function findAddressee(
  db: Database,
  email: string | null,
): Promise<Pick<Viewer, 'id' | 'workspaceId'> | undefined> {
  return db.row('select id, workspace_id as "workspaceId" from users where email = $1', [email]);
}
