import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createLog } from './platform/log';
import { smtpMailer } from './platform/mail';
import { readSettings } from './platform/settings';
import { startServer } from './server';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const log = createLog(settings.LOG_LEVEL);

  const server = await startServer({
    database: settings.DATABASE_URL,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    log,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    tls: cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : undefined,
    trustProxy: settings.TRUST_PROXY,
    webRoot: join(import.meta.dirname, '../../mobile/dist'),
  });
  log.info({ port: server.port }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

main().catch((error: unknown) => {
  console.error('Wayload cannot start.', error instanceof Error ? error.message || error : error);
  process.exit(1);
});
