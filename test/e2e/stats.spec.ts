import { saveTag } from '@/lib/journal/tags';

import { seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      const gifts = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
      const work = await saveTag(journal, { name: 'Work', emoji: '💼' });
      await seedCurrentPlan(journal);
      await seedExpenses(journal, [
        { date: '2026-12-29', category: 'wants', amountMinor: 8000, tagIds: [gifts.id, work.id] },
        { date: '2027-01-03', category: 'wants', amountMinor: 2000, note: 'Brunch' },
        { category: 'culture', amountMinor: 1500, note: 'Manual', tagIds: [work.id] },
      ]);
    },
    { path: '/stats' },
  );
});

test('a running month shows its figures so far, with the plan included', async ({ app }) => {
  await expect(app.getText('so far · day 15 of 31')).toBeVisible();
  await expect(app.stats.spent).toHaveText('€35.00');
  await expect(app.stats.income).toHaveText('€2,000.00');
  await expect(app.stats.saved).toHaveText('€1,065.00');
});

test('a comparison with a zero shows "new", a dash or -100%', async ({ app }) => {
  await expect(app.stats.getRow('category-comparison', 'Culture')).toHaveText(/\+€15\.00.*new$/);
  await expect(app.stats.getRow('category-comparison', 'Needs')).toHaveText(/–$/);
  await expect(app.stats.getRow('tag-comparison', 'Gifts')).toHaveText(/-€80\.00.*-100%$/);
});

test('a category or a tag leads to its entries of the period', async ({ app }) => {
  await app.stats.getRow('category-shares', 'Wants').click();
  await expect(app.entries.rows).toHaveText([/Brunch/]);

  await app.openTab('stats');
  await app.stats.getRow('tag-shares', 'Work').click();
  await expect(app.entries.rows).toHaveText([/Manual/]);
});

test('a month’s bar opens that month', async ({ app }) => {
  await app.stats.selectUnit('year');
  await app.pressButton('Previous year');

  await app.pressButton(/^December 2026, €80\.00/);

  await expect(app.stats.periodName).toHaveText('December 2026');
  await expect(app.stats.periodName).toBeInViewport();
  await expect(app.stats.spent).toHaveText('€80.00');
});
