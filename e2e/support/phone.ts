import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { runSql } from './database';

const PROMPT_BUTTONS = { success: 'Simulate a match', failure: 'Simulate a mismatch', cancelled: 'Cancel' };

export function getSystemDialog(page: Page) {
  return page.getByRole('alertdialog');
}

export function getLockScreen(page: Page) {
  return page.getByRole('heading', { name: 'Tillsight is locked' });
}

export function getPushBanner(page: Page) {
  return page.getByRole('link', { name: /^Notification/ });
}

export async function answerPrompt(page: Page, result: keyof typeof PROMPT_BUTTONS) {
  await getSystemDialog(page).getByRole('button', { name: PROMPT_BUTTONS[result] }).click();
}

/** Sets what the fake phone verifies its owner with. Call it before the page loads. */
export async function setLockMethod(page: Page, method: string) {
  await page.addInitScript((value) => localStorage.setItem('fakeBiometricService:method', value), method);
}

export async function setAppState(page: Page, appState: 'active' | 'background') {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** Moves `Date.now` by `offsetSeconds`. Playwright's clock would also replace the timers that animations run on. */
export async function shiftClock(page: Page, offsetSeconds: number) {
  await page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, offsetSeconds * 1000);
}

/** Leaves the app for `durationSeconds` on the phone's clock, then returns to it. */
export async function backgroundApp(page: Page, durationSeconds: number) {
  await setAppState(page, 'background');
  await shiftClock(page, durationSeconds);
  await setAppState(page, 'active');
}

/** Cuts or restores the connection to the server. The preview's own files still load, as an installed app's do. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);
  await page.evaluate(() => Reflect.get(navigator, 'connection').dispatchEvent(new Event('change')));
}

/** Delivers an alert link to the running app. In a browser, expo-linking reads the address on each message event. */
export async function openAlertLink(page: Page, alertId: string) {
  await page.evaluate((path) => {
    history.replaceState(null, '', path);
    dispatchEvent(new MessageEvent('message'));
    history.replaceState(null, '', '/');
  }, `/alerts/${alertId}`);
}

/** Returns the `muted_types` of each of the user's device tokens, one a line. */
export function readDeviceMutes(userId: string) {
  return runSql(`SELECT muted_types FROM device_tokens WHERE user_id = '${userId}'`);
}

/** Returns everything that the app has stored on the phone. */
export function readPhoneStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

export async function waitUntilStored(page: Page, text: string) {
  await expect.poll(() => readPhoneStorage(page)).toContain(text);
}
