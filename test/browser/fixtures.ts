import { test as base, expect } from '@playwright/test';
import { ok, createFixtures } from '../world';
import { startProductionStack } from './production-stack';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1440, height: 900 } };

export const test = base.extend({
  stack: [
    async ({ browserName: _ }, use) => {
      const stack = await startProductionStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  world: ({ stack }, use) => use(createFixtures(stack)),

  /** Opens a path in a browser of its own, signed in as `person` if there is one. */
  async open({ browser, stack }, use) {
    const contexts = [];
    const crashes = [];
    const policyViolations = [];

    await use(async (person?, path = '/', options = {}) => {
      const context = await browser.newContext({
        ...DESK,
        baseURL: stack.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Amsterdam',
        storageState: person ? await signedIn(person, stack.url) : undefined,
        ...options,
      });
      contexts.push(context.on('weberror', (crash) => crashes.push(crash.error())));
      await collectPolicyViolations(context, policyViolations);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(policyViolations).toEqual([]);
    expect(crashes).toEqual([]);
  },
});

async function collectPolicyViolations(context, violations) {
  await context.exposeFunction('recordPolicyViolation', (violation) => violations.push(violation));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
      globalThis.recordPolicyViolation({ effectiveDirective, blockedURI, sourceFile }),
    ),
  );
}

async function signedIn(person, origin) {
  const localStorage = [
    { name: 'wayload.token', value: person.token },
    { name: 'wayload.user', value: JSON.stringify(await ok(person.get('/me'))) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
