import path from 'node:path';

import { BUCKET_URL } from './support/addresses';
import { openAlert } from './support/feed';
import { expect, test } from './support/fixtures';
import { backgroundApp } from './support/phone';
import {
  countReviews,
  expectVideoOffset,
  getHighlightedRow,
  getVideo,
  getVideoState,
  openPausedPlayer,
} from './support/player';
import { signIn } from './support/signIn';
import { setClipStatus, writeTransaction } from './support/storePlatform';

async function openPlayer(page, user) {
  await signIn(page, user);
  await openAlert(page);
  await page.getByRole('button', { name: 'Watch clip' }).click();
}

test('tapping the void marker seeks to it and highlights the voided line', async ({ page, store, user }) => {
  await writeTransaction(store);
  await openPausedPlayer(page, user);
  await expect(page.getByTestId('timeline-marker')).toHaveCount(4);
  await page.getByRole('button', { name: 'Item scanned at 0:01' }).click();
  await expect(getHighlightedRow(page)).toContainText('Coffee 16 oz');

  await page.getByRole('button', { name: 'Void at 0:08' }).click();

  await expectVideoOffset(page, 8);
  await expect(getHighlightedRow(page)).toContainText('Carton, menthol 100s');
});

test('dragging the timeline seeks', async ({ page, store, user }) => {
  await writeTransaction(store);
  await openPausedPlayer(page, user);
  const { x, y, width } = await page.getByRole('slider', { name: 'Timeline' }).boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (width * 14) / 16, y, { steps: 5 });
  await page.mouse.up();

  await expectVideoOffset(page, 14);
  await expect(getHighlightedRow(page)).toContainText('Cash');
});

test('switching camera keeps the wall-clock time', async ({ page, store, user }) => {
  const startedAt = new Date(Date.now() - 60_000);
  const entrance = { camera_label: 'Entrance', starts_at: new Date(startedAt.getTime() - 4000) };
  await writeTransaction(store, { startedAt, clips: [{}, entrance] });
  await openPausedPlayer(page, user);
  await page.getByRole('button', { name: 'Void at 0:08' }).click();

  await page.getByRole('radio', { name: 'Entrance' }).click();

  await expectVideoOffset(page, 12);
});

test('landscape keeps the position, the timeline and the receipt', async ({ page, store, user }) => {
  await writeTransaction(store);
  await openPausedPlayer(page, user);
  await page.getByRole('button', { name: 'Void at 0:08' }).click();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('button', { name: 'Rotate to portrait' })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Timeline' })).toBeInViewport();
  await expect(getHighlightedRow(page)).toBeInViewport();
  await expectVideoOffset(page, 8);
});

test('the void in a receipt of 1,114 lines stays tappable and scrolls into view', async ({ page, store, user }) => {
  const voidIndex = 900;
  const lines = Array.from({ length: 1114 }, (_, index) => ({
    description: `Item ${index}`,
    unit_price_cents: 100,
    flag: index === voidIndex ? 'void' : 'none',
  }));
  const events = lines.map(({ flag }, lineIndex) => ({
    kind: flag === 'void' ? 'void' : 'scan',
    offsetSeconds: lineIndex / 140,
    lineIndex,
  }));
  await writeTransaction(store, { lines, events });
  await openPausedPlayer(page, user);

  await page.getByRole('button', { name: /^Void at 0:06, and \d+ more/ }).click();

  await expect(getHighlightedRow(page)).toContainText(`Item ${voidIndex}`);
  await expect(getHighlightedRow(page)).toBeInViewport();
  expect(await page.getByTestId('timeline-marker').count()).toBeLessThan(12);
  expect(
    await page
      .getByTestId('player-receipt')
      .getByText(/× Item/)
      .count(),
  ).toBeLessThan(100);
});

test('a processing clip starts playing once it is ready', async ({ page, store, user }) => {
  const { clips } = await writeTransaction(store, { clips: [{ status: 'processing' }] });
  await openPlayer(page, user);
  await expect(page.getByTestId('current-video')).toContainText('Processing…');

  await setClipStatus(clips[0].id, 'ready');

  await expect(getVideo(page)).toHaveJSProperty('paused', false);
});

for (const [fault, clip] of Object.entries({
  'is missing': { video_key: 'clips/missing.mp4' },
  'is not a video': { videoPath: __filename },
})) {
  test(`a ready clip whose file ${fault} shows "Clip unavailable" and the receipt`, async ({ page, store, user }) => {
    await writeTransaction(store, { clips: [clip] });

    await openPlayer(page, user);

    await expect(page.getByTestId('current-video')).toContainText('Clip unavailable');
    await expect(page.getByTestId('player-receipt')).toContainText('Carton, menthol 100s');
    expect(await countReviews(user.id)).toBe(0);
  });
}

test('unreachable storage shows "Connect to watch clips"', async ({ page, store, user }) => {
  await writeTransaction(store);
  await page.route(`${BUCKET_URL}/**`, (route) => route.abort());

  await openPlayer(page, user);

  await expect(page.getByTestId('current-video')).toContainText('Connect to watch clips');
});

for (const shape of ['4x3', 'square', 'portrait']) {
  test(`a ${shape} file shorter than duration_s shows its whole frame and limits seeks`, async ({
    page,
    store,
    user,
  }) => {
    await writeTransaction(store, { clips: [{ videoPath: path.join(__dirname, `clips/${shape}.mp4`) }] });
    await openPlayer(page, user);

    await page.getByRole('button', { name: /^Void, outside this clip/ }).click();

    await expect(page.getByRole('slider', { name: 'Timeline' })).toHaveAttribute('aria-valuetext', '0:06 of 0:06');
    await expect(getVideo(page)).toHaveCSS('object-fit', 'contain');
    expect(await getVideo(page).boundingBox()).toEqual(await page.getByTestId('current-video').boundingBox());
  });
}

test('after 61 idle minutes the video has a new URL and the same position', async ({ page, store, user }) => {
  await writeTransaction(store);
  await openPausedPlayer(page, user);
  await page.getByRole('button', { name: 'Void at 0:08' }).click();
  const expiredVideo = await getVideo(page).elementHandle();
  const renewal = page.waitForResponse(/playback$/);

  await backgroundApp(page, 61 * 60);

  await expiredVideo.waitForElementState('hidden');
  await expectVideoOffset(page, 8);
  expect(await getVideoState(page)).toMatchObject({ currentSrc: (await (await renewal).json()).url, paused: true });
});
