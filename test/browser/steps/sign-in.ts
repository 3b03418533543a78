import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';

export const newAddress = (name) => `${name}.${randomBytes(4).toString('hex')}@example.com`;

/** From the sign-in screen, asks for a code and returns it with the link from the same mail. */
export async function askForCode(page, stack, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeVisible();

  const { text } = stack.mailsTo(email).findLast((mail) => mail.text.includes('/sign-in/'));
  return { code: /^\d{6}$/m.exec(text)[0], linkPath: /\/sign-in\/\w+/.exec(text)[0] };
}

export async function signInByScreens(page, stack, email) {
  const { code } = await askForCode(page, stack, email);
  const field = page.getByRole('textbox', { name: 'Six-digit code' });
  await field.fill(code);
  await expect(field).toBeHidden();
}

/** Takes an unknown address into the app: it founds `company` if given a `kind`, and else joins it. */
export async function signUp(page, stack, { email, name, company, kind }) {
  await signInByScreens(page, stack, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  if (kind) {
    await page.getByRole('textbox', { name: 'Company name' }).fill(company);
    await page.getByRole('radio', { name: kind }).click();
    await page.getByRole('button', { name: 'Create workspace' }).click();
  } else {
    await page.getByRole('group', { name: company }).getByRole('button', { name: 'Join' }).click();
  }
  await expect(page.getByLabel('Main navigation')).toBeVisible();
}
