import {
  found,
  mayDriveAs,
  Refusal,
  releaseDriver,
  type Colleague,
  type Member,
  type Page,
  type PageQuery,
  type Role,
} from '@wayload/core';
import { endAllSessions } from '../accounts/sessions';
import { accountChanged } from '../accounts/users';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import type { Database } from '../platform/database';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { changeShipment } from '../shipments/change-shipment';
import { workspaceChanged } from './workspace-changed';
import { lockWorkspaces } from './workspaces';

const COLUMNS = 'id, email, name, phone, role, workspace_id as "workspaceId"';

export async function listMembers(
  { db, viewer }: MemberContext,
  page: PageQuery,
): Promise<Page<Colleague>> {
  const rows = await db.rows<Numbered<Colleague>>(
    `select serial, ${COLUMNS} from users
     where workspace_id = $1 and serial < $2 order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(page)],
  );
  return toPage(rows, page);
}

export async function readMember({ db, viewer }: MemberContext, id: string): Promise<Colleague> {
  return found(
    await db.row<Colleague>(`select ${COLUMNS} from users where id = $1 and workspace_id = $2`, [
      id,
      viewer.workspaceId,
    ]),
  );
}

export function changeRole(caller: MemberContext, id: string, role: Role): Promise<Colleague> {
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    const member = await lockMembership(context, id);
    if (role !== 'admin') await requireAnotherAdmin(context, member);
    if (!mayDriveAs(role)) await freeTrips(context, member);
    await Promise.all([
      db.rows('update users set role = $2 where id = $1', [id, role]),
      announce(db, accountChanged(id), workspaceChanged(member.workspaceId)),
    ]);
    return { ...member, role };
  });
}

/** Takes a member, who may be the viewer, out of the workspace and signs them out. Their account stays. */
export function leaveWorkspace(caller: MemberContext, id: string): Promise<void> {
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    const member = await lockMembership(context, id);
    await requireAnotherAdmin(context, member);
    await freeTrips(context, member);
    await Promise.all([dismiss(db, id), announce(db, workspaceChanged(member.workspaceId))]);
  });
}

/** For a member who has no open trip, in a workspace that is locked. */
export async function dismiss(db: Database, id: string): Promise<void> {
  await Promise.all([
    db.rows('update users set workspace_id = null, role = null where id = $1', [id]),
    // They tell of this company's shipments, and must not follow the person to the next one.
    db.rows('delete from notifications where user_id = $1', [id]),
    endAllSessions(db, id),
  ]);
}

async function lockMembership(context: MemberContext, id: string): Promise<Colleague> {
  const [, member] = await Promise.all([
    lockWorkspaces(context.db, context.viewer.workspaceId),
    readMember(context, id),
  ]);
  return member;
}

export async function hasAnotherAdmin(db: Database, { id, workspaceId }: Member): Promise<boolean> {
  const successor = await db.row(
    `select id from users where workspace_id = $1 and role = 'admin' and id <> $2 limit 1`,
    [workspaceId, id],
  );
  return successor !== undefined;
}

async function requireAnotherAdmin({ db }: MemberContext, member: Colleague): Promise<void> {
  if (member.role === 'admin' && !(await hasAnotherAdmin(db, member)))
    throw new Refusal('last_admin');
}

const LOCK_OPEN_TRIPS = `
  select id from shipments where driver_id = $1 and status in ('assigned', 'in_transit')
  order by id for no key update`;

async function freeTrips(context: MemberContext, driver: Colleague): Promise<void> {
  const { db } = context;
  // Assigning locks a shipment and then its driver, so this keeps that order. Once the driver is
  // locked no trip can be added, and the second look finds those that slipped in before.
  const [, , trips] = await Promise.all([
    db.rows(LOCK_OPEN_TRIPS, [driver.id]),
    db.rows('select from users where id = $1 for no key update', [driver.id]),
    db.rows<{ id: string }>(LOCK_OPEN_TRIPS, [driver.id]),
  ]);
  for (const { id } of trips) {
    await changeShipment(context, id, (shipment) => releaseDriver(shipment, context));
  }
}
