import { seedCurrentPlan } from './support/seeds';
import { expect, test } from './support/test';

// Consecutive cases have different messages, so a stale message cannot pass for the next one.
const INVALID_AMOUNTS = [
  ['12abc', 'This is not an amount.'],
  ['-5', 'The amount cannot be below zero.'],
  ['1e9', 'This is not an amount.'],
  ['0', 'The amount must be more than zero.'],
  ['Infinity', 'This is not an amount.'],
  ['0.001', 'Use at most two decimals.'],
  ['12..50', 'This is not an amount.'],
  ['10000000.00', 'The most you can enter is €9,999,999.99.'],
  ['12 50', 'This is not an amount.'],
  ['0,500', 'Use at most two decimals.'],
  ['', 'Enter an amount.'],
];

test('an invalid amount gets a message and is not saved', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.editor.openEditor();
  await app.selectOption('Needs');

  for (const [text, message] of INVALID_AMOUNTS) {
    await app.editor.amount.fill(text);
    await app.editor.pressSave();
    await expect(app.editor.errors, `amount "${text}"`).toContainText([message]);
  }

  await app.pressClose();
  await app.pressDialogButton('Discard');
  await expect(app.month.spent).toHaveText('€0.00');
});

test('a sum built with the plus and minus keys shows its result before Save', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.editor.openEditor();

  await app.editor.fillExpense({ amount: '12,50', category: 'needs' });
  await app.pressButton('Plus');
  await app.page.keyboard.type('3,20');
  await app.pressButton('Minus');
  await app.page.keyboard.type('1');

  await expect(app.editor.amount).toHaveValue('12,50 + 3,20 − 1');
  await expect(app.getText('= €14.70')).toBeVisible();
  await app.editor.pressSave();
  await expect(app.month.spent).toHaveText('€14.70');
});

test.describe('on an Italian device', () => {
  test.use({ locale: 'it-IT' });

  test('the field reads decimal commas, decimal dots and grouping', async ({ app }) => {
    await app.launchWithJournal(seedCurrentPlan);
    await app.pressButton('Aggiungi voce');

    for (const [text, expectedCaption] of [
      ['3,5', /^= 3,50\s€$/],
      ['0,99', /^= 0,99\s€$/],
      ['3.5', /^= 3,50\s€$/],
      ['1.850', /^= 1\.?850,00\s€$/],
    ] as const) {
      await app.editor.amount.fill(text);
      await expect(app.getText(expectedCaption)).toBeVisible();
    }
    await app.editor.fillExpense({ amount: '7,40', category: 'wants' });
    await app.editor.pressSave();

    await expect(app.month.remaining).toHaveText('792,60 €');
  });
});
