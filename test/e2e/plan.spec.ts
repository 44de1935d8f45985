import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { seedClosedMonth, seedCurrentPlan } from './support/seeds';
import { expect, test } from './support/test';

test('a draft counts in no figure and continues after a reload', async ({ app }) => {
  const { wizard } = app;
  await app.launchWithJournal(undefined, { path: '/plan/2027-01' });
  await wizard.fillPlan();
  await wizard.advanceToStep(4);

  // A phone restarts on Month, whereas a reload would stay on the wizard's URL.
  await app.page.goto('/?fixture');

  await expect(app.getButton('Continue the plan')).toBeVisible();
  await expect(app.month.available).toBeHidden();
  await app.pressButton('Continue the plan');
  await expect(wizard.labels).toHaveValue('Salary');
  await wizard.finishFromStep(1);
  await expect(app.month.available).toHaveText('€800.00');
});

test('edits to an active plan apply only on Finish', async ({ app }) => {
  const { wizard } = app;
  await app.launchWithJournal(seedCurrentPlan);

  await app.selectMenuItem('Edit plan');
  await wizard.amounts.fill('2500');
  await wizard.advanceToStep(2);
  await app.pressClose();
  await app.pressDialogButton('Discard');
  await expect(app.month.available).toHaveText('€800.00');

  await app.selectMenuItem('Edit plan');
  await expect(wizard.amounts).toHaveValue('2000.00');
  await wizard.amounts.fill('2100');
  await wizard.finishFromStep(1);
  await expect(app.month.available).toHaveText('€900.00');
});

test('after a skipped month the latest plan is copied by name, once confirmed', async ({ app }) => {
  const { wizard } = app;
  await app.launchWithJournal(
    async (journal) => {
      const incomeLines = [{ label: 'Pension', amountMinor: 150_000 }];
      await finishPlan(journal, '2026-11', buildPlan({ incomeLines }));
      await seedCurrentPlan(journal);
    },
    { path: '/plan/2027-01' },
  );

  await app.pressButton('Copy November');
  await app.pressDialogButton('Cancel');
  await expect(wizard.labels).toHaveValue('Salary');
  await app.pressButton('Copy November');
  await app.pressDialogButton('Replace');

  await expect(wizard.labels).toHaveValue('Pension');
  await expect(wizard.amounts).toHaveValue('1500.00');
});

test('a negative available amount warns and still saves', async ({ app }) => {
  await app.launchWithJournal(undefined, { path: '/plan/2027-01' });

  await app.wizard.fillPlan({ income: '1000', fixed: '900', goal: '300' });
  await app.wizard.advanceToStep(4);
  await app.wizard.advanceToStep(5);

  await expect(app.getText(/€200\.00 more than your income/)).toBeVisible();
  await app.wizard.finishFromStep(5);
  await expect(app.month.available).toHaveText('-€200.00');
});

test('finishing the plan of another month shows that month', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan, { now: '2027-01-31T12:00:00' });
  await app.selectMenuItem('Reflect on this month');
  await app.reflection.completeSteps();

  await app.pressButton('Plan February');
  await app.pressButton('Copy last month');
  await app.wizard.finishFromStep(1);

  await expect(app.month.name).toContainText('February 2027');
  await expect(app.getText(/starts Feb 1, 2027/)).toBeVisible();
});

test('editing the plan of a closed month asks to reopen it', async ({ app }) => {
  await app.launchWithJournal((journal) => seedClosedMonth(journal, '2026-12'), {
    path: '/plan/2026-12',
  });

  await app.wizard.amounts.fill('2100');
  await app.wizard.finishFromStep(1);
  await app.pressDialogButton('Reopen');

  await expect(app.month.available).toHaveText('€900.00');
  await expect(app.month.banner).toContainText('Reflect on December');
});
