import { finishPlan } from '@/lib/journal/plans';
import { buildPlan } from '@/test/support/builders';

import { seedExpenses } from './support/seeds';
import { expect, test } from './support/test';

test('the last day of a month has 1 day left and no reflection banner', async ({ app }) => {
  await app.launchWithJournal((journal) => finishPlan(journal, '2027-04', buildPlan()), {
    now: '2027-04-30T12:00:00',
  });

  await expect(app.getText('Remaining · 1 day left')).toBeVisible();
  await expect(app.month.banner).toBeHidden();
});

test('a past month says it has ended, and the current one counts today as left', async ({
  app,
}) => {
  await app.launchWithJournal((journal) =>
    seedExpenses(journal, [{ date: '2026-12-31' }, { date: '2027-01-01' }]),
  );

  await app.month.showPreviousMonth();
  await expect(app.getText('Spent · month ended')).toBeVisible();
  await app.month.showNextMonth();
  await expect(app.getText('Spent · 17 days left')).toBeVisible();
});

test('an editor left open over midnight keeps its date', async ({ app }) => {
  await app.launchWithJournal(undefined, { path: '/entries' });
  await app.editor.openEditor();
  await app.editor.fillExpense({ amount: '5', category: 'needs' });

  await app.advanceClockTo('2027-01-16T00:01:00');

  await expect(app.getControl('radio', 'Yesterday')).toBeChecked();
  await expect(app.editor.date).toHaveValue('2027-01-15');
  await app.editor.pressSave();
  await expect(app.entries.dayHeaders).toHaveText([/Yesterday/]);
});

test.describe('travelling', () => {
  // Chromium accepts one time zone override at a time, so the configured one is turned off.
  test.use({ timezoneId: '' });

  test('an entry saved in Tokyo at 00:20 keeps its day in Los Angeles', async ({
    app,
    context,
  }) => {
    const devtools = await context.newCDPSession(app.page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await app.launchWithJournal(undefined, { now: '2027-02-28T15:20:00' });
    await app.editor.addExpense({ amount: '8', category: 'wants', note: 'Ramen' });
    await expect(app.month.name).toContainText('March 2027');
    await expect(app.month.spent).toHaveText('€8.00');

    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await app.page.reload();

    await expect(app.month.name).toContainText('February 2027');
    await app.openTab('entries');
    await expect(app.entries.dayHeaders).toHaveText([/Mon, Mar 1/]);
    await app.entries.getRow('Ramen').click();
    await expect(app.editor.date).toHaveValue('2027-03-01');
  });
});
