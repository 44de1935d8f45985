import { saveEntry } from '@/lib/journal/entries';
import { saveTag } from '@/lib/journal/tags';
import { buildIncome } from '@/test/support/builders';

import { seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      const tagIds = [(await saveTag(journal, { name: 'Rome', emoji: '✈️' })).id];
      await seedExpenses(journal, [
        { note: 'CAFFÈ', category: 'wants', amountMinor: 150, tagIds },
        { note: 'Museum', category: 'culture', amountMinor: 1800, tagIds, date: '2026-12-30' },
        { note: 'Shoes, 50% off', category: 'wants', amountMinor: 4000 },
        { note: 'Bread', category: 'needs', amountMinor: 300 },
      ]);
      await saveEntry(journal, buildIncome({ note: 'Refund', amountMinor: 2000 }));
    },
    { path: '/entries' },
  );
});

test('search ignores case and accents, and has no wildcards', async ({ app }) => {
  for (const [searchText, expectedNote] of [
    ['caffe', /CAFFÈ/],
    ['%', /50% off/],
    ['caffè', /CAFFÈ/],
  ] as const) {
    await app.entries.search.fill(searchText);
    await expect(app.entries.rows).toHaveText([expectedNote]);
  }

  await app.entries.search.fill('_');
  await expect(app.getText('No matches')).toBeVisible();
  await app.pressButton('Clear filters');
  await expect(app.entries.rows).toHaveCount(5);
});

test('filters show as removable chips with their count and total', async ({ app }) => {
  const { entries } = app;
  await entries.openFilters();
  await app.selectOption('This month');
  await app.selectOption('Expense');
  for (const name of ['Wants', 'Culture', '✈️ Rome']) await app.toggleCheckbox(name);
  await entries.applyFilters();
  await expect(entries.matchSummary).toHaveText('1 entry · €1.50 spent');
  await expect(entries.dayHeaders).toHaveText(['Today€1.50']);

  for (const [chipName, expectedSummary] of [
    ['Jan 1 – Jan 31, 2027', '2 entries · €19.50 spent'],
    ['✈️ Rome', '3 entries · €59.50 spent'],
    ['Wants', '1 entry · €18.00 spent'],
    ['Culture', '4 entries · €62.50 spent'],
  ]) {
    await app.pressButton(`Remove filter: ${chipName}`);
    await expect(entries.matchSummary).toHaveText(expectedSummary);
  }
  await app.pressButton('Remove filter: Expense');
  await expect(entries.rows).toHaveCount(5);
});

test('a reversed date range gets a message and cannot be applied', async ({ app }) => {
  await app.entries.openFilters();

  await app.getPicker('From').fill('2027-01-10');
  await app.getPicker('To').fill('2027-01-05');

  await expect(app.getText('The end date is before the start date.')).toBeVisible();
  await expect(app.getButton('Apply')).toBeDisabled();
});
