import { expect } from '@playwright/test';

/** On the Workspace screen. `buttonName` is "Invite colleague" or "Invite partner". */
export async function sendInvitation(page, buttonName, email) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('button', { name: email })).toBeVisible();
}
