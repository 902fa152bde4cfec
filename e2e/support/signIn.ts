import { mailedCode } from '@knotyard/server/test/support/accounts';
import { expect } from '@playwright/test';

/** Goes through the open sign-in sheet. A newcomer keeps their made-up name. */
export const completeSignIn = async (page, server, email) => {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Email address').fill(email);
  await sheet.getByRole('button', { name: 'Email me a code' }).click();

  const codeField = sheet.getByLabel('Code', { exact: true });
  await expect(codeField).toBeVisible();
  const answered = page.waitForResponse('**/auth/signin');
  await codeField.fill(mailedCode(server, email));

  const { user } = await (await answered).json();
  if (!user.profileChosen) {
    await sheet.getByRole('button', { name: 'Not now' }).click();
  }
  await expect(sheet).toBeHidden();
};

/** Opens the app, signs in by a mailed code, and ends on Discover. */
export const signIn = async (page, server, email) => {
  await page.goto('/me');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await completeSignIn(page, server, email);
  await page.getByRole('tab', { name: 'Discover' }).click();
};
