import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSelfSignedCertificate } from '@wayload/test/certificates';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from './settings';

const tempDirectory = mkdtempSync(join(tmpdir(), 'wayload-settings-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function writeTempFile(name, content) {
  writeFileSync(join(tempDirectory, name), content);
  return join(tempDirectory, name);
}

const certificate = await createSelfSignedCertificate('wayload.example');
const CERT_PATH = writeTempFile('cert.pem', certificate.cert);
const KEY_PATH = writeTempFile('key.pem', certificate.key);
const OTHER_KEY_PATH = writeTempFile(
  'other.pem',
  (await createSelfSignedCertificate('other.example')).key,
);
const MISSING_PATH = join(tempDirectory, 'missing.pem');

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://wayload:s3cret@db.example/wayload',
  SMTP_URL: 'smtp://wayload:s3cret@mail.example',
  MAIL_FROM: 'Wayload <no-reply@wayload.example>',
  PUBLIC_URL: 'https://wayload.example/',
  TRUST_PROXY: 'loopback',
};

function getErrorMessage(environment) {
  try {
    readSettings(environment);
  } catch (error) {
    return error.message;
  }
}

test('missing and blank settings get their defaults', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, PORT: '', TLS_CERT_FILE: ' ' })).toMatchObject({
    PUBLIC_URL: 'https://wayload.example',
    HOST: '127.0.0.1',
    PORT: 8443,
    DATABASE_POOL_SIZE: 10,
    DATABASE_TIMEOUT_SECONDS: 10,
    REQUESTS_PER_MINUTE: 12_000,
  });
});

test('every missing setting is named at once', () => {
  expect(getErrorMessage({})).toMatch(
    /DATABASE_URL: .*\n.*SMTP_URL: .*\n.*MAIL_FROM: .*\n.*PUBLIC_URL: .*\n.*must be encrypted/,
  );
});

test.each([
  [{ TRUST_PROXY: 'false' }, 'Traffic must be encrypted'],
  [{ TRUST_PROXY: '0' }, 'Traffic must be encrypted'],
  [{ TRUST_PROXY: 'yes' }, "TRUST_PROXY: Expected the proxies' addresses"],
  [{ TLS_CERT_FILE: CERT_PATH }, 'Set TLS_CERT_FILE and TLS_KEY_FILE together'],
  [{ TLS_CERT_FILE: MISSING_PATH, TLS_KEY_FILE: KEY_PATH }, /TLS_CERT_FILE: .*no such file/],
  [{ TLS_CERT_FILE: KEY_PATH, TLS_KEY_FILE: CERT_PATH }, /TLS_CERT_FILE: .*\n- TLS_KEY_FILE: /],
  [{ TLS_CERT_FILE: CERT_PATH, TLS_KEY_FILE: OTHER_KEY_PATH }, 'TLS_KEY_FILE is not the key'],
  [{ PUBLIC_URL: 'http://wayload.example' }, 'PUBLIC_URL: Expected an https:// address'],
  [{ PUBLIC_URL: 'https://wayload.example/app' }, 'without a path'],
  [{ DATABASE_URL: 'mysql://wayload:s3cret@db.example' }, 'DATABASE_URL: Expected a postgres://'],
  [{ DATABASE_URL: 'postgres://wayload:s3cret#@db.example' }, /DATABASE_URL: .*Percent-encode/],
  [
    { DATABASE_URL: `${REQUIRED_SETTINGS.DATABASE_URL}?sslrootcert=${MISSING_PATH}` },
    /DATABASE_URL: .*no such/,
  ],
  [{ SMTP_URL: 'mail.example:587' }, 'SMTP_URL: Expected an smtp://'],
  [{ SMTP_URL: 'smtp://wayload:s3cret%@mail.example' }, /SMTP_URL: .*Percent-encode/],
  [{ SMTP_CA_FILE: KEY_PATH }, 'SMTP_CA_FILE: Expected a PEM file with a certificate'],
  [{ MAIL_FROM: 'Wayload' }, 'MAIL_FROM: Expected a sender'],
  [{ PORT: 'https' }, 'PORT: Expected an integer from 0 to 65535'],
  [{ DATABASE_POOL_SIZE: '1' }, 'DATABASE_POOL_SIZE: Expected an integer from 2'],
  [{ EXPO_PUBLIC_SENTRY_DSN: 'http://key@sentry.example/1' }, 'SENTRY_DSN: Expected the https://'],
])('invalid setting %# is explained without its password', (overrides, expectedMessage) => {
  const errorMessage = getErrorMessage({ ...REQUIRED_SETTINGS, ...overrides });
  expect(errorMessage).toMatch(expectedMessage);
  expect(errorMessage).not.toContain('s3cret');
});

test('CA certificates are read from their files', () => {
  const DATABASE_URL = `${REQUIRED_SETTINGS.DATABASE_URL}?sslrootcert=${CERT_PATH}`;
  expect(
    readSettings({ ...REQUIRED_SETTINGS, DATABASE_URL, SMTP_CA_FILE: CERT_PATH }),
  ).toMatchObject({
    DATABASE_URL: { ssl: { ca: certificate.cert } },
    SMTP_CA_FILE: certificate.cert,
  });
});
