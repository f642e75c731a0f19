import { addDays } from 'date-fns';

import { createStore, createUser } from './support/accounts';
import { runSql } from './support/database';
import { getAlertRows, openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { backgroundApp, readDeviceMutes, readPhoneStorage, setOffline, waitUntilStored } from './support/phone';
import { expireSessions, signIn, signOut } from './support/signIn';
import { writeTransaction } from './support/storePlatform';

const RECEIPT_TEXT = 'Coffee 16 oz';

test.describe('with a cached feed', () => {
  test.beforeEach(async ({ page, store, user }) => {
    await writeTransaction(store);
    await signIn(page, user, { allowPush: true });
    await waitUntilStored(page, RECEIPT_TEXT);
  });

  test('an offline cold start two days later shows the feed and an unopened receipt', async ({ page }) => {
    await setOffline(page, true);
    await page.clock.setSystemTime(addDays(new Date(), 2));

    await page.reload();
    await expect(page.getByText('You’re offline')).toBeVisible();
    await openAlert(page);

    await expect(page.getByText(RECEIPT_TEXT)).toBeVisible();
  });

  test('an expired session returns to Sign-in and keeps the cache', async ({ page, user }) => {
    await expireSessions(user.id);

    await backgroundApp(page, 1);

    await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
    expect(await readPhoneStorage(page)).toContain(RECEIPT_TEXT);
  });

  test('a disabled user is signed out and the cache is erased', async ({ page, user }) => {
    await runSql(`UPDATE user_profiles SET active = false WHERE id = '${user.id}'`);

    await backgroundApp(page, 1);

    await expect(page.getByText('Account disabled — contact your organization')).toBeVisible();
    await expect.poll(() => readPhoneStorage(page)).not.toContain('Lakeview');
  });

  test('an offline sign-out erases the cache, and deletes the device token on reconnect', async ({ page, user }) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await setOffline(page, true);

    await signOut(page);
    await expect.poll(() => readPhoneStorage(page)).not.toContain('Lakeview');
    expect(await readDeviceMutes(user.id)).toBe('{}');
    await setOffline(page, false);

    await expect.poll(() => readDeviceMutes(user.id)).toBe('');
  });
});

test('losing a store removes its alerts from the feed and from storage', async ({ page, store }) => {
  const lostStore = await createStore(store.org_id, 'Airport Road');
  const user = await createUser([store, lostStore]);
  await Promise.all([writeTransaction(store), writeTransaction(lostStore)]);
  await signIn(page, user);
  await waitUntilStored(page, RECEIPT_TEXT);

  await runSql(`UPDATE user_profiles SET store_ids = '{${store.id}}' WHERE id = '${user.id}'`);
  await backgroundApp(page, 1);

  await expect(getAlertRows(page)).toHaveText([/Lakeview/]);
  await expect.poll(() => readPhoneStorage(page)).not.toContain('Airport Road');
});
