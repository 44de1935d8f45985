import { pauseDatabase } from './support/pauseDatabase';
import { seedClosedMonth, seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

async function seedPlanWithDinner(journal) {
  await seedCurrentPlan(journal);
  await seedExpenses(journal, [{ note: 'Dinner', amountMinor: 3000 }]);
}

test('income takes no category and adds to what remains', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '50', category: 'wants' });

  await app.selectOption('Income');

  await expect(app.getText(/Planned income is already counted/)).toBeVisible();
  await expect(app.getControl('radio', 'Wants')).toBeHidden();
  await app.editor.pressSave();
  await expect(app.month.remaining).toHaveText('€850.00');
});

test('Save tapped twice during a slow write adds one entry and goes back once', async ({ app }) => {
  await app.launchWithJournal(undefined, { path: '/calendar/2027-01-10' });
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '30', category: 'needs' });

  const resumeDatabase = await pauseDatabase(app.page);
  await app.getButton('Save').dblclick();
  await expect(app.editor.amount).toBeVisible();
  await resumeDatabase();

  await expect(app.entries.rows).toHaveCount(1);
  await expect(app.getControl('heading', 'Jan 10, 2027')).toBeVisible();
  await app.pressBack();
  await expect(app.month.spent).toHaveText('€30.00');
});

test('closing with unsaved changes asks first', async ({ app }) => {
  await app.launchWithJournal(seedPlanWithDinner);
  await app.entries.getRow('Dinner').click();
  await app.editor.amount.fill('99');

  await app.pressClose();
  await app.pressDialogButton('Keep editing');
  await expect(app.editor.amount).toHaveValue('99');
  await app.pressClose();
  await app.pressDialogButton('Discard');

  await expect(app.month.spent).toHaveText('€30.00');
});

test('Undo removes an entry that was just saved', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '30', category: 'needs' });
  await app.pauseClock();
  await app.editor.pressSave();
  await expect(app.month.remaining).toHaveText('€770.00');
  await expect(app.toast).toContainText('Entry saved');

  await app.pressButton('Undo');

  await expect(app.month.remaining).toHaveText('€800.00');
});

test('Undo brings back an entry that was just deleted', async ({ app }) => {
  await app.launchWithJournal(seedPlanWithDinner);
  await app.entries.getRow('Dinner').click();
  await app.pressButton('Delete');
  await app.pauseClock();
  await app.pressDialogButton('Delete');
  await expect(app.month.remaining).toHaveText('€800.00');

  await app.pressButton('Undo');

  await expect(app.month.remaining).toHaveText('€770.00');
  await expect(app.entries.getRow('Dinner')).toBeVisible();
});

test('deleting an entry updates Month and an already opened Stats', async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      await seedPlanWithDinner(journal);
      await seedExpenses(journal, [{ amountMinor: 1000 }]);
    },
    { path: '/stats' },
  );
  await expect(app.stats.spent).toHaveText('€40.00');

  await app.openTab('month');
  await app.entries.getRow('Dinner').click();
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');

  await expect(app.month.remaining).toHaveText('€790.00');
  await app.openTab('stats');
  await expect(app.stats.spent).toHaveText('€10.00');
});

test('saving in a closed month asks to reopen it and keeps what was typed', async ({ app }) => {
  const { editor } = app;
  await app.launchWithJournal((journal) => seedClosedMonth(journal, '2026-12'));
  await editor.openEditor();
  await editor.fillExpense({ amount: '9', category: 'wants', note: 'Candles', date: '2026-12-20' });

  await editor.pressSave();
  await expect(app.dialog).toContainText('Reopen December?');
  await app.pressDialogButton('Cancel');

  await expect(editor.amount).toHaveValue('9');
  await expect(editor.note).toHaveValue('Candles');
  await editor.pressSave();
  await app.pressDialogButton('Reopen');
  await expect(app.month.banner).toContainText('Reflect on December');
  await app.month.showPreviousMonth();
  await expect(app.month.getCategoryCard('wants')).toContainText('€9.00');
});

test('New tag keeps the half-typed entry and selects the tag', async ({ app }) => {
  await app.launchWithJournal();
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '18', category: 'culture', note: 'Atlas' });

  await app.pressButton('New tag');
  await app.getField('Name').fill('Gifts');
  await app.selectOption('🎁');
  await app.pressDialogButton('Save');

  await expect(app.getControl('checkbox', '🎁 Gifts')).toBeChecked();
  await app.editor.pressSave();
  await expect(app.entries.rows).toHaveText([/Atlas.*Culture · 🎁\sGifts.*€18\.00/]);
});
