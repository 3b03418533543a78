import AxeBuilder from '@axe-core/playwright';
import { difference, partition } from 'es-toolkit';
import { DESK, expect, PHONE, test } from './fixtures';
import { SCREENS } from './screens/catalogue';
import { MEMBER_ROUTES, VISITOR_ROUTES } from './screens/routes';
import { visitScreens } from './screens/visit-screens';

const LAYOUTS = {
  'on a phone in dark mode': { ...PHONE, colorScheme: 'dark' },
  'at a desk in light mode': { ...DESK, colorScheme: 'light' },
};

// Chromium logs these for software WebGL, and for requests made in the offline states.
const IGNORED_CONSOLE_PATTERN = /GL Driver Message|ERR_INTERNET_DISCONNECTED/;

test.describe.configure({ mode: 'parallel' });

/** Uses `AxeBuilder` only for the first run on `page`, because it re-injects axe every time. */
async function runAxe(page) {
  const options = { resultTypes: ['violations'] };
  return (await page.evaluate(() => 'axe' in globalThis))
    ? page.evaluate((runOptions) => globalThis.axe.run(runOptions), options)
    : new AxeBuilder({ page }).options(options).analyze();
}

async function findViolations(page) {
  const { violations } = await runAxe(page);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

async function drainConsoleWarnings(page) {
  const messages = await page.consoleMessages();
  await page.clearConsoleMessages();
  return messages
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .filter((message) => !IGNORED_CONSOLE_PATTERN.test(message.text()))
    .map((message) => `${message.text()} (${message.location().url})`);
}

function findMissingRoutes(routes, screens) {
  const catalogueRoutes = screens.map(({ route }) => route);
  return difference(Object.keys(routes), catalogueRoutes);
}

test('the catalogue has a screen for every route', () => {
  const [visitorScreens, memberScreens] = partition(SCREENS, ({ viewer }) => viewer === 'visitor');

  expect(findMissingRoutes(VISITOR_ROUTES, visitorScreens)).toEqual([]);
  expect(findMissingRoutes(MEMBER_ROUTES, memberScreens)).toEqual([]);
});

for (const [layout, options] of Object.entries(LAYOUTS)) {
  test(`no screen has an axe violation or a console warning ${layout}`, async ({ world, open }) => {
    test.slow();
    await visitScreens({ world, open }, options, async (page, name) => {
      expect.soft(await findViolations(page), name).toEqual([]);
      expect.soft(await drainConsoleWarnings(page), name).toEqual([]);
    });
  });
}
