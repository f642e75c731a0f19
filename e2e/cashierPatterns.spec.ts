import type { Page, Route } from '@playwright/test';
import { subDays } from 'date-fns';

import { createCashier } from './support/accounts';
import { getAlertRows, openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { writeTransaction, writeTransactions } from './support/storePlatform';

const STATS_URL_PATTERN = '**/cashiers/stats?*';

// Dana has 7 voids in 100 transactions, of which 2 are 10 days old. Omar has 2 voids in 400.
test.beforeEach(async ({ store }) => {
  const byOmar = { transaction: { cashier_id: (await createCashier(store.id, 'Omar K.')).id } };
  const unflagged = { lines: [], events: [], tenders: [], clips: [] };
  await writeTransactions(store, [
    ...Array(5).fill({}),
    ...Array(2).fill({ startedAt: subDays(new Date(), 10) }),
    { startedAt: subDays(new Date(), 40) },
    { events: [{ kind: 'no_sale', offsetSeconds: 1 }] },
    ...Array(92).fill(unflagged),
    ...Array(2).fill(byOmar),
    ...Array(398).fill({ ...unflagged, ...byOmar }),
  ]);
});

/** Opens the void patterns from the feed, and returns Dana's row. */
async function openVoidPatterns(page: Page, period: string) {
  await page.getByRole('button', { name: 'Cashier patterns' }).click();
  await page.getByRole('radio', { name: period }).click();
  await page.getByRole('radio', { name: 'Void' }).click();
  return page.getByRole('button', { name: /^Dana R\., Lakeview/ });
}

for (const [period, expectedCount] of [
  ['30 days', 7],
  ['7 days', 5],
] as const) {
  test(`the feed lists exactly the alerts that the patterns count for ${period}`, async ({ page, user }) => {
    await signIn(page, user);
    const cashierRow = await openVoidPatterns(page, period);
    await expect(cashierRow).toContainText(`${expectedCount} voids in`);

    await cashierRow.click();

    await expect(getAlertRows(page, /Void.*Dana R\./)).toHaveCount(expectedCount);
    await expect(getAlertRows(page)).toHaveCount(expectedCount);
  });
}

test('the counts still agree on a second visit, after a new alert', async ({ page, store, user }) => {
  await signIn(page, user);
  await (await openVoidPatterns(page, '7 days')).click();
  await expect(getAlertRows(page)).toHaveCount(5);
  await writeTransaction(store);

  const cashierRow = await openVoidPatterns(page, '7 days');
  await expect(cashierRow).toContainText('6 voids in');
  await cashierRow.click();

  await expect(getAlertRows(page)).toHaveCount(6);
});

test('the receipt shows before the cashier context, which then opens the feed', async ({ page, user }) => {
  const statsRoute = new Promise<Route>((resolve) => page.route(STATS_URL_PATTERN, resolve, { times: 1 }));
  await signIn(page, user);

  await openAlert(page, /Void.*Dana R\./);
  await expect(page.getByText(/Carton, menthol 100s/).first()).toBeVisible();
  await expect(page.getByText('Checking the last 30 days…')).toBeVisible();
  await (await statsRoute).continue();
  await page.getByText('7 voids in 30 days, 14.0× other cashiers').click();

  await expect(getAlertRows(page)).toHaveCount(7);
});
