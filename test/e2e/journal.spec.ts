import { finishPlan } from '@/lib/journal/plans';
import { saveTag } from '@/lib/journal/tags';
import { buildPlan } from '@/test/support/builders';

import { seedClosedMonth, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launchWithJournal(async (journal) => {
    const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    await seedExpenses(journal, [
      { date: '2026-11-10', category: 'needs', amountMinor: 75_000 },
      { date: '2026-12-20', category: 'wants', amountMinor: 25_000, tagIds: [tag.id] },
      { date: '2027-01-05', tagIds: [tag.id] },
    ]);
    await seedClosedMonth(journal, '2026-11', {
      actualSavedMinor: 34_000,
      promiseKept: 'partly',
      wentWell: 'Packed lunches',
    });
    await finishPlan(journal, '2026-12', buildPlan());
  });
  await app.selectMenuItem('Journal');
});

test('past months show goal against saved, promises kept and what was written', async ({ app }) => {
  await expect(app.getTestId('record-2026-11')).toContainText(
    /Saved €340\.00 · goal €300\.00.*Partly.*Packed lunches/,
  );
  await expect(app.getTestId('record-2026-12')).toContainText('Saved €850.00 · goal €300.00');

  await app.pressButton(/^December 2026/);

  await expect(app.month.name).toContainText('December 2026');
});

test('a year’s review sums its months and leads to their entries', async ({ app }) => {
  await expect(app.getTestId('saving-goal')).toHaveText('€600.00');
  await expect(app.getTestId('saving-actual')).toHaveText('€1,190.00');
  await expect(app.stats.getRow('category-shares', 'Needs')).toContainText('75% of spending');

  await app.stats.getRow('tag-shares', 'Gifts').click();

  await expect(app.entries.matchSummary).toHaveText('1 entry · €250.00 spent');
});
