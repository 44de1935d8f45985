import fs from 'node:fs';

import { getCalendars } from 'expo-localization';
import { screen, waitFor } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { it as italian } from '@/lib/i18n/languages/it';
import { exportDatabase } from '@/lib/journal/export';
import { finishPlan } from '@/lib/journal/plans';
import { updateReminderSettings } from '@/lib/journal/reminders';
import { buildPlan } from '@/test/support/builders';
import { failOnConsoleError } from '@/test/support/consoleErrors';
import {
  createInstall,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  quitApp,
  readTables,
  runAndFlush,
  waitForPathname,
} from '@/test/support/renderApp';

const appStateListeners = new Set();

failOnConsoleError();

// React Native's Jest preset replaces AppState with a stub that emits nothing.
beforeAll(() => {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await runAndFlush(() => appStateListeners.forEach((listener) => listener(state)));
  }
}

function pressAndroidBack() {
  return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('reminders', () => {
  const DAILY_TRIGGER = { mode: 'daily', hour: 21, minute: 0 };

  /** Returns the services, whose `notifications.schedule` records the calls made after launch. */
  async function launchWithDailyReminder(initialUrl = '/settings/reminders') {
    const services = await createInstall((journal) =>
      updateReminderSettings(journal, { reminderMode: 'daily', reminderTime: '21:00' }),
    );
    await launchApp(services, initialUrl);
    await waitFor(() => expect(services.notifications.scheduledReminder).not.toBeNull());
    jest.spyOn(services.notifications, 'schedule');
    return services;
  }

  test('each relaunch replaces the one scheduled reminder', async () => {
    const services = await launchWithDailyReminder();

    for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
      await quitApp();
      await launchApp(services);
    }

    await waitFor(() => expect(services.notifications.schedule).toHaveBeenCalledTimes(2));
    expect(services.notifications.scheduledReminder.trigger).toEqual(DAILY_TRIGGER);
  });

  test('a language change reschedules it with translated text', async () => {
    const { notifications } = await launchWithDailyReminder('/settings');

    await pressButton(/^Language/);
    await pressControl('radio', 'Italiano');

    await waitFor(() => expect(notifications.schedule).toHaveBeenCalledTimes(1));
    expect(notifications.scheduledReminder).toMatchObject({
      trigger: DAILY_TRIGGER,
      text: { title: italian.messages.reminders.notificationTitle },
    });
  });

  test('a time zone change reschedules it', async () => {
    const { notifications } = await launchWithDailyReminder();
    // jest-expo provides this native function as a mock.
    const [calendar] = getCalendars();
    getCalendars.mockReturnValueOnce([{ ...calendar, timeZone: 'Asia/Tokyo' }]);

    await returnToForeground();

    await waitFor(() => expect(notifications.schedule).toHaveBeenCalledTimes(1));
  });

  test('a restore schedules the reminder of the restored journal', async () => {
    const source = await createInstall(async (journal) => {
      const changes = { reminderMode: 'monthly', reminderDay: 28, reminderTime: '08:30' };
      await updateReminderSettings(journal, changes);
      await exportDatabase(journal);
    });
    const { notifications, filePicker } = await launchWithDailyReminder('/settings/restore');
    filePicker.setNextFile('journal.db', fs.readFileSync(source.sharer.sharedFiles[0].path));

    await pressButton('Restore from a file');
    await pressButton('Restore');

    // SQLite's backup awaits real I/O, which the default 20 polls in fake time could outrun.
    await waitFor(() => expect(notifications.schedule).toHaveBeenCalledTimes(1), {
      timeout: 60_000,
      interval: 1,
    });
    expect(notifications.scheduledReminder.trigger).toEqual({
      mode: 'monthly',
      day: 28,
      hour: 8,
      minute: 30,
    });
  });

  test('an ordinary return to the foreground does not reschedule it', async () => {
    const { notifications } = await launchWithDailyReminder();

    await returnToForeground();

    expect(notifications.schedule).not.toHaveBeenCalled();
    expect(notifications.scheduledReminder.trigger).toEqual(DAILY_TRIGGER);
  });

  test('tapping it opens the editor', async () => {
    const { notifications } = await launchWithDailyReminder();

    await runAndFlush(notifications.emitTap);

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
    expect(screen).toHavePathname('/entry/new');
  });

  test('a denied permission reverts the switch and links to system settings', async () => {
    const services = await createInstall();
    services.notifications.permission = 'denied';
    await launchApp(services, '/settings/reminders');

    await pressControl('switch', 'Remind me');
    await pressButton('Open system settings');

    expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
    expect(services.notifications).toMatchObject({
      scheduledReminder: null,
      systemSettingsOpenCount: 1,
    });
  });
});

describe('returning to the foreground on a later day', () => {
  let services;

  beforeEach(async () => {
    services = await createInstall((journal) => finishPlan(journal, '2027-01', buildPlan()));
    services.clock.setNow('2027-01-31T23:00:00');
    await launchApp(services);
  });

  test('moves Month to the new month', async () => {
    await screen.findByText(/1 day left/);
    services.clock.setNow('2027-02-01T08:00:00');

    await returnToForeground();

    expect(await screen.findByText('Reflect on January')).toBeOnTheScreen();
    expect(screen.getByText('No plan for this month')).toBeOnTheScreen();
  });

  test('keeps the date of an open editor', async () => {
    await pressButton('Add entry');
    await fillField('Amount', '5');
    await pressControl('radio', 'Needs');
    services.clock.setNow('2027-02-01T08:00:00');

    await returnToForeground();

    expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    await pressButton('Save');
    await waitForPathname('/');
    expect(readTables(services).entries).toMatchObject([{ date: '2027-01-31' }]);
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('steps back through the wizard, then leaves it', async () => {
      await launchApp(await createInstall());
      await pressButton('Plan this month');
      await fillField('Label', 'Salary');
      await fillField('Amount', '2000');
      await pressButton('Next');
      await screen.findByText('What is already spoken for?');

      await pressAndroidBack();
      expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Salary');

      await pressAndroidBack();
      expect(await screen.findByRole('button', { name: 'Continue the plan' })).toBeOnTheScreen();
    });

    test.each([
      ['the filter sheet', '/entries', /^Filters/, 'Apply'],
      ['a dialog', '/settings', /^Language/, 'Italiano'],
    ])('closes %s and stays on the screen', async (_name, pathname, buttonName, overlayText) => {
      await launchApp(await createInstall(), pathname);
      await pressButton(buttonName);
      await screen.findByText(overlayText);

      await pressAndroidBack();

      expect(screen.queryByText(overlayText)).not.toBeOnTheScreen();
      expect(screen).toHavePathname(pathname);
    });
  });
}
