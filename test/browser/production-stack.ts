import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { openMailbox } from '@wayload/dev-server/mailbox';
import { openDatabase } from '@wayload/server/platform/database';
import { createDatabase } from '../databases';

const SERVER = join(import.meta.dirname, '../../apps/server/dist/main.js');

/** The built server and browser app, over HTTPS, on a database and an SMTP mailbox of their own. */
export async function startProductionStack(settings = {}) {
  const [database, mailbox] = await Promise.all([createDatabase(), openMailbox()]);
  const server = spawn(process.execPath, ['--enable-source-maps', SERVER], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Wayload <no-reply@wayload.example>',
      PUBLIC_URL: 'https://wayload.example',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...settings,
    },
  });

  const port = await new Promise((listening, failed) => {
    server.once('exit', () =>
      failed(new Error('The server stopped. Has `npm run build` been run?')),
    );
    createInterface(server.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') listening(entry.port);
      if (entry.err) console.error(entry);
    });
  });
  const db = openDatabase({ connectionString: database.url, max: 2 });

  return {
    url: `https://127.0.0.1:${port}`,
    db,
    mailsTo: (address: string) => mailbox.mails.filter((mail) => mail.to === address),
    async stop() {
      server.kill();
      await Promise.all([once(server, 'exit'), db.close()]);
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}
