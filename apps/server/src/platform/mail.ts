import { createTransport } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';
import { isLocalHost } from './local-host';

/** Mail is plain text, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Requires verified TLS for a remote host. `ca` replaces the default root certificates. */
export function parseSmtpUrl(smtpUrl: string, ca?: string): SMTPTransport.Options {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const local = isLocalHost(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    tls: { ca, rejectUnauthorized: true },
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    // Sign-in waits for its mail, and the app waits 15 s for sign-in.
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  };
}

export function createSmtpMailer(smtpUrl: string, from: string, ca?: string): Mailer {
  const transport = createTransport(parseSmtpUrl(smtpUrl, ca));
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
