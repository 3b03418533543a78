import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, Refusal } from '@wayload/core';
import DataLoader from 'dataloader';
import { keyBy, memoize, throttle } from 'es-toolkit';
import { announce } from '../platform/announce';
import type { Context, UserContext, Viewer } from '../platform/context';
import type { Database } from '../platform/database';
import { hashOf } from './hash-of';
import { accountChanged } from './users';

export const IDLE_LIMIT_MS = 60 * DAY_MS;
const MIN_LOOKUP_INTERVAL_MS = 2;

interface Session extends Viewer {
  tokenHash: string;
  lastUsedAt: string;
}

export async function startSession(
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.rows('insert into sessions (token_hash, user_id, last_used_at) values ($1, $2, $3)', [
    hashOf(token),
    userId,
    now,
  ]);
  return token;
}

/** So that signing out on this device, and on no other, takes the push token away. */
export async function tiePushTokenTo({ db, viewer }: UserContext, token: string): Promise<void> {
  await db.rows('update users set push_session_hash = $2 where id = $1', [
    viewer.id,
    hashOf(token),
  ]);
}

const CLEAR_PUSH_TOKEN =
  'update users set push_token = null, push_session_hash = null where id = $1';

export async function endSession({ db, viewer }: UserContext, token: string): Promise<void> {
  await db.rows(`${CLEAR_PUSH_TOKEN} and push_session_hash = $2`, [viewer.id, hashOf(token)]);
  await db.rows('delete from sessions where token_hash = $1', [hashOf(token)]);
  await announce(db, accountChanged(viewer.id));
}

/** The push token goes too, as no device is the user's any more. */
export async function endAllSessions(db: Database, userId: string): Promise<void> {
  await db.rows(CLEAR_PUSH_TOKEN, [userId]);
  await db.rows('delete from sessions where user_id = $1', [userId]);
  await announce(db, accountChanged(userId));
}

export async function authenticate({ db, now }: Context, token: string): Promise<Viewer> {
  const session = token && (await getSessionLoader(db).load(hashOf(token)));
  if (!session) throw new Refusal('unauthenticated');

  const { tokenHash, lastUsedAt, ...viewer } = session;
  const idleMs = Date.parse(now) - Date.parse(lastUsedAt);
  if (idleMs > IDLE_LIMIT_MS) throw new Refusal('unauthenticated');
  if (idleMs > HOUR_MS) {
    await db.rows('update sessions set last_used_at = $2 where token_hash = $1', [tokenHash, now]);
  }
  return viewer;
}

/** Concurrent requests share one query. Nothing is cached, so a session ends at once. */
const getSessionLoader = memoize(
  (db: Database) =>
    new DataLoader((hashes: readonly string[]) => findSessions(db, hashes), {
      cache: false,
      batchScheduleFn: throttle(
        (dispatch: () => void) => setImmediate(dispatch),
        MIN_LOOKUP_INTERVAL_MS,
      ),
    }),
);

async function findSessions(
  db: Database,
  hashes: readonly string[],
): Promise<(Session | undefined)[]> {
  // The subquery hides the array's length, so that PostgreSQL reuses one generic plan.
  const sessions = await db.rows<Session>(
    `select token_hash as "tokenHash", last_used_at as "lastUsedAt",
            id, role, workspace_id as "workspaceId", language
     from sessions join users on users.id = user_id
     where token_hash = any(array(select unnest($1::text[])))`,
    [hashes],
  );
  const byHash = keyBy(sessions, (session) => session.tokenHash);
  return hashes.map((tokenHash) => byHash[tokenHash]);
}
