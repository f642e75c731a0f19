import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { subSeconds } from 'date-fns';

import { API_URL } from './support/addresses';
import { createEvidence, EVIDENCE_TITLE } from './support/evidence';
import { test as base, expect } from './support/fixtures';
import { writeTransaction } from './support/storePlatform';

const VIEWPORTS = { phone: { width: 320, height: 640 }, desktop: { width: 1280, height: 900 } };
const VOID_OFFSET_SECONDS = 8;
const ENTRANCE_LEAD_SECONDS = 3;

const test = base.extend<{ link: Awaited<ReturnType<typeof createEvidence>> }>({
  link: async ({ request, store, user }, use) => {
    const startedAt = new Date('2026-07-09T19:41:00Z');
    const clips = [{}, { camera_label: 'Entrance', starts_at: subSeconds(startedAt, ENTRANCE_LEAD_SECONDS) }];
    await use(await createEvidence(request, user, await writeTransaction(store, { startedAt, clips })));
  },
});

function getVideo(page: Page) {
  return page.locator('video:visible');
}

async function openAtVoidEvent(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('region', { name: 'Register journal' }).getByRole('button', { name: 'Void' }).click();
  await expect(getVideo(page)).toHaveJSProperty('readyState', 4);
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => ({ id, targets: nodes.map((node) => node.target) }));
}

test('a journal event seeks the video and highlights its receipt line', async ({ page, link }) => {
  await openAtVoidEvent(page, link.url);

  await expect(getVideo(page)).toHaveJSProperty('currentTime', VOID_OFFSET_SECONDS);
  await expect(page.locator('.receipt-line[aria-current]')).toContainText('Carton, menthol 100s');
  await expect(page.locator('#store-time')).toHaveText('2:41:08 PM CDT');
});

test('another camera opens at the same instant', async ({ page, link }) => {
  await openAtVoidEvent(page, link.url);

  await page.getByRole('button', { name: 'Entrance' }).click();

  await expect(getVideo(page)).toHaveJSProperty('readyState', 4);
  await expect(getVideo(page)).toHaveJSProperty('currentTime', VOID_OFFSET_SECONDS + ENTRANCE_LEAD_SECONDS);
});

test('the media URL renews within the hour at the same position', async ({ page, link }) => {
  await page.clock.install();
  await openAtVoidEvent(page, link.url);
  // URLs signed within the same second are equal, so the renewed one is marked.
  await page.route('**/media-urls', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body: body.replaceAll('?', '?renewed&') });
  });

  await page.clock.fastForward('59:00');

  await expect(getVideo(page)).toHaveAttribute('src', /renewed/);
  await expect(getVideo(page)).toHaveJSProperty('readyState', 4);
  await expect(getVideo(page)).toHaveJSProperty('currentTime', VOID_OFFSET_SECONDS);
});

test('a refused media URL is renewed', async ({ page, link }) => {
  await page.route(/01-counter\.mp4/, (route) => route.fulfill({ status: 404 }), { times: 1 });

  await page.goto(link.url);

  await expect(getVideo(page)).toHaveJSProperty('duration', 16);
});

test('an open page ends at its first renewal after revocation', async ({ page, link }) => {
  await page.clock.install();
  await page.goto(link.url);
  await link.revoke();

  await page.clock.fastForward('59:00');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('This link is no longer available.');
});

test('a clip that the browser cannot decode points to the download', async ({ page, request, store, user }) => {
  const transaction = await writeTransaction(store, { clips: [{ videoPath: __filename }] });

  await page.goto((await createEvidence(request, user, transaction)).url);

  await expect(page.getByRole('alert')).toContainText('open 01-counter.mp4 in a video player');
});

test('the page loads only from its own origin, with no policy violation', async ({ page, link }) => {
  const origins = new Set<string>();
  const consoleMessages: string[] = [];
  page.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));
  page.on('console', (message) => consoleMessages.push(message.text()));

  await openAtVoidEvent(page, link.url);

  expect([...origins]).toEqual([API_URL]);
  expect(consoleMessages).toEqual([]);
});

test('the print view replaces the player with stills and clip positions', async ({ page, link }) => {
  await page.goto(link.url);

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });

  await expect(getVideo(page)).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Still from Counter' })).toBeVisible();
  await expect(page.getByText('Counter 0:08')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the page shows the package and every clip', async ({ page, link }) => {
    await page.goto(link.url);

    await expect(page.getByRole('heading', { name: EVIDENCE_TITLE })).toBeVisible();
    await expect(page.getByText('Counter 0:08')).toBeVisible();
    await expect(getVideo(page)).toHaveCount(2);
    await expect(page.getByRole('link', { name: 'Download everything' })).toBeVisible();
  });
});

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${deviceName}`, () => {
    test.use({ viewport, isMobile: deviceName === 'phone' });

    for (const colorScheme of ['light', 'dark'] as const) {
      test(`axe finds no violation in ${colorScheme} mode`, async ({ page, link }) => {
        await page.emulateMedia({ colorScheme });

        await openAtVoidEvent(page, link.url);
        expect(await listAxeViolations(page)).toEqual([]);

        await page.goto(`${API_URL}/e/UNKNOWN`);
        expect(await listAxeViolations(page)).toEqual([]);
      });
    }

    test('long text causes no horizontal scrolling', async ({ page, request, store, user }) => {
      const longText = 'W'.repeat(80);
      const lines = [{ description: longText, unit_price_cents: 2_000_000_000, flag: 'override' }];
      const transaction = await writeTransaction(store, { lines, clips: [{}, { camera_label: longText }] });

      await page.goto((await createEvidence(request, user, transaction, { title: longText, note: longText })).url);

      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
    });
  });
}
