import { randomBytes, randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
  Refusal,
  translatorFor,
  type Language,
} from '@wayload/core';
import type { Context } from '../platform/context';
import type { Mail } from '../platform/mail';
import { countDeed, requireAllowances, uncountDeed } from './allowances';
import { hashOf } from './hash-of';
import { codesFor, codesFrom } from './sign-in-limits';

/** Someone who isn't signed in yet. */
export interface VisitorContext extends Context {
  ip: string;
  language: Language;
}

interface Secrets {
  email: string;
  code: string;
  linkToken: string;
}

/** Waits for the mail to go, so that a failure can be told. A failed mail uses up no allowance. */
export async function sendCode(context: VisitorContext, email: string): Promise<void> {
  const { db, mailer } = context;
  const secrets = {
    email,
    code: String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'),
    linkToken: randomBytes(16).toString('hex'),
  };
  const deedId = await keepSecrets(context, secrets);

  await mailer.send(await codeMail(context, secrets)).catch(async (cause: unknown) => {
    await db.rows('delete from sign_in_codes where link_hash = $1', [hashOf(secrets.linkToken)]);
    await uncountDeed(db, deedId);
    throw Object.assign(new Refusal('mail_failed'), { cause });
  });
}

function keepSecrets(
  visitor: VisitorContext,
  { email, code, linkToken }: Secrets,
): Promise<string> {
  return visitor.db.transaction(async (db) => {
    const context = { ...visitor, db };
    const allowances = [codesFor(email), codesFrom(visitor.ip)];
    await requireAllowances(context, allowances);
    const [deedId] = await Promise.all([
      countDeed(context, allowances),
      db.rows(
        `insert into sign_in_codes (email, code_hash, link_hash, expires_at)
         values ($1, $2, $3, $4::timestamptz + make_interval(mins => $5))`,
        [email, hashOf(email + code), hashOf(linkToken), context.now, CODE_LIFE_MINUTES],
      ),
    ]);
    return deedId;
  });
}

async function codeMail(
  { db, publicUrl, language }: VisitorContext,
  { email, code, linkToken }: Secrets,
): Promise<Mail> {
  const reader = await db.row<{ language: Language }>(
    'select language from users where email = $1',
    [email],
  );
  const t = translatorFor(reader?.language ?? language);
  const link = `${publicUrl}/sign-in/${linkToken}`;
  return {
    to: email,
    subject: t('signIn.mail.subject', { code }),
    text: t('signIn.mail.text', { code, link, minutes: CODE_LIFE_MINUTES }),
  };
}
