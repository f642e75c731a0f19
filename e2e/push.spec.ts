import { createUser } from './support/accounts';
import { runSql } from './support/database';
import { expect, test } from './support/fixtures';
import {
  answerPrompt,
  getLockScreen,
  getPushBanner,
  openAlertLink,
  readDeviceMutes,
  setAppState,
  shiftClock,
} from './support/phone';
import { expireSessions, signIn, submitCredentials } from './support/signIn';
import { writeTransaction } from './support/storePlatform';

const RECEIPT_TEXT = 'Coffee 16 oz';

test('a push tapped while locked opens its transaction after the unlock', async ({ page, store, user }) => {
  await signIn(page, user, { enableLock: true, allowPush: true });
  await setAppState(page, 'background');
  await shiftClock(page, 60);

  await writeTransaction(store);
  await getPushBanner(page).click();
  await setAppState(page, 'active');
  await expect(getLockScreen(page)).toBeVisible();
  await expect(page.getByText(RECEIPT_TEXT)).toHaveCount(0);
  await answerPrompt(page, 'success');

  await expect(page.getByText(RECEIPT_TEXT)).toBeVisible();
});

test('a link that launches the locked app opens once, after the unlock', async ({ page, store, user }) => {
  const { alerts } = await writeTransaction(store);
  await signIn(page, user, { enableLock: true });

  await page.goto(`/alerts/${alerts[0].id}`);
  await answerPrompt(page, 'success');
  await expect(page.getByText(RECEIPT_TEXT)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a link opened while signed out opens after the sign-in', async ({ page, store, user }) => {
  const { alerts } = await writeTransaction(store);
  await page.goto(`/alerts/${alerts[0].id}`);

  await submitCredentials(page, user);
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText(RECEIPT_TEXT)).toBeVisible();
});

test('a link closes the open sheet', async ({ page, store, user }) => {
  const { alerts } = await writeTransaction(store);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: '1 assigned store' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await openAlertLink(page, alerts[0].id);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(RECEIPT_TEXT)).toBeVisible();
});

test('a muted type gets no push after a relaunch', async ({ page, store, user }) => {
  await signIn(page, user, { allowPush: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'No sale' }).click();
  await expect.poll(() => readDeviceMutes(user.id)).toBe('{no_sale}');
  await Promise.all([page.waitForResponse((response) => response.request().method() === 'PUT'), page.reload()]);

  await writeTransaction(store, {
    events: [
      { kind: 'no_sale', offsetSeconds: 1 },
      { kind: 'refund', offsetSeconds: 5, lineIndex: 0 },
    ],
  });

  await expect(getPushBanner(page)).toContainText('Refund · $1.79');
  expect(await readDeviceMutes(user.id)).toBe('{no_sale}');
});

test("the next user on the phone gets neither the previous user's pushes nor their mutes", async ({
  page,
  store,
  user,
}) => {
  const nextUser = await createUser([store], 'Sam Okafor');
  const readToken = () => page.evaluate(() => localStorage.getItem('fakePush:token'));
  await signIn(page, user, { allowPush: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Void' }).click();
  await expect.poll(() => readDeviceMutes(user.id)).toBe('{void}');
  await expireSessions(user.id);
  await page.reload();

  await submitCredentials(page, nextUser);
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect.poll(() => readDeviceMutes(nextUser.id)).toBe('{}');
  expect(await runSql(`SELECT user_id FROM device_tokens WHERE token = '${await readToken()}'`)).toBe(nextUser.id);
});

test('allowing notifications in system settings removes the notice', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Notifications off in system settings')).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(page.getByText('Notifications off in system settings')).toBeHidden();
});
