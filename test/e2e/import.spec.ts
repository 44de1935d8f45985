import { saveTag } from '@/lib/journal/tags';
import { BATCH_SIZE } from '@/lib/kakeibo/csv/batches';

import { seedClosedMonth, seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

const EXPORT_HEADER = 'date,type,category,amount,currency,tags,note';

async function launchImport(app, lines, seed = undefined) {
  await app.launchWithJournal(seed, { path: '/settings/import' });
  await app.pickFile('Choose a file', 'entries.csv', lines.join('\n'));
}

test('the app’s own export imports without questions, and only once', async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      const tag = await saveTag(journal, { name: 'Work', emoji: '💼' });
      const coffee = { note: 'Caffè, "doppio"', amountMinor: 150, tagIds: [tag.id] };
      await seedExpenses(journal, [coffee, coffee, { note: '=1+1', date: '2027-01-02' }]);
    },
    { path: '/settings/export' },
  );
  const file = await app.settings.downloadFile('Export CSV');
  // A URL without `?fixture` opens the personal journal, which is still empty.
  await app.page.goto('/');
  await app.setup.completeSetup('EUR');
  await app.pressClose();
  await app.openTab('settings');

  await app.pressButton('Import CSV');
  await app.pickFile('Choose a file', file.name, file.bytes);
  await app.pressButton('Import');
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveText([
    /Caffè, "doppio".*Work.*€1\.50/,
    /Caffè, "doppio".*Work.*€1\.50/,
    /[^']=1\+1.*€10\.00/,
  ]);

  await app.openTab('settings');
  await app.pressButton('Import CSV');
  await app.pickFile('Choose a file', file.name, file.bytes);
  await expect(app.getControl('checkbox', /already in your journal/)).toHaveCount(3);
  await expect(app.getButton('Import')).toBeDisabled();
});

test('a foreign file is read as the user answers its questions', async ({ app }) => {
  await launchImport(app, [
    'Date;Description;Category;Amount',
    '02/01/2027;Corner shop;Groceries;-23,40',
    '04/01/2027;Paints;Hobbies;-1.018,00',
    '05/01/2027;Client lunch;Business;-40,00',
  ]);
  await app.pressNext();

  await expect(app.getText('How are the dates written?')).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
  await app.selectOption(/^Day first/);
  await app.pressNext();
  await app.settings.selectRowOption('Hobbies', 'Culture');
  await app.settings.selectRowOption('Business', 'Skip');
  await app.pressNext();
  await expect(app.getTestId('import-spent')).toHaveText('€1,041.40');
  await app.pressButton('Import');

  await expect(app.entries.rows).toHaveText([
    /Paints.*Jan 4 · Culture.*€1,018\.00/,
    /Corner shop.*Jan 2 · Needs.*€23\.40/,
  ]);
});

test('the preview lists each row left out with its line and reason', async ({ app }) => {
  await launchImport(app, [
    EXPORT_HEADER,
    '2027-01-02,expense,needs,5.00,EUR,,Bread',
    '2026-02-30,expense,needs,6.00,EUR,,Milk',
    '2027-01-03,expense,needs,7.00,USD,,Bagel',
  ]);

  await expect(app.getText('1 entry to import')).toBeVisible();
  await expect(app.getText('Not a valid date').locator('..')).toContainText('Line 3');
  await expect(app.getText('In another currency').locator('..')).toContainText('Line 4');
});

test('rows that would distort the figures are imported only when checked', async ({ app }) => {
  await launchImport(
    app,
    [
      'Date,Description,Amount',
      '2027-01-01,Opening balance,1500.00',
      '2027-01-02,Landlord,-900.00',
      '2027-01-03,Transfer to savings,-200.00',
      '2027-01-04,Bread,-5.00',
    ],
    seedCurrentPlan,
  );
  await app.pressNext();
  await app.getText('Where does each category go?').waitFor();
  await app.pressNext();

  for (const reason of [/an opening balance/, /equals a fixed cost/, /looks like a transfer/]) {
    await expect(app.getControl('checkbox', reason)).not.toBeChecked();
  }
  await app.toggleCheckbox(/Transfer to savings/);
  await app.pressButton('Import');

  await expect(app.entries.rows).toHaveText([/Bread/, /Transfer to savings/]);
});

test('rows in a closed month go in only if the user reopens it', async ({ app }) => {
  await launchImport(
    app,
    [
      EXPORT_HEADER,
      '2026-12-20,expense,wants,9.00,EUR,,Candles',
      '2027-01-02,expense,needs,5.00,EUR,,Bread',
    ],
    (journal) => seedClosedMonth(journal, '2026-12'),
  );
  await expect(app.getText('1 entry to import')).toBeVisible();
  await expect(app.getControl('checkbox', /Candles/)).toBeDisabled();

  await app.getControl('switch', 'Reopen those months').click();
  await app.pressButton('Import');

  await expect(app.month.banner).toContainText('Reflect on December');
  await app.month.showPreviousMonth();
  await expect(app.month.spent).toHaveText('€9.00');
});

test('Cancel partway through a large import adds none of its rows', async ({ app }) => {
  const rows = Array(3 * BATCH_SIZE).fill('2027-01-02,expense,wants,1.50,EUR,,Coffee');
  await launchImport(app, [EXPORT_HEADER, ...rows], (journal) =>
    seedExpenses(journal, [{ note: 'Bread' }]),
  );
  await app.getButton('Import').waitFor();

  // The import yields to a timer between batches, so it stops there until the clock advances.
  await app.pauseClock();
  await app.pressButton('Import');
  await expect(async () => {
    await app.page.clock.runFor(10);
    await expect(app.dialog).toContainText(',000 of', { timeout: 500 });
  }).toPass();
  await app.pressDialogButton('Cancel');
  await app.page.clock.resume();
  await expect(app.dialog).toBeHidden();

  await app.pressClose();
  await app.pressDialogButton('Discard');
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveText([/Bread/]);
});
