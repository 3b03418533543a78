import { escape } from 'es-toolkit';
import { Router } from 'express';
import type { Mailbox, ReceivedMail } from './mailbox';

const MAILS_SHOWN = 100;

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif }
  body { max-width: 720px; margin: 0 auto; padding: 24px 16px; overflow-wrap: anywhere }
  header { display: flex; align-items: baseline; justify-content: space-between }
  h1, h2, p { margin: 0 }
  h2 { font-size: 17px }
  p { color: light-dark(#5f6673, #aeb2bc) }
  a { color: light-dark(#cc2222, #ff7b7b); font-weight: 600 }
  article { margin-top: 16px; padding: 16px; border: 1px solid light-dark(#e5e7eb, #2f2f39); border-radius: 16px }
  pre { margin: 12px 0 0; font: inherit; white-space: pre-wrap }`;

/** `/mailbox` is for people, and `/mailbox.json` for the demo-account switcher. */
export function mailboxPage({ mails }: Pick<Mailbox, 'mails'>, appUrl: string): Router {
  return Router()
    .get('/mailbox.json', (_request, response) => {
      response.set('Cache-Control', 'no-store').json(mails.slice(-MAILS_SHOWN));
    })
    .get('/mailbox', (_request, response) => {
      response
        .set('Cache-Control', 'no-store')
        .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
        .send(pageOf(mails.slice(-MAILS_SHOWN).reverse(), appUrl));
    });
}

function pageOf(mails: ReceivedMail[], appUrl: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Mailbox · Wayload</title>
      <style>${STYLE}</style>
      <header><h1>Mailbox</h1><a href="/mailbox">Refresh</a></header>
      <p>${mails.length > 0 ? 'All that Wayload has mailed since it started, newest first. None of it was delivered.' : 'No mail yet. Ask for a sign-in code with any address, then refresh.'}</p>
      ${mails.map((mail) => articleOf(mail, appUrl)).join('')}
    </html>`;
}

function articleOf({ to, subject, text, at }: ReceivedMail, appUrl: string): string {
  const body = escape(text).replace(/\S+/g, (word) =>
    word === appUrl || word.startsWith(`${appUrl}/`) ? `<a href="${word}">${word}</a>` : word,
  );
  return `
    <article>
      <h2>${escape(subject)}</h2>
      <p>To ${escape(to)} at ${at.toLocaleTimeString('en-GB')}</p>
      <pre>${body}</pre>
    </article>`;
}
