import { join } from 'node:path';
import { once } from 'es-toolkit';
import { createHttpsMiddleware } from './platform/https-middleware';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mail';
import { readSettings } from './platform/settings';
import { startServer } from './server';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const log = createLog(settings.LOG_LEVEL);

  const server = await startServer({
    database: { ...settings.DATABASE_URL, max: settings.DATABASE_POOL_SIZE },
    statementTimeoutMs: settings.DATABASE_TIMEOUT_SECONDS * 1000,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, settings.SMTP_CA_FILE),
    log,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    tls: cert ? { cert, key } : undefined,
    trustProxy: settings.TRUST_PROXY,
    middleware: [createHttpsMiddleware(settings.PUBLIC_URL, settings.EXPO_PUBLIC_SENTRY_DSN)],
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    webRoot: join(import.meta.dirname, '../../mobile/dist'),
  });

  // Node's default handler prints the error message, which may contain personal data.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'crashed');
    process.exit(1);
  });
  const shutDown = once(() => void server.stop().then(() => process.exit()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, shutDown);
  log.info({ port: server.port }, 'listening');
}

main().catch((error: unknown) => {
  console.error('Wayload cannot start.', error instanceof Error ? error.message || error : error);
  process.exit(1);
});
