import { invalidField, Refusal, type CodeEntry, type NewSession } from '@wayload/core';
import { countDeed, deedsCounted, requireAllowances, restoreAllowances } from './allowances';
import { hashOf } from './hash-of';
import type { VisitorContext } from './send-code';
import { startSession } from './sessions';
import { codesFor, WRONG_TRIES_THAT_VOID, wrongTriesFor, wrongTriesFrom } from './sign-in-limits';
import { readUser } from './users';

export async function signInWithCode(
  visitor: VisitorContext,
  { email, code }: CodeEntry,
): Promise<NewSession> {
  // A wrong try is refused only after the commit, or its count would be rolled back.
  const outcome = await visitor.db.transaction(async (db) => {
    const context = { ...visitor, db };
    await requireAllowances(context, [wrongTriesFor(email), wrongTriesFrom(visitor.ip)]);
    const used = await db.row(
      'delete from sign_in_codes where email = $1 and code_hash = $2 and expires_at > $3 returning email',
      [email, hashOf(email + code), context.now],
    );
    return used ? admit(context, email) : countWrongTry(context, email);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** A link cannot be guessed, so no limit applies, and a stranger's tries cannot lock its owner out. */
export function signInWithLink(visitor: VisitorContext, token: string): Promise<NewSession> {
  return visitor.db.transaction(async (db) => {
    const used = await db.row<{ email: string }>(
      'delete from sign_in_codes where link_hash = $1 and expires_at > $2 returning email',
      [hashOf(token), visitor.now],
    );
    if (!used) throw invalidField('token', { key: 'signIn.flaws.deadLink' });
    return admit({ ...visitor, db }, used.email);
  });
}

async function countWrongTry(context: VisitorContext, email: string): Promise<Refusal> {
  const [, wrongTries] = await Promise.all([
    countDeed(context, [wrongTriesFor(email), wrongTriesFrom(context.ip)]),
    deedsCounted(context, wrongTriesFor(email)),
  ]);
  if (wrongTries % WRONG_TRIES_THAT_VOID > 0) {
    return invalidField('code', { key: 'signIn.flaws.wrongCode' });
  }
  await context.db.rows('update sign_in_codes set code_hash = null where email = $1', [email]);
  return invalidField('code', { key: 'signIn.flaws.voided' });
}

/** Opens a session for someone who has proved their address. The first time, it makes their account. */
async function admit(context: VisitorContext, email: string): Promise<NewSession> {
  const { db, language, now } = context;
  const { id } = await db.one<{ id: string }>(
    `insert into users (email, language, created_at) values ($1, $2, $3)
     on conflict (email) do update set language = users.language returning id`,
    [email, language, now],
  );
  const [token, user] = await Promise.all([
    startSession(context, id),
    readUser(db, id),
    restoreAllowances(db, [codesFor(email), wrongTriesFor(email)]),
  ]);
  return { token, user };
}
