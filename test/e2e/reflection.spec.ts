import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { seedClosedMonth, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

async function seedActiveDecember(journal) {
  await finishPlan(journal, '2026-12', buildPlan());
  await seedExpenses(journal, [{ date: '2026-12-10', amountMinor: 70_000 }]);
}

test('the computed saving is prefilled and can be corrected to below zero', async ({ app }) => {
  const { reflection } = app;
  await app.launchWithJournal(seedActiveDecember, { path: '/reflection/2026-12' });
  await reflection.advanceToStep(2);
  await expect(reflection.actualSaving).toHaveValue('400.00');

  await reflection.actualSaving.fill('25');
  await app.pressButton('Switch between above and below zero');
  await reflection.advanceToStep(3);
  await app.selectOption('No');
  await reflection.finishFromStep(3);

  await expect(app.getTestId('saving-actual')).toHaveText('-€25.00');
});

test('answers are stored step by step, and the month stays open until Finish', async ({ app }) => {
  const { reflection } = app;
  await app.launchWithJournal(seedActiveDecember, { path: '/reflection/2026-12' });
  await reflection.advanceToStep(2);
  await reflection.advanceToStep(3);
  await app.selectOption('Partly');
  await reflection.getAnswer('promiseNote').fill('Until the holidays');
  await reflection.advanceToStep(4);

  await app.pressClose();
  await app.month.banner.click();
  await reflection.advanceToStep(2);
  await reflection.advanceToStep(3);

  await expect(app.getControl('radio', 'Partly')).toBeChecked();
  await expect(reflection.getAnswer('promiseNote')).toHaveValue('Until the holidays');
});

test('reopening a month keeps its reflection', async ({ app }) => {
  await app.launchWithJournal((journal) =>
    seedClosedMonth(journal, '2026-12', { wentWell: 'Homemade gifts' }),
  );
  await app.month.showPreviousMonth();

  await app.selectMenuItem('Reopen month');
  await app.pressDialogButton('Reopen');

  await expect(app.month.banner).toContainText('Reflect on December');
  await app.selectMenuItem('Read reflection');
  await expect(app.getText('Homemade gifts')).toBeVisible();
});
