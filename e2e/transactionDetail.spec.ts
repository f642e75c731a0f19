import { createStore } from './support/accounts';
import { openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { openAlertLink, setOffline, waitUntilStored } from './support/phone';
import { countReviews } from './support/player';
import { signIn } from './support/signIn';
import { writeTransaction } from './support/storePlatform';

test('offline, an alert shows its receipt, asks for a connection and queues no review', async ({
  page,
  store,
  user,
}) => {
  const { alerts } = await writeTransaction(store);
  await signIn(page, user);
  await waitUntilStored(page, 'Carton, menthol 100s');
  await setOffline(page, true);

  await openAlert(page);
  await expect(page.getByText('1 × Carton, menthol 100s')).toBeVisible();
  await expect(page.getByText('Connect to watch clips')).toBeVisible();
  await page.getByRole('button', { name: 'Watch clip' }).click();

  await expect(page.getByTestId('current-video')).toContainText('Connect to watch clips');
  await expect(page.getByTestId('player-receipt')).toContainText('1 × Carton, menthol 100s');
  expect(await page.evaluate(() => localStorage.getItem('pending_reviews') ?? '')).not.toContain(alerts[0].id);
  expect(await countReviews(user.id)).toBe(0);
});

test('an alert of an unassigned store returns no data and shows the access message', async ({ page, store, user }) => {
  const { alerts } = await writeTransaction(await createStore(store.org_id, 'Airport Road'));
  await signIn(page, user);
  const response = page.waitForResponse((response) => response.url().endsWith(alerts[0].id) && !response.ok());

  await openAlertLink(page, alerts[0].id);

  expect(await (await response).json()).toEqual({ code: 'not_found', message: expect.any(String) });
  await expect(page.getByText('You no longer have access to this store.')).toBeVisible();
  await expect(page.getByText('Airport Road')).toHaveCount(0);
});
