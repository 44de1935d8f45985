import { seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

/** Reads the browser's file store directly, because Setup lists no snapshots. */
function listSnapshotNames(page) {
  return page.evaluate(async () => {
    const originRoot = await navigator.storage.getDirectory();
    const journalRoot = await originRoot.getDirectoryHandle('fixture', { create: true });
    const directory = await journalRoot.getDirectoryHandle('snapshots', { create: true });
    return Array.fromAsync(directory.keys());
  });
}

test('Erase everything leaves no entry or snapshot and returns to Setup', async ({ app }) => {
  await app.launchWithJournal((journal) => seedExpenses(journal, [{ note: 'Bread' }]));
  await app.openTab('settings');
  // Fires the timer of the daily snapshot.
  await app.advanceClockTo('2027-01-15T13:00:00');
  await expect.poll(() => listSnapshotNames(app.page)).toHaveLength(1);

  await app.pressButton('Erase everything');
  await app.pressDialogButton('Erase everything');

  await expect(app.setup.search).toBeVisible();
  await expect.poll(() => listSnapshotNames(app.page)).toEqual([]);
  await app.setup.completeSetup('USD');
  await app.pressClose();
  await app.openTab('entries');
  await expect(app.getText('No entries yet')).toBeVisible();
});
