import { LANGUAGE_CODES } from '@/lib/i18n';
import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { listCutTexts, listInvalidControls } from './support/layoutChecks';
import { expect, test } from './support/test';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

for (const languageCode of LANGUAGE_CODES) {
  test.describe(`${languageCode} at 320 wide`, () => {
    test.use({ locale: languageCode, viewport: { width: 320, height: 568 } });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`the ${tourName} tour has no cut text or undersized control`, async ({ app, page }) => {
        test.slow();
        await runTour(tour, app, async (sceneName) => {
          expect.soft(await page.evaluate(listCutTexts), sceneName).toEqual([]);
          expect.soft(await page.evaluate(listInvalidControls), sceneName).toEqual([]);
        });
      });
    }
  });
}

test('the layout check reports a label that is too narrow for its text', async ({ app, page }) => {
  await app.launchApp();
  await app.getText('Continue').evaluate((label) => label.style.setProperty('width', '30px'));

  expect(await page.evaluate(listCutTexts)).toEqual(['"Continue" wraps mid-word']);
});

// A browser has no system text size. Half the width gives text the same room as 200% on a phone.
test.describe('at the equivalent of 200% text', () => {
  test.use({ viewport: { width: 195, height: 422 } });

  test('every digit of 12,345.67 remaining is visible on one line', async ({ app, page }) => {
    const plan = buildPlan({
      incomeLines: [{ label: '', amountMinor: 1_234_567 }],
      fixedLines: [],
      savingsGoalMinor: 0,
    });
    await app.launchWithJournal((journal) => finishPlan(journal, '2027-01', plan));

    await expect(app.month.remaining).toHaveText('€12,345.67');
    expect(await page.evaluate(listCutTexts, { textPattern: '€' })).toEqual([]);
  });

  test('the largest amounts are not cut', async ({ app, page }) => {
    await runTour(TOURS.extremes, app, async (sceneName) => {
      const cutAmounts = await page.evaluate(listCutTexts, {
        textPattern: '€',
        allowsWordBreaks: true,
      });
      expect.soft(cutAmounts, sceneName).toEqual([]);
    });
  });
});
