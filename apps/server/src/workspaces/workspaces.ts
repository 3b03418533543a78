import {
  found,
  Refusal,
  type CompanyDetails,
  type NewWorkspace,
  type Role,
  type Workspace,
} from '@wayload/core';
import { accountChanged, readUser } from '../accounts/users';
import { announce } from '../platform/announce';
import type { MemberContext, UserContext } from '../platform/context';
import type { Database } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { reindexShipments } from '../search/reindex-shipments';
import { workspaceChanged } from './workspace-changed';

const COLUMNS = 'id, name, kind, address, created_at as "createdAt"';

export async function readWorkspace({ db, viewer }: UserContext, id: string): Promise<Workspace> {
  const { workspace } = await readUser(db, viewer.id);
  return found(workspace?.id === id ? workspace : null);
}

/** Changes to who is in a workspace, or linked with it, take turns. Bookings don't wait for them. */
export async function lockWorkspaces(db: Database, ...ids: (string | null)[]): Promise<void> {
  await db.rows('select from workspaces where id = any($1) order by id for no key update', [ids]);
}

export function createWorkspace(
  caller: UserContext,
  { name, kind, address }: NewWorkspace,
): Promise<Workspace> {
  return caller.db.transaction(async (db) => {
    if (caller.viewer.workspaceId) throw alreadyAMember();
    const workspace = await db.one<Workspace>(
      `insert into workspaces (name, kind, address, created_at) values ($1, $2, $3, $4)
       returning ${COLUMNS}`,
      [name, kind, address, caller.now],
    );
    await enterWorkspace({ ...caller, db }, workspace.id, 'admin');
    return workspace;
  });
}

/** Refuses if another request has moved the viewer since this one began. */
export async function enterWorkspace(
  { db, viewer }: UserContext,
  workspaceId: string,
  role: Role,
): Promise<void> {
  const entered = await db.row(
    `update users set workspace_id = $3, role = $4
     where id = $1 and workspace_id is not distinct from $2 and deleted_at is null returning id`,
    [viewer.id, viewer.workspaceId, workspaceId, role],
  );
  if (!entered) throw alreadyAMember();
  await announce(db, accountChanged(viewer.id), workspaceChanged(workspaceId));
}

function alreadyAMember(): Refusal {
  return new Refusal('conflict', { reason: { key: 'workspace.flaws.hasWorkspace' } });
}

export async function updateWorkspace(
  { db, viewer }: MemberContext,
  { name, address }: CompanyDetails,
): Promise<Workspace> {
  const { workspaceId } = viewer;
  const previous = await db.one<{ name: string }>(
    'select name from workspaces where id = $1 for no key update',
    [workspaceId],
  );
  const [workspace] = await Promise.all([
    db.one<Workspace>(
      `update workspaces set name = $2, address = $3 where id = $1 returning ${COLUMNS}`,
      [workspaceId, name, address],
    ),
    // Each colleague's account holds a copy of the company's details.
    announce(db, workspaceChanged(workspaceId), {
      audiences: [workspaceId],
      event: { topic: 'account' },
    }),
  ]);
  if (name !== previous.name) await enqueue(db, reindexShipments, { workspaceId });
  return workspace;
}

const WORKSPACE_ERASURES = [
  'delete from invites where workspace_id = $1',
  'delete from places where workspace_id = $1',
  'delete from import_columns where workspace_id = $1',
  'delete from imported_loads where workspace_id = $1',
  `delete from vehicles v
   where workspace_id = $1 and not exists (select from shipments where vehicle_id = v.id)`,
  // A vehicle that shipments reference keeps only its plate, which those shipments also store.
  `update vehicles set removed_at = coalesce(removed_at, now()), trailer_plate = null,
                       tracker_secret_hash = null, tracker_heard_at = null
   where workspace_id = $1`,
];

/** Erases the private data and ends the partnerships of a workspace that loses its last member. */
export async function retireWorkspace(db: Database, id: string): Promise<void> {
  const [, endedPartnerships] = await Promise.all([
    Promise.all(WORKSPACE_ERASURES.map((sql) => db.rows(sql, [id]))),
    db.rows<{ sides: (string | null)[] }>(
      `update partnerships set status = 'ended', email = null
       where $1 in (workspace_a, workspace_b) and status <> 'ended'
       returning array[workspace_a, workspace_b] as sides`,
      [id],
    ),
  ]);
  await announce(db, ...endedPartnerships.map(({ sides }) => workspaceChanged(...sides)));
}
