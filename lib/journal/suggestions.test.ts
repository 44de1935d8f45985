import { buildExpense } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { listEntrySuggestions } from './suggestions';

async function listSuggestionsFor(expenses, noteText = '') {
  const journal = await openTestJournal();
  for (const overrides of expenses) await saveEntry(journal, buildExpense(overrides));
  return listEntrySuggestions(journal, noteText);
}

test('a repeated note is suggested once, with its latest amount', async () => {
  const suggestions = await listSuggestionsFor([
    { note: 'caffè', amountMinor: 120 },
    { note: 'Caffè', amountMinor: 130 },
  ]);

  expect(suggestions).toMatchObject([{ amountMinor: 130 }]);
});

test('entries without a note are distinguished by amount', async () => {
  const suggestions = await listSuggestionsFor([1, 2, 2].map((amountMinor) => ({ amountMinor })));

  expect(suggestions).toMatchObject([{ amountMinor: 2 }, { amountMinor: 1 }]);
});

test('noteText narrows the suggestions', async () => {
  const suggestions = await listSuggestionsFor([{ note: 'Caffè' }, { note: 'Bread' }], 'caffe');

  expect(suggestions).toMatchObject([{ note: 'Caffè' }]);
});

test('a future entry is not recent', async () => {
  expect(await listSuggestionsFor([{ date: '2027-01-16' }])).toEqual([]);
});
