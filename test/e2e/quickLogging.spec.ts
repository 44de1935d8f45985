import { saveTag } from '@/lib/journal/tags';

import { countTaps } from './support/countTaps';
import { seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

async function seedYesterdayCoffee(journal) {
  const tag = await saveTag(journal, { name: 'Work', emoji: '💼' });
  await seedExpenses(journal, [
    { note: 'Coffee', amountMinor: 320, category: 'wants', date: '2027-01-14', tagIds: [tag.id] },
  ]);
}

/** Types without tapping the field, which must already have the focus. */
async function typeAmount(app, text) {
  await expect(app.editor.amount).toBeFocused();
  await app.page.keyboard.type(text);
}

test('a new expense takes three taps besides its digits', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);

  const tapCount = await countTaps(app.page, async () => {
    await app.editor.openEditor();
    await typeAmount(app, '12.50');
    await app.selectOption('Needs');
    await app.editor.pressSave();
  });

  expect(tapCount).toBe(3);
  await expect(app.month.spent).toHaveText('€12.50');
});

test('a repeated expense takes three taps and no typing', async ({ app }) => {
  await app.launchWithJournal(seedYesterdayCoffee);

  const tapCount = await countTaps(app.page, async () => {
    await app.editor.openEditor();
    await app.editor.suggestions.click();
    await app.editor.pressSave();
  });

  expect(tapCount).toBe(3);
  await expect(app.entries.rows).toHaveText([
    /Coffee.*Today · Wants · 💼\sWork.*€3\.20/,
    /Coffee.*Yesterday/,
  ]);
});

test('each further expense on the same past day takes two taps', async ({ app }) => {
  await app.launchWithJournal(undefined, { path: '/entries' });
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '5', category: 'needs' });
  await app.selectOption('Yesterday');
  await app.pressButton('Save and add another');
  await expect(app.editor.amount).toHaveValue('');

  const tapCount = await countTaps(app.page, async () => {
    await typeAmount(app, '7');
    await app.selectOption('Culture');
    await app.pressButton('Save and add another');
  });

  expect(tapCount).toBe(2);
  await expect(app.editor.amount).toHaveValue('');
  await app.pressClose();
  await expect(app.entries.dayHeaders).toHaveText([/Yesterday.*€12\.00/]);
});

test('typing a note narrows the recent entries', async ({ app }) => {
  await app.launchWithJournal(
    (journal) => seedExpenses(journal, [{ note: 'Coffee' }, { note: 'Bus' }]),
    { path: '/entry/new' },
  );
  await expect(app.editor.suggestions).toHaveCount(2);

  await app.editor.note.fill('cof');

  await expect(app.editor.suggestions).toHaveText([/Coffee/]);
});

test('Log again today copies an entry and keeps the original', async ({ app }) => {
  await app.launchWithJournal(seedYesterdayCoffee);

  await app.entries.getRow('Coffee').click();
  await app.editor.amount.waitFor();
  await app.selectMenuItem('Log again today');

  await expect(app.entries.rows).toHaveText([
    /Coffee.*Today · Wants · 💼\sWork.*€3\.20/,
    /Coffee.*Yesterday · Wants · 💼\sWork.*€3\.20/,
  ]);
});
