import { createLog } from '@wayload/server/platform/log';
import { createSmtpMailer } from '@wayload/server/platform/mail';
import { startServer } from '@wayload/server/server';
import { appCors } from './app-cors';
import { prepareDemoDatabase } from './demo-database';
import { startTraffic } from './demo/traffic';
import { runExpo } from './expo';
import { openMailbox } from './mailbox';
import { mailboxPage } from './mailbox-page';
import { giveUp } from './obstacle';
import { freePort } from './ports';
import { DATABASE_URL } from './postgres';

async function main(flags: string[]): Promise<void> {
  const takesPhones = !flags.includes('--localhost');
  const apiPort = await freePort('API_PORT', 4000);
  const appPort = await freePort('APP_PORT', 8081);
  const appUrl = `http://localhost:${appPort}`;

  await prepareDemoDatabase();
  const mailbox = await openMailbox();
  const server = await startServer({
    database: { connectionString: DATABASE_URL },
    mailer: createSmtpMailer(mailbox.smtpUrl, 'Wayload <no-reply@wayload.example>'),
    log: createLog('warn'),
    publicUrl: appUrl,
    host: takesPhones ? '0.0.0.0' : '127.0.0.1',
    port: apiPort,
    middleware: [appCors(appPort), mailboxPage(mailbox, appUrl)],
  });
  const stopTraffic = await startTraffic(DATABASE_URL);

  const quit = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => quit.abort());
  process.exitCode = await runExpo({
    appPort,
    apiPort,
    flags,
    signal: quit.signal,
    onReady: () => console.log(directions(appUrl, `http://localhost:${apiPort}`, takesPhones)),
  });

  await Promise.all([stopTraffic(), server.stop()]);
  await mailbox.close();
}

function directions(appUrl: string, serverUrl: string, takesPhones: boolean): string {
  return `
  Wayload is running.

  Open ${appUrl} and choose a demo account. The first load can take a minute.

  Mailbox   ${serverUrl}/mailbox   (sign-in codes for any address arrive here)
  API       ${serverUrl}/api
  Phone     ${takesPhones ? "Scan Expo's QR code with Expo Go, on this network" : 'Start without --localhost to let one join'}

  Ctrl-C stops everything. \`npm run dev:reset\` puts the demo data back.
`;
}

await main(process.argv.slice(2)).catch(giveUp);
