import { randomUUID } from 'node:crypto';
import { epochMsOf, isoOf, Refusal, type TextKey } from '@wayload/core';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { hashOf } from './hash-of';

/** How often something may be done within any stretch of `periodMs`. */
export interface Allowance {
  /** What is counted, and for whom. It may hold an address, so only its hash is stored. */
  name: string;
  /** The e-mail address in the name, by which deleting its account finds the counts. */
  email?: string;
  limit: number;
  periodMs: number;
  refusal?: TextKey;
}

/** Zero while some of the allowance is left. Others who ask wait for this transaction to end. */
export async function secondsUntilAllowed(
  { db, now }: Context,
  { name, limit }: Allowance,
): Promise<number> {
  const [, blocking] = await Promise.all([
    db.rows('select pg_advisory_xact_lock(hashtextextended($1, 0))', [hashOf(name)]),
    db.row<{ expiresAt: string }>(
      `select expires_at as "expiresAt" from allowance_uses
       where allowance_hash = $1 and expires_at > $2 order by expires_at desc offset $3 limit 1`,
      [hashOf(name), now, limit - 1],
    ),
  ]);
  return blocking ? Math.ceil((epochMsOf(blocking.expiresAt) - epochMsOf(now)) / 1000) : 0;
}

export async function requireAllowances(context: Context, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) {
    const retryAfterSeconds = await secondsUntilAllowed(context, allowance);
    if (retryAfterSeconds === 0) continue;

    const values = { minutes: Math.ceil(retryAfterSeconds / 60) };
    const reason = allowance.refusal && { key: allowance.refusal, values };
    throw new Refusal('rate_limited', { reason, retryAfterSeconds });
  }
}

/** Counts one deed against each of the allowances, and returns the deed's id. */
export async function countDeed({ db, now }: Context, allowances: Allowance[]): Promise<string> {
  const deedId = randomUUID();
  await db.rows(
    `insert into allowance_uses (deed_id, allowance_hash, expires_at, address_hash)
     select $1, * from unnest($2::text[], $3::timestamptz[], $4::text[])`,
    [
      deedId,
      allowances.map(({ name }) => hashOf(name)),
      allowances.map(({ periodMs }) => isoOf(epochMsOf(now) + periodMs)),
      allowances.map(({ email }) => email && hashOf(email)),
    ],
  );
  return deedId;
}

export async function deedsCounted({ db, now }: Context, { name }: Allowance): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    'select count(*) from allowance_uses where allowance_hash = $1 and expires_at > $2',
    [hashOf(name), now],
  );
  return count;
}

export async function uncountDeed(db: Database, deedId: string): Promise<void> {
  await db.rows('delete from allowance_uses where deed_id = $1', [deedId]);
}

/** The deeds counted against these allowances stop counting against any other, too. */
export async function restoreAllowances(db: Database, allowances: Allowance[]): Promise<void> {
  await db.rows(
    `delete from allowance_uses
     where deed_id in (select deed_id from allowance_uses where allowance_hash = any($1))`,
    [allowances.map(({ name }) => hashOf(name))],
  );
}
