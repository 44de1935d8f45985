import { finishPlan } from '@/lib/journal/plans';
import { saveTag } from '@/lib/journal/tags';
import { buildLimits, buildPlan } from '@/test/support/builders';

import { seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

test('1. Fresh install', async ({ app }) => {
  await app.launchApp();

  await app.setup.completeSetup('EUR');
  await app.wizard.fillPlan({ income: '2,000', fixed: '900', goal: '300' });
  await app.wizard.finishFromStep(3);

  await expect(app.month.available).toHaveText('€800.00');
  await expect(app.month.remaining).toHaveText('€800.00');
});

test('2. Log an expense', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);

  await app.editor.addExpense({ amount: '45.50', category: 'wants' });

  await expect(app.month.remaining).toHaveText('€754.50');
  await expect(app.month.getCategoryCard('wants')).toContainText('€45.50');
});

test('3. Missing category', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.editor.openEditor();

  await app.editor.amount.fill('12');
  await app.editor.pressSave();

  await expect(app.editor.errors).toContainText(['Choose a category.']);
  await app.pressClose();
  await app.pressDialogButton('Discard');
  await expect(app.month.spent).toHaveText('€0.00');
});

test('4. Copy last month', async ({ app }) => {
  const { wizard } = app;
  await app.launchWithJournal(async (journal) => {
    await finishPlan(journal, '2026-12', buildPlan({ limits: buildLimits({ wants: 15_000 }) }));
    await seedExpenses(journal, [{ date: '2026-12-15' }]);
  });

  await app.pressButton('Plan this month');
  await app.pressButton('Copy last month');

  await expect(wizard.labels).toHaveValue('Salary');
  await expect(wizard.amounts).toHaveValue('2000.00');
  await wizard.advanceToStep(2);
  await expect(wizard.labels).toHaveValue('Rent');
  await expect(wizard.amounts).toHaveValue('900.00');
  await wizard.advanceToStep(3);
  await expect(wizard.savingsGoal).toHaveValue('300.00');
  await wizard.advanceToStep(4);
  await expect(app.getField('Wants')).toHaveValue('150.00');
  await expect(app.getField('Needs')).toHaveValue('');
  await wizard.finishFromStep(4);
  await expect(app.month.remaining).toHaveText('€800.00');
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveCount(1);
});

test('5. Tags across categories', async ({ app }) => {
  await app.launchWithJournal(async (journal) => {
    const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    await seedExpenses(journal, [
      { category: 'needs', amountMinor: 2000, tagIds: [tag.id] },
      { category: 'culture', amountMinor: 1550, tagIds: [tag.id] },
      { category: 'culture', amountMinor: 900 },
    ]);
  });

  await app.openTab('stats');
  await app.stats.selectUnit('month');

  await expect(app.stats.getRow('tag-shares', '🎁 Gifts')).toContainText('€35.50');
});

test('6. Filter', async ({ app }) => {
  const { entries } = app;
  // The list mounts only the rows near the viewport, so all ten must fit.
  await app.page.setViewportSize({ width: 390, height: 1400 });
  await app.launchWithJournal(
    async (journal) => {
      for (const day of [10, 11, 12, 13, 14]) {
        await seedExpenses(journal, [
          { date: `2027-01-${day}`, category: 'culture', note: `Book ${day}` },
          { date: `2027-01-${day}`, category: 'needs', note: `Bread ${day}` },
        ]);
      }
    },
    { path: '/entries' },
  );

  await entries.openFilters();
  await app.toggleCheckbox('Culture');
  await app.getPicker('From').fill('2027-01-11');
  await app.getPicker('To').fill('2027-01-13');
  await entries.applyFilters();

  await expect(entries.rows).toHaveCount(3);
  for (const note of ['Book 11', 'Book 12', 'Book 13']) {
    await expect(entries.getRow(note)).toBeVisible();
  }
  await entries.openFilters();
  await app.pressDialogButton('Clear filters');
  await expect(entries.rows).toHaveCount(10);
});

test('7. Reflection', async ({ app }) => {
  await app.launchWithJournal((journal) => finishPlan(journal, '2026-12', buildPlan()));
  await expect(app.month.banner).toContainText('Reflect on December');

  await app.month.banner.click();
  await app.reflection.completeSteps();
  await app.pressButton('Done');

  await expect(app.getButton('Plan this month')).toBeVisible();
  await expect(app.month.banner).toBeHidden();
  await app.month.showPreviousMonth();
  await expect(app.getText(/month closed/)).toBeVisible();
});

test('8. Period comparison', async ({ app }) => {
  await app.launchWithJournal(
    (journal) =>
      seedExpenses(journal, [
        { category: 'wants', amountMinor: 10_000, date: '2026-12-20' },
        { category: 'wants', amountMinor: 15_000, date: '2027-01-10' },
      ]),
    { path: '/stats' },
  );

  const row = app.stats.getRow('category-comparison', 'Wants');
  await expect(row).toContainText('+€50.00');
  await expect(row).toContainText('+50%');
});

test('9. CSV export', async ({ app }) => {
  await app.launchWithJournal(
    (journal) =>
      seedExpenses(journal, [
        { category: 'wants', amountMinor: 4550, note: 'Dinner, with "Bo"' },
        { date: '2027-01-02', note: 'Bread' },
      ]),
    { path: '/settings' },
  );

  await app.pressButton('Export');
  const file = await app.settings.downloadFile('Export CSV');

  expect(file.name).toBe('misoka-entries-2027-01-15.csv');
  expect(file.bytes.toString().trimEnd().split('\r\n')).toEqual([
    '\uFEFFdate,type,category,amount,currency,tags,note',
    '2027-01-02,expense,needs,10.00,EUR,,Bread',
    '2027-01-15,expense,wants,45.50,EUR,,"Dinner, with ""Bo"""',
  ]);
});

test('10. Notification permission denied', async ({ app, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await app.launchWithJournal(undefined, { path: '/settings/reminders' });

  await app.settings.reminderSwitch.click();

  await expect(app.getButton('Open system settings')).toBeVisible();
  await expect(app.settings.reminderSwitch).not.toBeChecked();
});

// The `app` fixture fails these tests on any external request or console error.
test.describe('11. Offline', () => {
  for (const tourName of ['first launch', 'sample journal', 'settings', 'recovery']) {
    test(tourName, async ({ app, context, baseURL }) => {
      // On a phone the app's own files are installed, so here the test runner supplies them.
      await context.route(`${baseURL}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);

      await runTour(TOURS[tourName], app, async (sceneName) => {
        expect(await app.page.evaluate(() => navigator.onLine), sceneName).toBe(false);
      });
    });
  }
});

test('12. Delete a tag', async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
      await seedExpenses(journal, Array(3).fill({ tagIds: [tag.id] }));
    },
    { path: '/entries' },
  );
  const taggedRows = app.entries.rows.filter({ hasText: 'Gifts' });
  await expect(taggedRows).toHaveCount(3);

  await app.openTab('settings');
  await app.pressButton('Tags');
  await app.pressButton('Delete Gifts');
  await expect(app.dialog).toContainText('3 entries carry this tag.');
  await app.pressDialogButton('Delete');
  await app.pressBack();
  await app.openTab('entries');

  await expect(app.entries.rows).toHaveCount(3);
  await expect(taggedRows).toHaveCount(0);
});
