import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { runSql } from './support/database';
import { createEvidence, EVIDENCE_TITLE } from './support/evidence';
import { openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { getVideo, watchClip } from './support/player';
import { signIn } from './support/signIn';
import { setClipStatus, writeTransaction } from './support/storePlatform';

async function submitEvidenceForm(page: Page) {
  await page.getByRole('button', { name: 'Create evidence link' }).click();
  await page.getByLabel('Title').fill(EVIDENCE_TITLE);
  await page.getByRole('button', { name: 'Create', exact: true }).click();
}

function getLinkText(page: Page) {
  return page.getByRole('dialog').getByText(`${API_URL}/e/`);
}

async function openEvidenceTab(page: Page) {
  await page.getByRole('tab', { name: 'Evidence' }).click();
}

test('a processing clip blocks evidence until it is ready', async ({ page, store, user }) => {
  const { clips } = await writeTransaction(store, { clips: [{ status: 'processing' }] });
  await signIn(page, user);
  await openAlert(page);
  const clipCard = page.getByRole('button', { name: /Counter/ });
  const createButton = page.getByRole('button', { name: 'Create evidence link' });
  await expect(clipCard).toContainText('Processing…');
  await expect(createButton).toBeDisabled();
  await expect(page.getByText('need a finished clip')).toBeVisible();

  await setClipStatus(clips[0].id, 'ready');

  await expect(clipCard.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0, { timeout: 10_000 });
  await expect(clipCard).not.toContainText('Processing…');
  await expect(createButton).toBeEnabled();
});

test('a link shows the receipt and clip until it is revoked in the app', async ({ page, context, store, user }) => {
  await writeTransaction(store);
  await signIn(page, user);
  await openAlert(page);
  await submitEvidenceForm(page);
  const url = await getLinkText(page).innerText();
  const recipientPage = await context.newPage();
  await Promise.all([recipientPage.waitForResponse('**/opens'), recipientPage.goto(url)]);
  await expect(recipientPage.getByRole('region', { name: 'Receipt' })).toContainText('1 × Carton, menthol 100s');
  await expect(recipientPage.locator('video')).toHaveJSProperty('duration', 16);

  await page.bringToFront();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openEvidenceTab(page);
  await expect(page.getByTestId('evidence-card')).toContainText('Opened once');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  await recipientPage.reload();

  await expect(recipientPage.getByRole('heading')).toHaveText('This link is no longer available.');
});

test('the player creates a link, and pauses its clip until the sheet closes', async ({ page, store, user }) => {
  const transaction = await writeTransaction(store);
  await signIn(page, user);
  await openAlert(page);
  await watchClip(page);

  await submitEvidenceForm(page);

  await expect(getLinkText(page)).toBeVisible();
  await expect(getVideo(page)).toHaveJSProperty('paused', true);
  const packageQuery = `SELECT transaction_id FROM evidence_packages WHERE created_by = '${user.id}'`;
  expect(await runSql(packageQuery)).toBe(transaction.id);

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getVideo(page)).toHaveJSProperty('paused', false);
});

test('a retry after a lost response creates one package', async ({ page, store, user }) => {
  await writeTransaction(store);
  await signIn(page, user);
  await openAlert(page);
  await page.route(`${API_URL}/evidence`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitEvidenceForm(page);
  await expect(page.getByText('Your draft is kept')).toBeVisible();

  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(getLinkText(page)).toBeVisible();
  expect(await runSql(`SELECT count(*) FROM evidence_packages WHERE created_by = '${user.id}'`)).toBe('1');
});

test('returning to the Evidence tab shows a new download', async ({ page, request, store, user }) => {
  const { url } = await createEvidence(request, user, await writeTransaction(store));
  await signIn(page, user);
  await openEvidenceTab(page);
  await expect(page.getByText('Not opened yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await request.get(`${url}/download`);

  await openEvidenceTab(page);

  await expect(page.getByTestId('evidence-card')).toContainText('Downloaded');
});

test('the creator saves the ZIP after revocation and deletion of the transaction', async ({
  page,
  request,
  store,
  user,
}) => {
  const transaction = await writeTransaction(store);
  const { revoke } = await createEvidence(request, user, transaction);
  await revoke();
  await runSql(`DELETE FROM transactions WHERE id = '${transaction.id}'`);
  await signIn(page, user);
  await openEvidenceTab(page);
  await expect(page.getByText('The store system has deleted this transaction.')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save ZIP' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^evidence-.+\.zip$/);
});
