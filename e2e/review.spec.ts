import { subMinutes } from 'date-fns';

import { getAlertRows, openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { openAlertLink } from './support/phone';
import { countReviews, getVideo, getVideoState, watchClip } from './support/player';
import { signIn } from './support/signIn';
import { writeTransaction, writeTransactions } from './support/storePlatform';

/** Returns voided sales in feed order, whose only lines are "Item 0", "Item 1" and so on. Each opens at 0:05. */
function buildSales(saleCount) {
  return Array.from({ length: saleCount }, (_, index) => ({
    startedAt: subMinutes(new Date(), index + 1),
    lines: [{ description: `Item ${index}`, unit_price_cents: 100, flag: 'void' }],
    events: [{ kind: 'void', offsetSeconds: 8, lineIndex: 0 }],
  }));
}

test('watching for 5 s marks the alert reviewed and adds one entry to the log', async ({ page, store, user }) => {
  await writeTransaction(store);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Review log' }).click();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByText('You haven’t reviewed any alerts yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await openAlert(page);
  await expect(page.getByTestId('transaction-alert')).toContainText('New');

  await watchClip(page);

  await expect(page.getByText('Marked reviewed')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('transaction-alert')).toContainText('Reviewed by Morgan Lee');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getAlertRows(page)).toHaveAccessibleName(/, Reviewed$/);
  await page.getByRole('tab', { name: 'Review log' }).click();
  await expect(page.getByTestId('review-row')).toHaveAccessibleName(/^Morgan Lee, Void, Lakeview #114, .*M C[SD]T$/);
});

test('five transactions take one tap between each, and one Back returns to the feed', async ({ page, store, user }) => {
  const failedSale = { startedAt: subMinutes(new Date(), 2.5), clips: [{ status: 'failed' }] };
  await writeTransactions(store, [...buildSales(5), failedSale]);
  await signIn(page, user);
  await page.getByRole('radio', { name: /^To review/ }).click();
  await openAlert(page);
  await watchClip(page);

  for (let index = 0; index < 5; index++) {
    if (index > 0) await page.getByRole('button', { name: `Next alert · ${5 - index} left` }).click();
    await expect(page.getByTestId('player-receipt')).toContainText(`Item ${index}`);
    await expect(page.getByTestId('review-status')).toContainText('Reviewed');
  }

  await expect(page.getByText('End of the list · 1 alert has no video')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'To review 1' })).toBeVisible();
  await expect.poll(() => countReviews(user.id)).toBe(5);
});

test('opening another alert during playback stops the clip and restarts the 5 s', async ({ page, store, user }) => {
  const [, secondSale] = await writeTransactions(store, buildSales(2));
  await signIn(page, user);
  await openAlert(page);
  await watchClip(page);
  // Stalls the first clip after 3 s, so that a slow test run can't complete its review.
  await getVideo(page).evaluate((video: HTMLVideoElement) => {
    video.addEventListener('timeupdate', () => video.currentTime >= 8 && (video.playbackRate = 0));
  });
  await expect(getVideo(page)).toHaveJSProperty('playbackRate', 0);

  await openAlertLink(page, secondSale.alerts[0].id);

  await expect(page.locator('video')).toHaveCount(0);
  await expect(page.getByText('1 × Item 1')).toBeVisible();
  await watchClip(page);
  await expect(page.getByTestId('review-status')).toContainText('Reviewed');
  expect((await getVideoState(page)).currentTime).toBeGreaterThanOrEqual(10);
  await expect.poll(() => countReviews(user.id)).toBe(1);
});
