import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launchWithJournal(async (journal) => {
    // Leaves 620 available, which is 20 a day.
    await finishPlan(journal, '2027-01', buildPlan({ savingsGoalMinor: 48_000 }));
    await seedExpenses(journal, [
      { date: '2027-01-02', amountMinor: 7500 },
      { date: '2027-01-05', amountMinor: 1250, note: 'Market' },
    ]);
  });
  await app.month.allowance.click();
});

test('the calendar shows each day, and each week beside its share of the plan', async ({ app }) => {
  await expect(app.getButton('Tue, Jan 5 €12.50')).toBeVisible();
  await expect(app.getButton('Wed, Jan 6 · nothing spent')).toBeVisible();
  await expect(app.getButton('Sat, Jan 16')).toBeVisible();
  await expect(app.getTestId('week-total')).toHaveText([
    '€75.00 spent of €60.00 · €15.00 over',
    '€12.50 spent of €140.00',
    '€0.00 spent of €140.00',
    '€0.00 spent of €140.00',
    '€0.00 spent of €140.00',
  ]);
});

test('a day shows its entries and adds one on that date', async ({ app }) => {
  await app.pressButton(/^Tue, Jan 5/);
  await expect(app.entries.rows).toHaveText([/Market/]);

  await app.editor.addExpense({ amount: '4', category: 'wants' });

  await expect(app.entries.rows).toHaveCount(2);
  await app.pressBack();
  await expect(app.getButton('Tue, Jan 5 €16.50')).toBeVisible();
});
