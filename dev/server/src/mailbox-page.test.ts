import { once } from 'node:events';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { appCors } from './app-cors';
import { mailboxPage } from './mailbox-page';

const APP = 'http://localhost:8081';
const mail = {
  to: '<i>@example.com',
  subject: '<b>Smith & Sons</b> invites you',
  text: `<script>alert(1)</script> ${APP}/"onclick="x ${APP}/sign-in/abc`,
  at: new Date(),
};
const listener = express()
  .use(appCors(8081), mailboxPage({ mails: [mail] }, APP))
  .listen(0, '127.0.0.1');
await once(listener, 'listening');
const url = `http://127.0.0.1:${listener.address().port}`;
afterAll(() => void listener.close());

test("users' text stays text, and the app's links can be followed", async () => {
  const page = await (await fetch(`${url}/mailbox`)).text();

  expect(page).toContain('&lt;b&gt;Smith &amp; Sons&lt;/b&gt; invites you');
  expect(page).toContain(`<a href="${APP}/sign-in/abc">`);
  expect(page).not.toMatch(/<script|<i>|"onclick/);
});

test.each([
  ['http://127.0.0.1:8081', 'http://127.0.0.1:8081'],
  ['http://127.0.0.1:3000', null],
  ['http://elsewhere.example:8081', null],
])('a page from %s is allowed: %s', async (Origin, allowed) => {
  const { headers } = await fetch(`${url}/mailbox.json`, { headers: { Origin } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
});
