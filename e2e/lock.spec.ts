import { createEvidence } from './support/evidence';
import { getAlertRows, openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { answerPrompt, backgroundApp, getLockScreen, getSystemDialog, setLockMethod } from './support/phone';
import { signIn, signOut, submitCredentials } from './support/signIn';
import { writeTransaction } from './support/storePlatform';

test('the first sign-in shows Biometric setup, then the feed', async ({ page, store, user }) => {
  await writeTransaction(store);
  await page.goto('/');

  await submitCredentials(page, user);
  await expect(page.getByRole('heading', { name: 'Lock with Face ID' })).toBeVisible();
  await page.getByRole('button', { name: 'Use Face ID' }).click();
  await answerPrompt(page, 'success');

  await expect(getAlertRows(page)).toHaveCount(1);
  await expect(getSystemDialog(page)).toContainText('Would Like to Send You Notifications');
});

test('a phone with only a passcode locks with it', async ({ page, user }) => {
  await setLockMethod(page, 'passcode');
  await signIn(page, user, { enableLock: true });

  await page.reload();
  await expect(getSystemDialog(page)).toHaveAccessibleName('Passcode');
  await answerPrompt(page, 'success');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a phone without a passcode explains why there is no lock', async ({ page, user }) => {
  await setLockMethod(page, 'none');
  await page.goto('/');

  await submitCredentials(page, user);
  await expect(page.getByRole('heading', { name: 'This phone has no passcode' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue without a lock' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test.describe('with the lock on', () => {
  test.beforeEach(async ({ page, store, user }) => {
    await writeTransaction(store);
    await signIn(page, user, { enableLock: true });
  });

  /** Asserts that the lock leaves screen readers only its own controls, and that `content` returns after it. */
  async function expectLockToHide(page, content, awaySeconds = 31) {
    await expect(content).toBeVisible();
    await backgroundApp(page, awaySeconds);
    await answerPrompt(page, 'cancelled');
    await expect(page.locator('body')).toMatchAriaSnapshot(`
      - /children: equal
      - heading "Tillsight is locked"
      - text: Unlock to see your alerts.
      - button "Unlock with Face ID"
      - button "Sign out"
    `);
    await page.getByRole('button', { name: 'Unlock with Face ID' }).click();
    await answerPrompt(page, 'success');
    await expect(content).toBeVisible();
  }

  test('60 s in the background hides the feed until biometrics succeed', async ({ page }) => {
    await expectLockToHide(page, page.getByRole('button', { name: /Lakeview.*New$/ }), 60);
  });

  test('the lock hides every tab', async ({ page }) => {
    for (const name of ['Evidence', 'Review log', 'Settings']) {
      await page.getByRole('tab', { name }).click();
      await expectLockToHide(page, page.getByRole('heading', { name, exact: true }));
    }
  });

  test('the lock hides the sheets of the tabs', async ({ page, request, store, user }) => {
    await createEvidence(request, user, await writeTransaction(store));

    for (const [tab, button] of [
      ['Feed', 'Filters'],
      ['Feed', 'Last 7 days'],
      ['Evidence', 'Revoke'],
      ['Review log', 'Dates'],
      ['Settings', '1 assigned store'],
      ['Settings', 'Sign out'],
    ]) {
      await page.getByRole('tab', { name: tab }).click();
      await page.getByRole('button', { name: button }).click();
      await expectLockToHide(page, page.getByRole('dialog'));
      await page.getByRole('button', { name: 'Close' }).click();
    }
  });

  test('the lock hides Cashier patterns', async ({ page }) => {
    await page.getByRole('button', { name: 'Cashier patterns' }).click();

    await expectLockToHide(page, page.getByRole('heading', { name: 'Cashier patterns' }));
  });

  test('the lock hides the transaction and its Evidence sheet, and keeps the draft', async ({ page }) => {
    await openAlert(page);
    await expectLockToHide(page, page.getByRole('button', { name: 'Create evidence link' }));
    await page.getByRole('button', { name: 'Create evidence link' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Carton void');

    await expectLockToHide(page, page.getByRole('dialog'));

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Carton void');
  });

  test('the lock hides the player and pauses its clip', async ({ page }) => {
    await openAlert(page);
    await page.getByRole('button', { name: 'Watch clip', exact: true }).click();
    await expect(page.locator('video')).toHaveJSProperty('paused', false);

    await backgroundApp(page, 31);

    await expect(page.getByRole('heading')).toHaveText(['Tillsight is locked']);
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
    await expect(page.locator('video')).toHaveJSProperty('ended', false);
  });

  test('a cold start locks, and three failures offer the passcode', async ({ page }) => {
    await page.reload();
    await answerPrompt(page, 'failure');
    for (let attempt = 2; attempt <= 3; attempt++) {
      await page.getByRole('button', { name: 'Unlock with Face ID' }).click();
      await answerPrompt(page, 'failure');
    }

    await page.getByRole('button', { name: 'Use passcode' }).click();
    await answerPrompt(page, 'success');

    await expect(getLockScreen(page)).toBeHidden();
  });

  test('signing out from the Lock screen clears the lock setting', async ({ page, user }) => {
    await page.reload();
    await answerPrompt(page, 'cancelled');

    await signOut(page);
    await submitCredentials(page, user);

    await expect(page.getByRole('button', { name: 'Use Face ID' })).toBeVisible();
  });
});
