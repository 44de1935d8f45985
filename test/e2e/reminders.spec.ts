import { expect, test } from './support/test';

const SCHEDULE_PREFIX = 'notifications.schedule ';

/** Returns a getter for the scheduled reminder, read from the log of the browser's stand-in. */
function trackReminder(page) {
  let reminder = null;
  page.on('console', (message) => {
    const text = message.text();
    if (text === 'notifications.cancelReminder') reminder = null;
    if (text.startsWith(SCHEDULE_PREFIX)) reminder = JSON.parse(text.slice(SCHEDULE_PREFIX.length));
  });
  return () => reminder;
}

test.use({ permissions: ['notifications'] });

test('the scheduled reminder follows each change of its settings', async ({ app }) => {
  const getReminder = trackReminder(app.page);
  const getTrigger = () => getReminder()?.trigger;
  await app.launchWithJournal(undefined, { path: '/settings/reminders' });

  await app.settings.reminderSwitch.click();
  await expect.poll(getTrigger).toEqual({ mode: 'daily', hour: 21, minute: 0 });

  await app.getPicker('Time').fill('08:30');
  await app.selectOption('Weekly');
  await app.settings.selectRowOption('Day of the week', 'Friday');
  await expect.poll(getTrigger).toEqual({ mode: 'weekly', weekday: 5, hour: 8, minute: 30 });

  await app.selectOption('Monthly');
  await app.settings.selectRowOption('Day of the month', '28');
  await expect.poll(getTrigger).toEqual({ mode: 'monthly', day: 28, hour: 8, minute: 30 });

  await app.settings.reminderSwitch.click();
  await expect.poll(getReminder).toBeNull();
});

test('changing the language reschedules the reminder in that language', async ({ app }) => {
  const getReminder = trackReminder(app.page);
  await app.launchWithJournal(undefined, { path: '/settings' });
  await app.settings.openRow('Reminders');
  await app.settings.reminderSwitch.click();
  await expect.poll(() => getReminder()?.text.channelName).toBe('Reminders');
  await app.pressBack();

  await app.settings.selectRowOption('Language', 'Italiano');

  await expect.poll(() => getReminder()?.text.channelName).toBe('Promemoria');
});
