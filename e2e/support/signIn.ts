import { expect, type Page } from '@playwright/test';

interface Credentials {
  phone: string;
  password: string;
}

export async function submitCredentials(page: Page, { phone, password }: Credentials) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app and ends on the feed. */
export async function signIn(page: Page, credentials: Credentials) {
  await page.goto('/');
  await submitCredentials(page, credentials);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
}
