import { expect } from '@playwright/test';

/**
 * A page object whose controls are found by translation key, so that it works in every language.
 * Each action resolves once the app has loaded and rendered its result.
 */
export function createAppPage(page, t) {
  const pendingRequests = trackPendingRequests(page);
  const dialog = page.getByRole('dialog');
  // Excludes a busy button's spinner, which stays visible while a confirmation is open.
  const spinners = page
    .getByLabel(t('common.loading'), { exact: true })
    .and(page.locator(':not(button *):visible'));

  async function waitUntilSettled() {
    await expect(async () => {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      expect([...pendingRequests].map((request) => request.url())).toEqual([]);
      expect(await spinners.count()).toBe(0);
    }).toPass({ intervals: [25], timeout: 20_000 });
  }

  /** Searches the topmost dialog if one is open, and otherwise the screen. */
  async function findControl(role, options) {
    const scope = (await dialog.count()) > 0 ? dialog.last() : page.getByRole('main');
    return scope.getByRole(role, options).first();
  }

  async function clickControl(role, options) {
    await (await findControl(role, options)).click();
    await waitUntilSettled();
  }

  const pressButton = (key, values?) =>
    clickControl('button', { name: t(key, values), exact: true });

  const hasControl = (role, key) =>
    page
      .getByRole(role, { name: t(key), exact: true })
      .first()
      .isVisible();

  async function closeDialog() {
    await page.keyboard.press('Escape');
    await waitUntilSettled();
  }

  return {
    page,
    t,
    waitUntilSettled,
    hasControl,
    pressButton,
    closeDialog,
    /** For rows and cards, whose name is all of their text. */
    pressRow: (text) => clickControl('button', { name: text }),
    selectTab: (key) => clickControl('tab', { name: t(key) }),
    selectRadio: (text) => clickControl('radio', { name: text }),

    async fillField(key, value) {
      await (await findControl('textbox', { name: t(key), exact: true })).fill(value);
      await waitUntilSettled();
    },

    async uploadFile(buttonKey, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: t(buttonKey), exact: true }).click(),
      ]);
      await chooser.setFiles(file);
      await expect(page.getByText(file.name)).toBeVisible();
      await waitUntilSettled();
    },

    /** Resets the navigation state to `path`, as the browser's Back button does: no page load. */
    async navigateTo(path) {
      await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
      await waitUntilSettled();
      // A confirmation is global state, so it stays open after its screen unmounts.
      if (await dialog.isVisible()) await closeDialog();
    },
  };
}

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/') && pathname !== '/api/events') requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}
