import { buildFlaggedSale, buildNumberedVoids, getAlertRows, getNewAlertsPill, scrollToAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { setOffline, shiftClock, waitUntilStored } from './support/phone';
import { signIn } from './support/signIn';
import { setClipStatus, writeTransaction, writeTransactions } from './support/storePlatform';

const LIVE_ALERT_TIMEOUT_MS = 5000;

test('a new alert shows the "1 new" pill, which puts the alert at the top', async ({ page, store, user }) => {
  await writeTransactions(store, buildNumberedVoids(30));
  await signIn(page, user);
  await scrollToAlert(page, '$20.00');

  await writeTransaction(store, buildFlaggedSale('refund', 8640));
  await page.getByRole('button', { name: '1 new' }).click({ timeout: LIVE_ALERT_TIMEOUT_MS });

  await expect(getAlertRows(page, '$86.40')).toBeInViewport();
  const newRowBox = await getAlertRows(page, '$86.40').boundingBox();
  const previousFirstRowBox = await getAlertRows(page, '$1.00').boundingBox();
  expect(newRowBox!.y).toBeLessThan(previousFirstRowBox!.y);
  await expect(getNewAlertsPill(page)).toBeHidden();
});

test('alerts that arrive during reading change only the pill, which counts those that match', async ({
  page,
  store,
  user,
}) => {
  await writeTransactions(store, buildNumberedVoids(30));
  await signIn(page, user);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Void' }).click();
  await page.getByRole('button', { name: 'Show alerts' }).click();
  const row = await scrollToAlert(page, '$20.00');
  const expectedBox = await row.boundingBox();

  await writeTransaction(store, buildFlaggedSale('refund', 8640));
  await writeTransactions(store, [buildFlaggedSale('void', 4299), buildFlaggedSale('void', 1119)]);

  await expect(page.getByRole('radio', { name: 'To review 32' })).toBeVisible();
  await expect(getNewAlertsPill(page)).toHaveAccessibleName('2 new');
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('polling shows the pill while the stream is blocked', async ({ page, store, user }) => {
  await page.route('**/alerts/stream*', (route) => route.abort());
  await signIn(page, user);
  await expect(page.getByText('No alerts for these filters.')).toBeVisible();

  await writeTransaction(store);

  await expect(getNewAlertsPill(page)).toHaveAccessibleName('1 new');
});

test('alerts raised while offline reach the pill on reconnection', async ({ page, store, user }) => {
  await writeTransaction(store);
  await signIn(page, user);
  await waitUntilStored(page, 'Coffee 16 oz');
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText('You’re offline. Showing saved data.')).toBeVisible();

  await writeTransactions(store, buildNumberedVoids(2));
  await setOffline(page, false);

  await expect(getNewAlertsPill(page)).toHaveAccessibleName('2 new');
  await expect(getAlertRows(page)).toHaveCount(1);
});

test("a row's thumbnail appears when its clip becomes ready", async ({ page, store, user }) => {
  const transaction = await writeTransaction(store, { clips: [{ status: 'processing' }] });
  await signIn(page, user);
  await expect(getAlertRows(page, 'Processing…')).toBeVisible();

  await setClipStatus(transaction.clips[0].id, 'ready');

  await expect(getAlertRows(page).getByTestId('clip-thumbnail')).toBeVisible();
});

test('thumbnails renew their URLs after 61 idle minutes', async ({ page, store, user }) => {
  await writeTransactions(store, buildNumberedVoids(40));
  // The fake S3 server ignores expiry, so the test marks the feed's URLs in order to refuse them later.
  await page.route(/\/alerts\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const alert of json.items) alert.thumbnail_url += `&original=${alert.id}`;
    await route.fulfill({ response, json });
  });
  await signIn(page, user);
  await expect(getAlertRows(page, '$1.00')).toBeVisible();

  await page.route(/&original=/, (route) => route.fulfill({ status: 403 }));
  await shiftClock(page, 61 * 60);
  const image = (await scrollToAlert(page, '$35.00')).locator('img');

  await expect(image).not.toHaveAttribute('src', /&original=/);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  await expect(image).toBeInViewport();
});
