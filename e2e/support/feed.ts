import { expect, type Page } from '@playwright/test';
import { subMinutes } from 'date-fns';

/**
 * Returns the mounted feed rows, or those whose visible text includes `text`.
 * A row's accessible name ends with ", New" or ", Reviewed".
 */
export function getAlertRows(page: Page, text?: string | RegExp) {
  return page.getByTestId('alert-row').filter({ hasText: text });
}

export async function openAlert(page: Page, text?: string | RegExp) {
  await getAlertRows(page, text).first().click();
}

export function getNewAlertsPill(page: Page) {
  return page.getByRole('button', { name: /^\d+\+? new$/ });
}

/** Scrolls the feed down, loading its pages, until the row with `text` is on the screen. */
export async function scrollToAlert(page: Page, text: string) {
  const row = getAlertRows(page, text);
  await expect(async () => {
    await page.getByTestId('alert-list').evaluate((list) => (list.scrollTop += list.clientHeight / 2));
    await expect(row).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return row;
}

/** Returns the `writeTransaction` options of a sale with one flagged line of `amountCents`. */
export function buildFlaggedSale(kind: 'void' | 'refund', amountCents: number, minutesAgo = 1) {
  return {
    startedAt: subMinutes(new Date(), minutesAgo),
    lines: [{ description: 'Phone charger', unit_price_cents: amountCents, flag: kind }],
    events: [{ kind, offsetSeconds: 4, lineIndex: 0 }],
  };
}

/** Returns `count` voids, newest first. The void in row N has an amount of N dollars. */
export function buildNumberedVoids(count: number) {
  return Array.from({ length: count }, (_, index) => buildFlaggedSale('void', (index + 1) * 100, index + 2));
}
