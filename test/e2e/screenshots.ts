// Run by `npm run screenshots`. Writes every scene of every variant to screenshots/.
import type { Page } from '@playwright/test';

import { test } from './support/test';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

// German has the longest words of the six languages.
const VARIANTS = {
  'en-light-390': { locale: 'en-US', colorScheme: 'light', viewport: PHONE },
  'en-dark-390': { locale: 'en-US', colorScheme: 'dark', viewport: PHONE },
  'it-dark-320': { locale: 'it-IT', colorScheme: 'dark', viewport: SMALL_PHONE },
  'de-light-320': { locale: 'de-DE', colorScheme: 'light', viewport: SMALL_PHONE },
  'ja-light-390': { locale: 'ja-JP', colorScheme: 'light', viewport: PHONE },
  'en-light-820': { locale: 'en-US', colorScheme: 'light', viewport: TABLET },
} as const;

const MAX_EXTRA_HEIGHT = 2000;

function measureScrollableHeight(): number {
  const scrollers = [...document.querySelectorAll('div:not([inert] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Captures the viewport and, for a screen that scrolls, its content as a second image. */
async function captureScene(page: Page, pathPrefix: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.screenshot({ path: `${pathPrefix}.png`, animations: 'disabled' });

  const extraHeight = Math.min(await page.evaluate(measureScrollableHeight), MAX_EXTRA_HEIGHT);
  if (extraHeight === 0) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
  await page.screenshot({ path: `${pathPrefix}.full.png`, animations: 'disabled' });
  await page.setViewportSize(viewport);
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(tourName, async ({ app }) => {
        test.slow();
        await runTour(tour, app, (sceneName) =>
          captureScene(app.page, `screenshots/${variantName}/${sceneName}`),
        );
      });
    }
  });
}
