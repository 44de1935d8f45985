import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { buildJournalFile, buildUnopenableJournalFile } from './support/journalFile';
import { seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

const seedBread = (journal) => seedExpenses(journal, [{ note: 'Bread' }]);
const seedTaxi = (journal) => seedExpenses(journal, [{ note: 'Taxi' }]);

test('an exported database restores at first launch', async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      await finishPlan(journal, '2027-01', buildPlan({ promises: ['Cook on weekdays'] }));
      await seedExpenses(journal, [{ date: '2026-12-20' }, { amountMinor: 4550 }]);
    },
    { path: '/settings/export' },
  );
  const file = await app.settings.downloadFile('Export database');
  expect(file.name).toBe('misoka-journal-2027-01-15.db');

  // A URL without `?fixture` opens the personal journal, which is still empty.
  await app.page.goto('/');
  await app.pickFile('Restore a journal', file.name, file.bytes);
  await expect(app.dialog).toContainText(/Entries2.*Months2.*Dec 20, 2026 – Jan 15, 2027.*EUR/);
  await app.pressDialogButton('Restore');

  await expect(app.month.remaining).toHaveText('€754.50');
  await expect(app.month.promises).toContainText('Cook on weekdays');
});

test('a restore from Settings replaces the journal, and its snapshot undoes it', async ({
  app,
}) => {
  await app.launchWithJournal(seedBread, { path: '/settings' });

  await app.pressButton('Restore');
  await app.pickFile('Restore from a file', 'other.db', await buildJournalFile(seedTaxi));
  await app.pressDialogButton('Restore');
  await expect(app.getButton(/Before a restore · 1 entry/)).toBeVisible();
  await app.pressBack();
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveText([/Taxi/]);

  await app.openTab('settings');
  await app.pressButton('Restore');
  await app.pressButton(/Before a restore/);
  await app.pressDialogButton('Restore');
  await app.pressBack();
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveText([/Bread/]);
});

test('a truncated file is refused and changes nothing', async ({ app }) => {
  const bytes = await buildJournalFile(seedTaxi);
  await app.launchWithJournal(seedBread, { path: '/settings/restore' });

  await app.pickFile('Restore from a file', 'other.db', bytes.subarray(0, bytes.length / 2));

  await expect(app.getText(/This file is incomplete/)).toBeVisible();
  await app.pressBack();
  await expect(app.entries.rows).toHaveText([/Bread/]);
});

test('a journal that will not open says why, and can be exported and replaced', async ({ app }) => {
  const unopenableBytes = await buildUnopenableJournalFile();
  await app.launchWithFile(unopenableBytes);
  await app.pressButton('Retry');
  await expect(app.getText(/comes from a newer version/)).toBeVisible();

  const exportedFile = await app.settings.downloadFile('Export the file as it is');
  expect(exportedFile.bytes).toHaveLength(unopenableBytes.length);
  await app.pickFile('Restore from a file', 'backup.db', await buildJournalFile(seedBread));
  await app.pressDialogButton('Restore');

  await expect(app.entries.rows).toHaveText([/Bread/]);
});
