import { API_HEADER } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { expect, test } from 'vitest';
import { createHttpsMiddleware } from './https-middleware';

const PUBLIC_URL = 'https://wayload.example';
const HTTPS_HEADERS = { 'X-Forwarded-Proto': 'https' };

const server = await testServer({
  middleware: [createHttpsMiddleware(PUBLIC_URL)],
  trustProxy: 'loopback',
});

async function fetchPageHeaders(sentryDsn?) {
  const sendPage = (_request, response) => response.send('A page');
  const middleware = [createHttpsMiddleware(PUBLIC_URL, sentryDsn), sendPage];
  const { url } = await server.startSecondServer({ middleware });
  return (await fetch(url, { headers: HTTPS_HEADERS, redirect: 'manual' })).headers;
}

test.each(['/api/me', '/API/me'])('%s is refused over HTTP, not redirected', async (path) => {
  const response = await fetch(server.url + path, { redirect: 'manual' });
  expect(await response.json()).toMatchObject({ status: 403, code: 'https_required' });
  expect(response.headers.has(API_HEADER)).toBe(true);
});

test('a write over HTTP changes nothing', async () => {
  const user = await server.person('Bram Jansen');
  await user.patch('/me', { name: 'Changed' });
  expect((await user.get('/me', undefined, HTTPS_HEADERS)).body.name).toBe('Bram Jansen');
});

test('the health check is served over HTTP', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('a page requested over HTTP redirects to the public URL', async () => {
  const { status, headers } = await fetch(`${server.url}/shipments?q=a`, { redirect: 'manual' });
  expect([status, headers.get('Location')]).toEqual([308, `${PUBLIC_URL}/shipments?q=a`]);
});

test('X-Forwarded-Proto from an untrusted proxy is ignored', async () => {
  const { anonymous } = await server.startSecondServer({ trustProxy: '192.0.2.1' });
  expect((await anonymous.get('/me', undefined, HTTPS_HEADERS)).status).toBe(403);
});

test('an API response has the HSTS and nosniff headers', async () => {
  const { headers } = await server.anonymous.get('/me', undefined, HTTPS_HEADERS);
  expect(headers.get('Strict-Transport-Security')).toContain('max-age=31536000');
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
});

test('a page has the HSTS header', async () => {
  const headers = await fetchPageHeaders();
  expect(headers.get('Strict-Transport-Security')).toContain('max-age=31536000');
});

test("a page's Content-Security-Policy allows no other origin", async () => {
  const headers = await fetchPageHeaders();
  expect(headers.get('Content-Security-Policy')).toContain("default-src 'none';script-src 'self';");
  expect(headers.get('Content-Security-Policy')).not.toMatch(/http|\*/);
});

test("a Sentry DSN adds its origin to the policy's connect-src", async () => {
  const headers = await fetchPageHeaders('https://key@sentry.example/7');
  expect(headers.get('Content-Security-Policy')).toContain(
    "connect-src 'self' blob: https://sentry.example;",
  );
});
