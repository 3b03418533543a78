import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';
import { PEOPLE, type Person } from '@wayload/dev-server/demo/companies';
import { seedDemo } from '@wayload/dev-server/demo/seed';
import { latestCodeTo } from '@wayload/dev-server/sign-in-code';
import makeCertificate from '../browser/certificate';
import { chromiumOptions } from '../browser/chromium';
import { startProductionStack } from '../browser/production-stack';
import { saveImage } from './save-image';
import { captureBoard, captureDriverScreens, captureShipment } from './screens';

type Stack = Awaited<ReturnType<typeof startProductionStack>>;

const DESK_VIEWPORT = { width: 1440, height: 900 };
const PHONE_VIEWPORT = { width: 390, height: 844 };

async function saveScreenshots(browser: Browser, stack: Stack): Promise<void> {
  async function signIn({ email }: Person, viewport: ViewportSize): Promise<Page> {
    const page = await browser.newPage({
      baseURL: stack.url,
      viewport,
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      timezoneId: 'Europe/Amsterdam',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
    });
    await page.goto('/');
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
    await codeField.waitFor();
    await codeField.fill(latestCodeTo(email, stack.mailsTo(email)));
    await page.getByLabel('Main navigation').first().waitFor();
    return page;
  }

  const deskPage = await signIn(PEOPLE.dorota, DESK_VIEWPORT);
  await saveImage('board', [await captureBoard(deskPage)]);
  await saveImage('shipment', [await captureShipment(deskPage)]);
  await deskPage.close();

  const phonePage = await signIn(PEOPLE.piotr, PHONE_VIEWPORT);
  await saveImage('driver', await captureDriverScreens(phonePage));
}

const removeCertificate = await makeCertificate();
const stack = await startProductionStack();
try {
  await seedDemo(stack.databaseUrl);
  const browser = await chromium.launch(chromiumOptions());
  await saveScreenshots(browser, stack).finally(() => browser.close());
} finally {
  await stack.stop();
  await removeCertificate();
}
