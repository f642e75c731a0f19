import { randomUUID } from 'node:crypto';

import { subDays, subSeconds } from 'date-fns';

import { createUser, type TestStore } from './support/accounts';
import { insertRows } from './support/database';
import { buildNumberedVoids } from './support/feed';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { writeTransactions } from './support/storePlatform';

async function insertReviews(store: TestStore, reviewerName: string, count: number, newestAt: Date) {
  const reviewer = await createUser([store], reviewerName);
  const transactions = await writeTransactions(store, buildNumberedVoids(count));
  const reviews = transactions.map(({ alerts }, index) => ({
    id: randomUUID(),
    alert_id: alerts[0].id,
    user_id: reviewer.id,
    reviewed_at: subSeconds(newestAt, index),
    source: 'clip_watch',
  }));
  await insertRows({ reviews });
}

test.beforeEach(async ({ page, store, user }) => {
  await insertReviews(store, 'Sam Ortiz', 14, subDays(new Date(), 2));
  await insertReviews(store, 'Alex Chen', 1, subDays(new Date(), 3));
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Review log' }).click();
  await expect(page.getByText('Sam Ortiz').first()).toBeVisible();
});

test("a log at its top shows the day's first review on return", async ({ page, store }) => {
  await page.getByRole('tab', { name: 'Feed' }).click();

  await insertReviews(store, 'Tess Wong', 1, new Date());
  await page.getByRole('tab', { name: 'Review log' }).click();

  await expect(page.getByText('Tess Wong')).toBeInViewport();
});

test('a scrolled log keeps its position when newer reviews load', async ({ page, store }) => {
  const list = page.getByTestId('review-list');
  const oldestEntry = page.getByText('Alex Chen');
  await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await expect(oldestEntry).toBeInViewport();
  const initialHeight = await list.evaluate((element) => element.scrollHeight);
  await page.getByRole('tab', { name: 'Feed' }).click();

  await insertReviews(store, 'Tess Wong', 10, new Date());
  await page.getByRole('tab', { name: 'Review log' }).click();

  await expect.poll(() => list.evaluate((element) => element.scrollHeight)).toBeGreaterThan(initialHeight + 400);
  await expect(oldestEntry).toBeInViewport();
});
