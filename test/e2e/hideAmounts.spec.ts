import { finishPlan } from '@/lib/journal/plans';
import { saveTag } from '@/lib/journal/tags';
import { buildLimits, buildPlan } from '@/test/support/builders';

import { seedClosedMonth, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

/** A formatted amount, a decimal other than the 0.00 placeholder, or 437.25 as a chart rounds it. */
const AMOUNT_PATTERN = /€\s?\d|\d\d\.\d\d|437/;

async function seedThreeMonths(journal) {
  const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
  const plan = buildPlan({ savingsPurpose: 'Kyoto', limits: buildLimits({ needs: 40_000 }) });
  for (const month of ['2026-11', '2026-12', '2027-01']) {
    await finishPlan(journal, month, plan);
    await seedExpenses(journal, [{ date: `${month}-15`, amountMinor: 43_725, tagIds: [tag.id] }]);
  }
  await seedClosedMonth(journal, '2026-11');
}

test('one tap masks the amounts on every screen and in accessible names', async ({ app }) => {
  const { month, wizard, reflection } = app;
  const body = app.page.locator('body');

  async function expectNoAmounts(readyLocator) {
    await readyLocator.first().waitFor();
    expect(await body.innerText()).not.toMatch(AMOUNT_PATTERN);
    expect(await body.ariaSnapshot()).not.toMatch(AMOUNT_PATTERN);
  }

  await app.launchWithJournal(seedThreeMonths);
  await expect(month.spent).toHaveText('€437.25');
  await app.pressButton('Hide amounts');
  await expectNoAmounts(app.getButton('Show amounts'));

  await test.step('calendar', async () => {
    await month.allowance.click();
    await expectNoAmounts(app.getTestId('week-total'));
    await app.pressButton(/^Fri, Jan 15/);
    await expectNoAmounts(app.entries.dayHeaders);
    await app.pressBack();
    await app.pressBack();
  });

  await test.step('journal', async () => {
    await app.selectMenuItem('Journal');
    await expectNoAmounts(app.getTestId('record-2026-11'));
    await app.pressButton(/^November 2026/);
    await expectNoAmounts(app.getText('The numbers'));
    await app.pressBack();
    await app.pressBack();
  });

  await test.step('wizard', async () => {
    await app.selectMenuItem('Edit plan');
    for (const number of [1, 2, 3, 4, 5]) {
      if (number > 1) await app.pressNext();
      await expectNoAmounts(wizard.getStepIndicator(number));
    }
    await app.pressClose();
  });

  await test.step('reflection', async () => {
    await month.banner.click();
    for (const number of [1, 2, 3]) {
      if (number > 1) await app.pressNext();
      await expectNoAmounts(reflection.getStepIndicator(number));
    }
    await app.pressClose();
  });

  await test.step('entries and editor', async () => {
    await app.month.getCategoryCard('needs').click();
    await expectNoAmounts(app.entries.matchSummary.filter({ hasText: '1 entry' }));
    await app.entries.rows.click();
    await expectNoAmounts(app.editor.amount);
    await app.pressClose();
    await app.editor.openEditor();
    await expectNoAmounts(app.editor.suggestions);
    await app.pressClose();
  });

  await test.step('stats', async () => {
    await app.openTab('stats');
    for (const unit of ['month', 'week', 'year'] as const) {
      await app.stats.selectUnit(unit);
      await expectNoAmounts(app.getText(`Compared with the ${unit} before`));
    }
  });
});
