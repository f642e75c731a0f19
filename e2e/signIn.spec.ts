import { runSql } from './support/database';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/phone';
import { signIn, submitCredentials } from './support/signIn';

test('a wrong password shows the error and stays on Sign-in', async ({ page, user }) => {
  await page.goto('/');

  await submitCredentials(page, { ...user, password: 'incorrect' });

  await expect(page.getByText('Wrong phone number or password')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a disabled account is told to contact its organization', async ({ page, user }) => {
  await runSql(`UPDATE user_profiles SET active = false WHERE id = '${user.id}'`);
  await page.goto('/');

  await submitCredentials(page, user);

  await expect(page.getByText('Account disabled — contact your organization')).toBeVisible();
});

test('signing in offline shows "No connection"', async ({ page, user }) => {
  await page.goto('/');
  await setOffline(page, true);

  await submitCredentials(page, user);

  await expect(page.getByText('No connection')).toBeVisible();
});

test('the session survives a restart', async ({ page, user }) => {
  await signIn(page, user);

  await page.reload();

  await expect(page.getByText('Northline Fuel & Market')).toBeVisible();
});
