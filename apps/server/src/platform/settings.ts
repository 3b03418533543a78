import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import * as z from 'zod';
import { isLocalHost } from './local-host';

function databaseConfigOf(url: string): pg.PoolConfig {
  const { host, ssl, ...config } = parseIntoClientConfig(url);
  const address = host || 'localhost';
  if (isLocalHost(address)) return { ...config, host: address, ssl };

  // The address may name certificates, but it cannot switch verification off.
  const { ca, cert, key } = typeof ssl === 'object' ? ssl : {};
  return { ...config, host: address, ssl: { ca, cert, key, rejectUnauthorized: true } };
}

/** Express takes a number of hops, `true`, or addresses and subnets. */
function trustedProxiesOf(setting: string): boolean | number | string {
  if (setting === 'true' || setting === 'false') return setting === 'true';
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
      .transform(databaseConfigOf),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// address' }),
    MAIL_FROM: z
      .string()
      .includes('@', 'Expected a sender such as "Wayload <no-reply@example.com>"'),
    PUBLIC_URL: z
      .url({ protocol: /^https$/, error: 'Expected an https:// address' })
      .transform((url) => new URL(url).origin),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().transform(trustedProxiesOf).default(false),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .refine(
    (settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE,
    'Set TLS_CERT_FILE and TLS_KEY_FILE together',
  )
  .refine(
    (settings) => Boolean(settings.TLS_CERT_FILE || settings.TRUST_PROXY),
    'Traffic must be encrypted: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS',
  );

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success)
    throw new Error(`The settings need correcting:\n${z.prettifyError(result.error)}`);
  return result.data;
}
