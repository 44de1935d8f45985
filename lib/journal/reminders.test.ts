import { openTestJournal } from '@/test/support/testJournal';

import {
  disableReminderIfDenied,
  enableReminder,
  syncReminder,
  updateReminderSettings,
} from './reminders';
import { getSettings } from './settings';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Reminders' };

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

async function applyReminderSettings(changes) {
  await updateReminderSettings(journal, changes);
  await syncReminder(journal, await getSettings(journal), TEXT);
}

test.each([
  [{ reminderMode: 'daily' }, { mode: 'daily' }],
  [
    { reminderMode: 'weekly', reminderWeekday: 6 },
    { mode: 'weekly', weekday: 6 },
  ],
  [
    { reminderMode: 'monthly', reminderDay: 28 },
    { mode: 'monthly', day: 28 },
  ],
])('schedules %j', async (changes, expected) => {
  await applyReminderSettings({ ...changes, reminderTime: '08:05' });

  expect(journal.notifications.scheduledReminder).toEqual({
    trigger: { ...expected, hour: 8, minute: 5 },
    text: TEXT,
  });
});

test('turning the reminder off cancels it', async () => {
  await applyReminderSettings({ reminderMode: 'daily' });

  await applyReminderSettings({ reminderMode: 'off' });

  expect(journal.notifications.scheduledReminder).toBeNull();
});

test.each([
  { reminderDay: 29 },
  { reminderDay: 0 },
  { reminderWeekday: 7 },
  { reminderTime: '24:00' },
])('rejects %j', async (changes) => {
  await expect(updateReminderSettings(journal, changes)).rejects.toMatchObject({
    message: expect.stringContaining('CHECK constraint failed'),
  });
});

describe.each([
  ['granted', 'daily'],
  ['denied', 'off'],
])('with permission %s', (permission, expectedMode) => {
  beforeEach(() => {
    journal.notifications.permission = permission;
  });

  test(`enableReminder leaves the mode ${expectedMode}`, async () => {
    expect(await enableReminder(journal, TEXT)).toBe(permission);
    expect((await getSettings(journal)).reminderMode).toBe(expectedMode);
  });

  test(`disableReminderIfDenied leaves the mode ${expectedMode}`, async () => {
    await updateReminderSettings(journal, { reminderMode: 'daily' });

    await disableReminderIfDenied(journal);

    expect((await getSettings(journal)).reminderMode).toBe(expectedMode);
  });
});
