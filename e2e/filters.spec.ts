import { createCashier, createStore, createUser } from './support/accounts';
import { buildFlaggedSale, getAlertRows } from './support/feed';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { writeTransaction, writeTransactions } from './support/storePlatform';

test("type and cashier filters list only that cashier's refunds, until cleared", async ({ page, store, user }) => {
  const transaction = { cashier_id: (await createCashier(store.id, 'José Núñez', '0522')).id };
  await writeTransactions(store, [
    buildFlaggedSale('void', 100),
    buildFlaggedSale('refund', 200),
    { ...buildFlaggedSale('void', 300), transaction },
    { ...buildFlaggedSale('refund', 400), transaction },
  ]);
  await signIn(page, user);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Refund' }).click();
  await page.getByLabel('Cashier: All cashiers').click();
  await page.getByLabel('Search by name or POS code').fill('jose nun');
  await expect(page.getByLabel('Dana R., Lakeview #114 · 0417')).toBeHidden();
  await page.getByLabel('José Núñez, Lakeview #114 · 0522').click();
  await page.getByRole('button', { name: 'Show alerts' }).click();

  await expect(getAlertRows(page)).toHaveText([/Refund.*\$4\.00.*José Núñez/]);

  await page.getByRole('button', { name: 'Filters, 2 active' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(getAlertRows(page)).toHaveCount(4);
});

test("the store picker lists only the chosen store's alerts", async ({ page, store }) => {
  const otherStore = await createStore(store.org_id, 'Airport Road');
  await writeTransaction(store);
  await writeTransaction(otherStore);
  await signIn(page, await createUser([store, otherStore]));

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Stores: All 2 stores' }).click();
  await page.getByRole('checkbox', { name: 'Airport Road' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show alerts' }).click();

  await expect(getAlertRows(page)).toHaveText([/Airport Road/]);
});

test('the empty state clears a minimum amount that no alert reaches', async ({ page, store, user }) => {
  await writeTransaction(store, buildFlaggedSale('void', 4999));
  await signIn(page, user);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '$50+' }).click();
  await page.getByRole('button', { name: 'Show alerts' }).click();
  await expect(page.getByText('No alerts for these filters.')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getAlertRows(page)).toHaveText([/\$49\.99/]);
});

test("a custom day spans the store's 25 hours when daylight saving time ends", async ({ page, store, user }) => {
  const startTimes = [
    '2026-10-31T23:59-05:00',
    '2026-11-01T00:00-05:00',
    '2026-11-01T23:59-06:00',
    '2026-11-02T00:00-06:00',
  ];
  await writeTransactions(
    store,
    startTimes.map((startTime, index) => ({
      ...buildFlaggedSale('void', index * 100),
      startedAt: new Date(startTime),
    })),
  );
  await signIn(page, user);

  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await page.getByRole('button', { name: 'To now' }).click();
  await page.getByLabel('Last day').fill('2026-11-01');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getAlertRows(page)).toHaveText([/\$2\.00/, /\$1\.00/]);
});
