import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wayload/core';
import { openMailbox } from '@wayload/dev-server/mailbox';
import { testServer } from '@wayload/test/server/test-server';
import { ok, createFixtures } from '@wayload/test/world';
import { countBy, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../platform/mail';
import { startServer } from '../server';
import { countDeed } from './allowances';
import { forgetDeadSignIns } from './jobs';
import { startSession } from './sessions';
import { codesFrom, wrongTriesFrom } from './sign-in-limits';

const server = await testServer({ trustProxy: true });
const { post } = server.anonymous;

const anAddress = () => `${randomUUID()}@example.com`;
const verify = (email, code) => post('/auth/verify', { email, code });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const statusesOf = async (times, send) =>
  countBy(await Promise.all(range(times).map(send)), ({ status }) => status);

async function askForCode(email = anAddress(), headers = {}) {
  await ok(post('/auth/code', { email }, headers));
  const { subject, text } = server.mailsTo(email).at(-1);
  const [code] = /^\d{6}$/m.exec(text);
  const [, token] = /https:\/\/wayload\.example\/sign-in\/(\w{32})/.exec(text);
  return { email, code, token, subject };
}

test('a new person signs in with the mailed code, however the address and code are typed', async () => {
  const { email, code } = await askForCode();
  const { token, user } = await ok(
    verify(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}\n`),
  );

  expect(user).toMatchObject({ email, name: '', role: null, workspaceId: null });
  expect(await ok(server.caller(token).get('/me'))).toEqual(user);
});

test('known and unknown addresses get the same answers', async () => {
  const known = await server.person('Piotr Kowalski');
  const [first, second] = await Promise.all(
    [known.email, anAddress()].map(async (email) => [
      (await verify(email, '000000')).body,
      (await post('/auth/code', { email })).status,
    ]),
  );
  expect(first).toEqual(second);
});

test('the first of two codes still works after nine minutes, and only once', async () => {
  const { email, code } = await askForCode();
  await askForCode(email);
  server.skipAhead(9 * MINUTE_MS);

  expect(await statusesOf(4, () => verify(email, code))).toEqual({ 200: 1, 422: 3 });
});

test('a code and its link die after ten minutes', async () => {
  const { email, code, token } = await askForCode();
  server.skipAhead(10 * MINUTE_MS);

  expect((await verify(email, code)).body.fields).toEqual({
    code: 'This code is wrong or has expired',
  });
  expect((await post('/auth/link', { token })).status).toBe(422);
});

test("a code doesn't open another address", async () => {
  const { code } = await askForCode();
  expect((await verify(anAddress(), code)).status).toBe(422);
});

test('the fifth wrong try voids the live codes, and a new code resets nothing', async () => {
  const { email, code } = await askForCode();
  await statusesOf(4, () => verify(email, otherThan(code)));
  const second = await askForCode(email);

  expect((await verify(email, otherThan(second.code))).body.fields.code).toMatch(
    /Ask for a new code/,
  );
  expect((await verify(email, code)).status).toBe(422);
  expect((await verify(email, second.code)).status).toBe(422);
  expect((await verify(email, (await askForCode(email)).code)).status).toBe(200);
});

test("only 20 simultaneous wrong tries are heard, and they don't lock out the link", async () => {
  const { email, code, token } = await askForCode();
  expect(await statusesOf(30, () => verify(email, otherThan(code)))).toEqual({ 422: 20, 429: 10 });
  const fresh = await askForCode(email);
  expect((await verify(email, fresh.code)).body.detail).toMatch(/Sign in with the link/);

  expect(await statusesOf(3, () => post('/auth/link', { token }))).toEqual({ 200: 1, 422: 2 });
  expect((await verify(email, fresh.code)).status).toBe(200);
});

test('wrong tries stop counting after a day', async () => {
  const email = anAddress();
  await statusesOf(20, () => verify(email, '000000'));
  server.skipAhead(DAY_MS);
  expect((await verify(email, (await askForCode(email)).code)).status).toBe(200);
});

test('an address gets five codes an hour, and five more once it has signed in', async () => {
  const email = anAddress();
  const ask = () => post('/auth/code', { email });
  expect(await statusesOf(8, ask)).toEqual({ 204: 5, 429: 3 });
  expect(Number((await ask()).headers.get('Retry-After'))).toBeGreaterThan(3000);

  server.skipAhead(HOUR_MS);
  await ok(verify(email, (await askForCode(email)).code));
  expect(await statusesOf(6, ask)).toEqual({ 204: 5, 429: 1 });
});

test('one IP address gets 600 unused codes an hour', async () => {
  const context = { db: server.db, now: server.now() };
  await server.db.transaction((db) =>
    Promise.all(range(599).map(() => countDeed({ ...context, db }, [codesFrom('192.0.2.1')]))),
  );
  const askFrom = (ip) => post('/auth/code', { email: anAddress() }, { 'X-Forwarded-For': ip });

  expect(await statusesOf(2, () => askFrom('192.0.2.1'))).toEqual({ 204: 1, 429: 1 });
  expect((await askFrom('192.0.2.2')).status).toBe(204);
});

test.each([
  ['2001:db8:1:2::1', '2001:DB8:1:2:ffff:0:0:9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['192.0.2.7', '::ffff:192.0.2.7', true],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.8', false],
])('%s and %s count as one caller: %s', (one, other, same) => {
  for (const from of [codesFrom, wrongTriesFrom])
    expect(from(one).name === from(other).name).toBe(same);
});

test("while SMTP is down sign-in says so, and uses up none of the address's codes", async () => {
  const closed = await openMailbox();
  const mailer = createSmtpMailer(closed.smtpUrl, 'no-reply@wayload.example');
  const { port, stop } = await startServer({ ...server.options, mailer });
  onTestFinished(() => stop());
  await closed.close();
  const cutOff = createFixtures({ url: `http://127.0.0.1:${port}`, db: server.db }).anonymous;

  const email = anAddress();
  for (let tries = 0; tries < 6; tries++) {
    const { body } = await cutOff.post('/auth/code', { email });
    expect(body).toMatchObject({ status: 503, code: 'mail_failed' });
  }
  await ok(verify(email, (await askForCode(email)).code));
});

test('signing out clears the push token of that device, and not that of another', async () => {
  const phone = await server.person('Piotr Kowalski');
  const another = async () =>
    server.caller(await startSession({ db: server.db, now: server.now() }, phone.id));
  const [desk, tablet] = [await another(), await another()];
  await ok(phone.patch('/me', { pushToken: 'the-phone' }));

  await ok(desk.post('/auth/sign-out'));
  expect((await ok(tablet.get('/me'))).pushToken).toBe('the-phone');
  await ok(phone.post('/auth/sign-out'));
  expect((await ok(tablet.get('/me'))).pushToken).toBeNull();
});

test("the mail is in the visitor's language at first, and then in the account's", async () => {
  const { email, code, subject } = await askForCode(anAddress(), { 'Accept-Language': 'pl' });
  expect(subject).toBe(`${code} to Twój kod logowania do Wayload`);

  await ok(post('/auth/verify', { email, code }, { 'Accept-Language': 'de' }));
  expect((await askForCode(email)).subject).toMatch(/Ihr Anmeldecode/);
});

test('no code, link or token is stored as it was sent', async () => {
  const { token: session } = await server.person('Piotr Kowalski');
  const { code, token } = await askForCode();
  const rows = [
    ...(await server.db.rows('table sign_in_codes')),
    ...(await server.db.rows('table sessions')),
  ];
  const stored = rows.flatMap(Object.values);

  for (const secret of [code, token, session]) expect(stored).not.toContain(secret);
});

test('signing out ends this session, or all of them', async () => {
  const desk = await server.person('Dorota Zielińska');
  const signIn = async () =>
    server.caller((await ok(post('/auth/link', await askForCode(desk.email)))).token);
  const [phone, tablet] = [await signIn(), await signIn()];
  const statuses = () =>
    Promise.all([desk, phone, tablet].map(async ({ get }) => (await get('/me')).status));

  await ok(phone.post('/auth/sign-out'));
  expect(await statuses()).toEqual([200, 401, 200]);
  await ok(desk.post('/auth/sign-out-everywhere'));
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a session lasts 60 days from its last use, and what is dead is then forgotten', async () => {
  const [regular, absent] = [await server.person('Ruud Bakker'), await server.person('Daan Smit')];
  await askForCode();
  server.skipAhead(59 * DAY_MS);
  await ok(regular.get('/me'));
  server.skipAhead(59 * DAY_MS);
  expect((await absent.get('/me')).status).toBe(401);

  await server.runJob(forgetDeadSignIns);
  expect(await server.db.rows('select user_id as id from sessions')).toEqual([{ id: regular.id }]);
  expect(await server.db.rows('table sign_in_codes')).toEqual([]);
  expect(await server.db.rows('table allowance_uses')).toEqual([]);
});

test('a profile change touches only what it names', async () => {
  const { patch } = await server.person('Piotr Kowalski');
  await ok(
    patch('/me', {
      phone: '\u202a+48 601 234 567\u202c',
      pushToken: 'a1',
      notifyPrefs: { issue: false },
    }),
  );

  expect(
    await ok(patch('/me', { language: 'pl', notifyPrefs: { email: false }, role: 'admin' })),
  ).toMatchObject({
    name: 'Piotr Kowalski',
    phone: '+48 601 234 567',
    language: 'pl',
    pushToken: 'a1',
    notifyPrefs: { issue: false, email: false },
    role: null,
  });
  expect(await ok(patch('/me', { phone: '', pushToken: null }))).toMatchObject({
    phone: null,
    pushToken: null,
  });
});

test.each([
  ['name', ' '],
  ['name', 'Piotr\0'],
  ['phone', 'call me'],
  ['language', 'fr'],
  ['pushToken', '\0'],
  ['notifyPrefs', { weather: true }],
])('a profile with the %s %j is refused', async (field, value) => {
  const { patch } = await server.person('Piotr Kowalski');
  expect(Object.keys((await patch('/me', { [field]: value })).body.fields)).toEqual([field]);
});
