import type { Page } from '@playwright/test';

import { createUser } from './support/accounts';
import { buildFlaggedSale, buildNumberedVoids, getAlertRows, openAlert, scrollToAlert } from './support/feed';
import { configurePreview, expect, test } from './support/fixtures';
import { watchClip } from './support/player';
import { signIn } from './support/signIn';
import { writeTransaction, writeTransactions } from './support/storePlatform';

/** Watches the clip of the row with `text` until it is reviewed, and returns to the feed. */
async function reviewAlert(page: Page, text: string) {
  await openAlert(page, text);
  await watchClip(page);
  await expect(page.getByText('Marked reviewed')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('row 120 is ticked, at the same scroll position, after its review', async ({ page, store, user }) => {
  await writeTransactions(store, buildNumberedVoids(130));
  await signIn(page, user);
  await page.getByRole('radio', { name: 'To review 130' }).click();
  const row = await scrollToAlert(page, '$120.00');
  const expectedBox = await row.boundingBox();

  await reviewAlert(page, '$120.00');

  await expect(row).toHaveAccessibleName(/, Reviewed$/);
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('a colleague\'s review updates the tick and the "To review" count on both phones', async ({
  page,
  browser,
  store,
  user,
}) => {
  await writeTransactions(store, buildNumberedVoids(2));
  await signIn(page, user);
  await expect(page.getByRole('radio', { name: 'To review 2' })).toBeVisible();
  const colleagueContext = await browser.newContext();
  await configurePreview(colleagueContext);
  const colleaguePage = await colleagueContext.newPage();
  await signIn(colleaguePage, await createUser([store], 'Sam Ortiz'));

  await reviewAlert(colleaguePage, '$2.00');

  for (const phone of [page, colleaguePage]) {
    await expect(getAlertRows(phone, '$2.00')).toHaveAccessibleName(/, Reviewed$/);
    await expect(phone.getByRole('radio', { name: 'To review 1' })).toBeVisible();
  }
  await colleagueContext.close();
});

test('reviewing the last alert leaves the queue all caught up', async ({ page, store, user }) => {
  await writeTransaction(store);
  await signIn(page, user);
  await page.getByRole('radio', { name: 'To review 1' }).click();

  await reviewAlert(page, '$42.99');

  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
});

test('a finished queue says how many alerts have no video', async ({ page, store, user }) => {
  await writeTransactions(store, [buildFlaggedSale('void', 100), { clips: [{ status: 'failed' }] }, { clips: [] }]);
  await signIn(page, user);
  await page.getByRole('radio', { name: 'To review 3' }).click();

  await reviewAlert(page, '$1.00');

  await expect(page.getByText('All caught up. 2 alerts have no video.')).toBeVisible();
  await expect(getAlertRows(page, /Clip unavailable|No video/)).toHaveCount(2);
});
