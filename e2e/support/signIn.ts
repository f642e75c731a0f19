import { expect, type Page } from '@playwright/test';

import { runSql } from './database';
import { answerPrompt } from './phone';

interface Credentials {
  phone: string;
  password: string;
}

export async function submitCredentials(page: Page, { phone, password }: Credentials) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app, passes Biometric setup and ends on the feed. Push is denied by default: a banner covers the header. */
export async function signIn(page: Page, credentials: Credentials, { enableLock = false, allowPush = false } = {}) {
  await page.goto('/');
  await page.evaluate((value) => localStorage.setItem('fakePush:permission', value), allowPush ? 'granted' : 'denied');
  await submitCredentials(page, credentials);
  const registration = allowPush && page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: enableLock ? /^Use / : 'Not now' }).click();
  if (enableLock) await answerPrompt(page, 'success');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await registration;
}

/** Presses "Sign out" on the current screen, and confirms. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog', { name: 'Sign out?' }).getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

export async function expireSessions(userId: string) {
  await runSql(`UPDATE sessions SET expires_at = now() - interval '1 minute' WHERE user_id = '${userId}'`);
}
