import type { Page } from '@playwright/test';

/** Returns the number of pointer presses that the page received during `action`. */
export async function countTaps(page: Page, action: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await action();
  return counter.evaluate((state) => state.tapCount);
}
