import { hashOf } from '../accounts/hash-of';
import { announce } from '../platform/announce';
import type { Database } from '../platform/database';
import type { Job } from '../platform/jobs';
import { workspaceChanged } from '../workspaces/workspace-changed';

// A queued mail is only the ids of an invitation or of notifications, so it ends with those rows.

export async function eraseAddress(db: Database, email: string): Promise<void> {
  const [, , inviters] = await Promise.all([
    db.rows('delete from sign_in_codes where email = $1', [email]),
    db.rows('delete from allowance_uses where address_hash = $1', [hashOf(email)]),
    db.rows<{ id: string }>(
      `with to_join as (
         delete from invites where email = $1 returning workspace_id as id
       ), to_partner as (
         update partnerships set status = 'ended', email = null where email = $1 returning workspace_a
       )
       table to_join union table to_partner`,
      [email],
    ),
  ]);
  await announce(db, ...inviters.map(({ id }) => workspaceChanged(id)));
}

const ERASURES = [
  'update fuel_stops set lat = null, lng = null where driver_id = $1 and lat is not null',
  'delete from notifications where user_id = $1',
  'delete from followers where user_id = $1',
  'delete from thread_readers where user_id = $1',
  'delete from idempotency_keys where user_id = $1',
];

export async function eraseTraces(db: Database, userId: string): Promise<void> {
  await Promise.all(ERASURES.map((sql) => db.rows(sql, [userId])));
}

/** A request that was under way during a deletion can still write after it. */
export const eraseLateTraces: Job = {
  name: 'erase_late_traces',
  cron: '*/10 * * * *',
  async run({ db, now }) {
    const deleted = await db.rows<{ id: string }>(
      `select id from users where deleted_at > $1::timestamptz - interval '1 day'`,
      [now],
    );
    for (const { id } of deleted) await eraseTraces(db, id);
  },
};
