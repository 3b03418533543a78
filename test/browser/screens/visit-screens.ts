import { expect, test } from '@playwright/test';
import { translatorFor } from '@wayload/core';
import { groupBy } from 'es-toolkit';
import { createAppPage } from './app-page';
import { SCREENS } from './catalogue';
import { buildPath } from './routes';
import { seedScreens } from './seed';

const LOCALES = { en: 'en-GB', de: 'de-DE', pl: 'pl-PL' };

/**
 * Seeds once, then shows each of `screens` in each of its states and awaits `onState(page, name)`.
 * The app is loaded once per viewer. Other options (`viewport`, `colorScheme`) go to the browser.
 */
export async function visitScreens({ world, open }, options, onState) {
  const { screens = SCREENS, language = 'en', ...contextOptions } = options;
  const seed = await seedScreens(world, language);
  const screensByViewer = groupBy(screens, ({ viewer }) => viewer);

  for (const [viewer, viewerScreens] of Object.entries(screensByViewer)) {
    const page = await open(seed.viewers[viewer], 'about:blank', {
      locale: LOCALES[language],
      ...contextOptions,
    });
    const app = createAppPage(page, translatorFor(language));
    await page.goto(buildPath(viewerScreens[0], seed));
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();

    for (const screen of viewerScreens) await visitScreen(app, screen, seed, onState);
    await page.close();
  }
}

async function visitScreen(app, screen, seed, onState) {
  await test.step(screen.name, async () => {
    await app.navigateTo(buildPath(screen, seed));
    await onState(app.page, screen.name);
  });
  for (const [stateName, enterState] of Object.entries(screen.states ?? {})) {
    const name = `${screen.name}, ${stateName}`;
    await test.step(name, async () => {
      await enterState(app, seed);
      await onState(app.page, name);
    });
  }
}
