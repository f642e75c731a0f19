import type { Page } from '@playwright/test';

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
