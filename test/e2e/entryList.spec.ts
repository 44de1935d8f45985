import { ENTRY_PAGE_SIZE } from '@/lib/journal/entryList';

import { seedExpenses, seedHistory } from './support/seeds';
import { expect, test } from './support/test';

function launchWithHistory(app, history) {
  return app.launchWithJournal((journal) => seedHistory(journal, history), { path: '/entries' });
}

test('a day’s total covers the rows that are not loaded yet', async ({ app }) => {
  const entryCount = ENTRY_PAGE_SIZE + 20;

  await launchWithHistory(app, { entryCount, entriesPerDay: entryCount });

  await expect(app.entries.dayHeaders).toHaveText([`Today€${entryCount}.00`]);
});

test('the header of the day being scrolled stays on screen', async ({ app }) => {
  await launchWithHistory(app, { entryCount: 60, entriesPerDay: 20 });

  await app.entries.scrollToRow('Item 33');

  await expect(app.entries.stickyHeader).toHaveText('Yesterday€20.00');
  await expect(app.entries.stickyHeader).toBeInViewport({ ratio: 1 });
});

test('editing an entry on a later page keeps the scroll position', async ({ app }) => {
  const note = `Item ${ENTRY_PAGE_SIZE + 15}`;
  const row = app.entries.getRow(note);
  await launchWithHistory(app, { entryCount: 3 * ENTRY_PAGE_SIZE, entriesPerDay: 30 });
  await app.entries.scrollToRow(note);
  await row.hover();
  const { y: expectedTop } = await row.boundingBox();

  await row.click();
  await app.editor.amount.fill('77');
  await app.editor.saveAndClose();

  await expect(row).toContainText('€77.00');
  await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(expectedTop, -1);
});

test('the list keeps its position while another tab opens a screen', async ({ app }) => {
  await launchWithHistory(app, { entryCount: 60, entriesPerDay: 20 });
  await app.entries.scrollToRow('Item 33');

  await app.openTab('settings');
  await app.pressButton('Tags');
  await app.getText('No tags yet').waitFor();
  await app.pressBack();
  await app.openTab('entries');

  await expect(app.entries.getRow('Item 33')).toBeInViewport();
});

test('a swipe deletes an entry after a confirmation', async ({ app }) => {
  await app.launchWithJournal(
    (journal) => seedExpenses(journal, [{ note: 'Bread' }, { note: 'Taxi', amountMinor: 2500 }]),
    { path: '/entries' },
  );

  await app.entries.swipeLeft(app.entries.getRow('Taxi'));
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');

  await expect(app.entries.rows).toHaveText([/Bread/]);
  await expect(app.entries.dayHeaders).toHaveText(['Today€10.00']);
  await expect(app.getButton('Delete')).toBeHidden();
});

test('tapping a swiped row closes it without opening the entry', async ({ app }) => {
  await app.launchWithJournal((journal) => seedExpenses(journal, [{ note: 'Bread' }]), {
    path: '/entries',
  });
  await app.entries.swipeLeft(app.entries.rows);

  await app.pressButton('Dismiss');

  await expect(app.getButton('Delete')).toBeHidden();
  await expect(app.entries.rows).toHaveText([/Bread/]);
});
