import type { Page } from '@playwright/test';

import type { Login, Registration } from '../../../dev/seed/apiUser';

/** Taps Sign in, and resolves to the popup that stands in for the system browser. */
export async function openSignInPage(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return popup;
}

export async function signInThroughPages(page: Page, { email, password }: Login): Promise<void> {
  const popup = await openSignInPage(page);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}

export async function registerThroughPages(page: Page, { displayName, email, password }: Registration): Promise<void> {
  const popup = await openSignInPage(page);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await popup.getByLabel('Your name').fill(displayName);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await popup.getByRole('button', { name: 'Create account' }).click();
  await popup.getByRole('link', { name: 'Continue' }).click();
}
