import { openMailbox } from '@wayload/dev-server/mailbox';
import { openDatabase } from '@wayload/server/platform/database';
import { createDatabase } from '../databases';
import { PRODUCTION_ARGUMENTS, startServerProcess } from '../server-process';

/** Starts the production build over HTTPS, with its own database and SMTP mailbox. */
export async function startProductionStack() {
  const [database, mailbox] = await Promise.all([createDatabase(), openMailbox()]);
  const server = await startServerProcess(PRODUCTION_ARGUMENTS, {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
    TLS_CERT_FILE: process.env.TLS_CERT_FILE,
    TLS_KEY_FILE: process.env.TLS_KEY_FILE,
  });
  const db = openDatabase({ connectionString: database.url, max: 2 });

  return {
    url: `https://127.0.0.1:${server.port}`,
    databaseUrl: database.url,
    db,
    mailsTo: (address: string) => mailbox.mails.filter((mail) => mail.to === address),
    async stop() {
      await Promise.all([server.stop(), db.close()]);
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}
