import { openMailbox } from '@wayload/dev-server/mailbox';
import { JOBS } from '@wayload/server/jobs';
import { createContext } from '@wayload/server/platform/context';
import { createSmtpMailer } from '@wayload/server/platform/mail';
import { startServer } from '@wayload/server/server';
import { once } from 'es-toolkit';
import { pino } from 'pino';
import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { createDatabase } from '../databases';
import { createFixtures } from '../world';

/**
 * The real server for one test file, on a database and an SMTP mailbox of its own:
 * `const server = await testServer();` at the top of the file.
 */
export async function testServer(overrides = {}) {
  const database = await createDatabase(inject('templateDatabase'));
  const mailbox = await openMailbox();
  let clockAheadMs = 0;

  const options = {
    database: { connectionString: database.url },
    mailer: createSmtpMailer(mailbox.smtpUrl, 'Wayload <no-reply@wayload.example>'),
    log: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    publicUrl: 'https://wayload.example',
    host: '127.0.0.1',
    port: 0,
    clock: () => new Date(Date.now() + clockAheadMs),
    // A scheduled job runs when a test says so, not when the minute turns.
    jobs: JOBS.map((job) => ({ ...job, cron: undefined })),
    ...overrides,
  };
  const { port, services, stop } = await startServer(options);
  const url = `http://127.0.0.1:${port}`;

  beforeEach(() => void (clockAheadMs = 0));
  afterAll(async () => {
    await stop();
    await Promise.all([mailbox.close(), database.drop()]);
  });

  return {
    ...createFixtures({ url, ...services }),
    url,
    options,
    db: services.db,
    mailsTo: (address) => mailbox.mails.filter((mail) => mail.to === address),
    now: () => services.clock().toISOString(),
    /** Moves the server's clock on, until the test ends. */
    skipAhead: (ms: number) => void (clockAheadMs += ms),
    /** Starts a second server on the same database, and stops it when the test ends. */
    async startSecondServer(optionOverrides = {}) {
      const other = await startServer({ ...options, ...optionOverrides });
      const stopOnce = once(other.stop);
      onTestFinished(() => stopOnce());
      const otherUrl = `http://127.0.0.1:${other.port}`;
      return { ...createFixtures({ url: otherUrl, ...services }), url: otherUrl, stop: stopOnce };
    },
    runJob: (job, payload?) => job.run(createContext(services), payload),
  };
}
