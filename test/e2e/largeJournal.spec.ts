import { test } from './support/persistentTest';
import { seedHistory } from './support/seeds';
import { expect } from './support/test';

/** About four screens of rows. */
const MAX_MOUNTED_ROW_COUNT = 50;

test('with 100,000 entries the list mounts only the rows near the screen', async ({ app }) => {
  test.slow();
  const { entries } = app;
  await app.launchWithJournal(
    (journal) => seedHistory(journal, { entryCount: 100_000, entriesPerDay: 25 }),
    { path: '/entries' },
  );

  await entries.scrollToRow('Item 60');
  await entries.getRow('Item 60').click();
  await app.pressClose();
  await expect(entries.getRow('Item 60')).toBeInViewport();

  expect(await entries.rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  await expect(entries.getRow('Item 1')).toHaveCount(0);
});
