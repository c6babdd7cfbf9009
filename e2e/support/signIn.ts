import type { Page } from '@playwright/test';

import { receiveSignInCode } from './mail';

/** Completes the sign-in screens with the code that the server mails to `email`. */
export async function signInWithMailedCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function signInWithPassword(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
