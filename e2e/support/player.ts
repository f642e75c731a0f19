import { expect, type Page } from '@playwright/test';

import type { TestUser } from './accounts';
import { runSql } from './database';
import { openAlert } from './feed';
import { signIn } from './signIn';

export function getVideo(page: Page) {
  return page.getByTestId('current-video').last().locator('video');
}

export function getVideoState(page: Page) {
  return getVideo(page).evaluate(({ currentTime, currentSrc, muted, paused, playbackRate }: HTMLVideoElement) => ({
    currentTime,
    currentSrc,
    muted,
    paused,
    playbackRate,
  }));
}

export async function expectVideoOffset(page: Page, expectedSeconds: number) {
  await expect.poll(async () => (await getVideoState(page)).currentTime).toBeCloseTo(expectedSeconds, 0);
}

/** Opens the player from Transaction detail, and waits until its video plays. */
export async function watchClip(page: Page) {
  await page.getByRole('button', { name: 'Watch clip' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Signs in, and ends in the paused player of the feed's first alert. */
export async function openPausedPlayer(page: Page, user: TestUser) {
  await signIn(page, user);
  await openAlert(page);
  await watchClip(page);
  await page.getByRole('button', { name: 'Pause' }).click();
}

export function getHighlightedRow(page: Page) {
  return page.getByTestId('player-receipt').locator('[aria-selected="true"]');
}

export async function countReviews(userId: string) {
  return Number(await runSql(`SELECT count(*) FROM reviews WHERE user_id = '${userId}'`));
}
