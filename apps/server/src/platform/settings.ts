import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import express from 'express';
import * as z from 'zod';
import { DEFAULT_POOL_SIZE, DEFAULT_STATEMENT_TIMEOUT_MS } from './database';
import { parseDatabaseUrl } from './database-url';
import { parseSmtpUrl } from './mail';
import { DEFAULT_REQUESTS_PER_MINUTE } from './rate-limit';

/** Wraps `parse` as a zod transform, so that an error it throws is listed with the other issues. */
function createTransform<Value>(parse: (setting: string) => Value, errorMessage: string) {
  return (setting: string, context: z.RefinementCtx): Value => {
    try {
      return parse(setting);
    } catch (error) {
      context.addIssue(`${errorMessage} (${(error as Error).message})`);
      return z.NEVER;
    }
  };
}

function createPemFileSchema(description: string, validate: (pem: string) => unknown) {
  function readPemFile(path: string): string {
    const pem = readFileSync(path, 'utf8');
    validate(pem);
    return pem;
  }
  return z
    .string()
    .transform(createTransform(readPemFile, `Expected a PEM file with ${description}`));
}

/** Express takes a number of hops, `true`, or addresses and subnets, and refuses anything else. */
function parseTrustProxy(setting: string): boolean | number | string {
  if (setting === 'true' || setting === 'false') return setting === 'true';
  if (/^\d+$/.test(setting)) return Number(setting);
  express().set('trust proxy', setting);
  return setting;
}

function validateSmtpUrl(url: string): string {
  parseSmtpUrl(url);
  return url;
}

function createIntegerSchema(min: number, max: number) {
  const error = `Expected an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

const INVALID_DATABASE_URL =
  'Invalid URL. Percent-encode its password, and check any file that it names';
const certificateFileSchema = createPemFileSchema(
  'a certificate',
  (pem) => new X509Certificate(pem),
);

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Expected a postgres:// address')
      .regex(/^postgres(ql)?:\/\//)
      .transform(createTransform(parseDatabaseUrl, INVALID_DATABASE_URL)),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(DEFAULT_POOL_SIZE),
    DATABASE_TIMEOUT_SECONDS: createIntegerSchema(1, 600).default(
      DEFAULT_STATEMENT_TIMEOUT_MS / 1000,
    ),
    SMTP_URL: z
      .string('Expected an smtp:// or smtps:// address')
      .regex(/^smtps?:\/\/[^/]/)
      .transform(createTransform(validateSmtpUrl, 'Invalid URL. Percent-encode its password')),
    SMTP_CA_FILE: certificateFileSchema.optional(),
    MAIL_FROM: z.string('Expected a sender such as "Wayload <no-reply@example.com>"').includes('@'),
    PUBLIC_URL: z
      .string('Expected an https:// address without a path')
      .regex(/^https:\/\/[^/?#]+\/?$/i)
      .transform(createTransform((url) => new URL(url).origin, 'Invalid URL')),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(8443),
    TLS_CERT_FILE: certificateFileSchema.optional(),
    TLS_KEY_FILE: createPemFileSchema('an unencrypted private key', createPrivateKey).optional(),
    TRUST_PROXY: z
      .string()
      .transform(
        createTransform(parseTrustProxy, "Expected the proxies' addresses, or their number"),
      )
      .default(false),
    REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(DEFAULT_REQUESTS_PER_MINUTE),
    EXPO_PUBLIC_SENTRY_DSN: z
      .url({ protocol: /^https$/, error: 'Expected the https:// DSN that the app was built with' })
      .optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .superRefine(
    ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUST_PROXY: proxies }, context) => {
      if (Boolean(cert) !== Boolean(key))
        context.addIssue('Set TLS_CERT_FILE and TLS_KEY_FILE together');
      else if (cert && key && !new X509Certificate(cert).checkPrivateKey(createPrivateKey(key)))
        context.addIssue('TLS_KEY_FILE is not the key of the first certificate in TLS_CERT_FILE');
      else if (!cert && !proxies)
        context.addIssue(
          'Traffic must be encrypted: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS',
        );
    },
    { when: ({ issues }) => !issues.some(({ path }) => /^(TLS|TRUST)_/.test(String(path))) },
  );

/** A setting that names a file holds the file's content. */
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonBlankValues = mapValues(environment, (setting) => setting?.trim() || undefined);
  const { data, error } = settingsSchema.safeParse(nonBlankValues);
  if (data) return data;

  const issueLines = error.issues.map(({ path, message }) => `- ${[...path, message].join(': ')}`);
  throw new Error(['Invalid settings:', ...issueLines].join('\n'));
}
