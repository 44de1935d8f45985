import { saveEntry } from '@/lib/journal/entries';
import { finishPlan } from '@/lib/journal/plans';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { buildIncome, buildLimits, buildPlan } from '@/test/support/builders';

import { seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test('what remains and all four categories fit 390 by 844 without scrolling', async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.launchWithJournal(async (journal) => {
    const promises = ['Cook at home', 'Walk to work', 'Use the library'];
    await finishPlan(journal, '2027-01', buildPlan({ savingsPurpose: 'Kyoto', promises }));
    await saveEntry(journal, buildIncome());
    await seedExpenses(journal, [{ category: 'wants' }]);
  });

  await expect(app.month.remaining).toBeInViewport({ ratio: 1 });
  for (const category of CATEGORIES) {
    await expect(app.month.getCategoryCard(category)).toBeInViewport({ ratio: 1 });
  }
});

test('each category says in words where it stands against its limit', async ({ app }) => {
  await app.launchWithJournal(async (journal) => {
    const limits = buildLimits({ needs: 30, wants: 0, culture: 100 });
    await finishPlan(journal, '2027-01', buildPlan({ limits }));
    await seedExpenses(journal, [
      { category: 'needs', amountMinor: 10 },
      { category: 'needs', amountMinor: 20 },
      { category: 'wants', amountMinor: 5 },
      { category: 'culture', amountMinor: 40 },
      { category: 'unexpected', amountMinor: 25 },
    ]);
  });

  await expect(app.month.getCategoryCard('needs')).toContainText('Exactly at the limit');
  await expect(app.month.getCategoryCard('wants')).toContainText('€0.05 over the limit');
  await expect(app.month.getCategoryCard('culture')).toContainText('€0.60 left');
  await expect(app.month.getCategoryCard('unexpected')).toContainText('25% of spending');
});

test('the caption gives the allowance, or the excess once overspent', async ({ app }) => {
  await app.launchWithJournal(async (journal) => {
    await seedCurrentPlan(journal);
    await seedExpenses(journal, [{ amountMinor: 12_000 }]);
  });
  // On Friday 15 January, 680 remains for 17 days, 3 of them in this week.
  await expect(app.month.allowance).toContainText(
    '€40.00 a day · €120.00 for the rest of this week',
  );

  await app.editor.addExpense({ amount: '700', category: 'unexpected' });

  await expect(app.month.allowance).toHaveAccessibleName('€20.00 over the plan');
});

test('a category leads to its entries of the month shown', async ({ app }) => {
  await app.launchWithJournal((journal) =>
    seedExpenses(journal, [
      { category: 'wants', date: '2026-12-31', note: 'Party' },
      { category: 'needs', date: '2026-12-31' },
      { category: 'wants', date: '2027-01-01', amountMinor: 500 },
    ]),
  );
  await app.month.showPreviousMonth();
  await expect(app.month.spent).toHaveText('€20.00');

  await app.month.getCategoryCard('wants').click();

  await expect(app.entries.matchSummary).toHaveText('1 entry · €10.00 spent');
  await expect(app.entries.rows).toHaveText([/Party/]);
});

test('the month picker jumps to any month, planned or not', async ({ app }) => {
  await app.launchWithJournal((journal) => seedExpenses(journal, [{ date: '2026-03-10' }]));

  await app.month.name.click();
  await app.pressDialogButton('Previous year');
  await app.selectOption('March 2026');

  await expect(app.month.name).toContainText('March 2026');
  await expect(app.month.spent).toHaveText('€10.00');
  await expect(app.getButton('Plan this month')).toBeVisible();
});
