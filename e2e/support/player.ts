import { expect, type Page } from '@playwright/test';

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

export async function pauseClip(page: Page) {
  await page.getByRole('button', { name: 'Pause' }).click();
}
