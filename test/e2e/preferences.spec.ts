import { seedCurrentPlan, seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

const MID_CHANNEL_VALUE = 128;

test('changing currency there and back keeps every face value', async ({ app }) => {
  await app.launchWithJournal(
    async (journal) => {
      await seedCurrentPlan(journal);
      await seedExpenses(journal, [{ amountMinor: 4550 }]);
    },
    { path: '/settings' },
  );

  await app.settings.selectRowOption('Currency', /JPY/);
  await expect(app.dialog).toContainText('€45.50 becomes ¥45.50');
  await app.pressDialogButton('Change currency');
  await app.openTab('month');
  await expect(app.month.spent).toHaveText('¥45.50');
  await expect(app.month.available).toHaveText('¥800');

  await app.openTab('settings');
  await app.settings.selectRowOption('Currency', /EUR/);
  await app.pressDialogButton('Change currency');
  await app.openTab('month');
  await expect(app.month.spent).toHaveText('€45.50');
  await expect(app.month.available).toHaveText('€800.00');
});

test('a language applies at once to words, while numbers follow the device', async ({ app }) => {
  await app.launchWithJournal(seedCurrentPlan);
  await app.openTab('settings');

  await app.settings.selectRowOption('Language', 'Italiano');
  await app.getControl('tab', 'Mese').click();

  await expect(app.month.name).toContainText('Gennaio 2027');
  await expect(app.month.remaining).toHaveText('€800.00');
});

test('an appearance applies at once, and System follows the device', async ({ app }) => {
  const getTitleRedChannel = () =>
    app
      .getControl('heading', 'Settings')
      .evaluate((title) => Number(/\d+/.exec(getComputedStyle(title).color)));
  await app.page.emulateMedia({ colorScheme: 'light' });
  await app.launchWithJournal(undefined, { path: '/settings' });

  await app.settings.selectRowOption('Appearance', 'Dark');
  await expect.poll(getTitleRedChannel).toBeGreaterThan(MID_CHANNEL_VALUE);

  await app.settings.selectRowOption('Appearance', 'System');
  await expect.poll(getTitleRedChannel).toBeLessThan(MID_CHANNEL_VALUE);

  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(getTitleRedChannel).toBeGreaterThan(MID_CHANNEL_VALUE);
});

test('a week follows its first day and is counted whole across months', async ({ app }) => {
  await app.launchWithJournal(
    (journal) => seedExpenses(journal, [{ date: '2026-12-28' }, { date: '2027-01-03' }]),
    { path: '/stats', now: '2027-01-03T12:00:00' },
  );
  await app.stats.selectUnit('week');
  await expect(app.stats.periodName).toHaveText('Dec 28, 2026 – Jan 3, 2027');
  await expect(app.stats.spent).toHaveText('€20.00');

  await app.openTab('settings');
  await app.settings.selectRowOption('First day of the week', 'Sunday');
  await app.openTab('stats');

  await expect(app.stats.periodName).toHaveText('Jan 3 – Jan 9, 2027');
  await expect(app.stats.spent).toHaveText('€10.00');
});
