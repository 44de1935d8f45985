import { openSettings } from 'expo-linking';
import { setNotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

let mockSystem;

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => {
  const isAndroid = require('react-native').Platform.OS === 'android';
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id, { name }) => {
      mockSystem.channelNames[id] = name;
    },
    getPermissionsAsync: async () => ({ status: mockSystem.status }),
    requestPermissionsAsync: async () => {
      const canPrompt = !isAndroid || Object.keys(mockSystem.channelNames).length > 0;
      return { status: canPrompt ? mockSystem.promptResult : 'denied' };
    },
    scheduleNotificationAsync: async (request) => {
      if (mockSystem.scheduleErrors.length > 0) throw mockSystem.scheduleErrors.shift();
      mockSystem.requests.push(request);
    },
    cancelAllScheduledNotificationsAsync: async () => {
      mockSystem.requests = [];
    },
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => {
      mockSystem.lastResponse = null;
    },
    addNotificationResponseReceivedListener: (listener) => {
      mockSystem.listeners.add(listener);
      return { remove: () => mockSystem.listeners.delete(listener) };
    },
  };
});

const TEXT = { title: 'Misoka', body: 'Anything to write down?', channelName: 'Reminders' };
const TIME = { hour: 20, minute: 30 };
const DAILY_TRIGGER = { mode: 'daily', ...TIME };

function emitTap() {
  const response = { notification: { request: { identifier: 'reminder' } } };
  mockSystem.lastResponse = response;
  mockSystem.listeners.forEach((listener) => listener(response));
}

let notifications;

beforeEach(() => {
  mockSystem = {
    status: 'undetermined',
    promptResult: 'granted',
    channelNames: {},
    requests: [],
    scheduleErrors: [],
    lastResponse: null,
    listeners: new Set(),
  };
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('reads status %s as %s', async (status, expectedStatus) => {
    mockSystem.status = status;

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });

  test('prompts when the status is denied, as on a new Android 13 install', async () => {
    mockSystem.status = 'denied';

    expect(await notifications.requestPermission('Reminders')).toBe('granted');
  });

  test('reports a refused prompt', async () => {
    mockSystem.promptResult = 'denied';

    expect(await notifications.requestPermission('Reminders')).toBe('denied');
  });

  test('opens the system settings', async () => {
    await notifications.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test.each([
    [{ mode: 'daily' }, { type: 'daily' }],
    [
      { mode: 'weekly', weekday: 0 },
      { type: 'weekly', weekday: 1 },
    ],
    [
      { mode: 'weekly', weekday: 6 },
      { type: 'weekly', weekday: 7 },
    ],
    [
      { mode: 'monthly', day: 28 },
      { type: 'monthly', day: 28 },
    ],
  ])('schedules %j as %j', async (trigger, expectedTrigger) => {
    await notifications.schedule({ ...trigger, ...TIME }, TEXT);

    expect(mockSystem.requests).toEqual([
      {
        identifier: 'reminder',
        content: { title: TEXT.title, body: TEXT.body, sound: true },
        trigger: { ...expectedTrigger, ...TIME, channelId: 'reminders' },
      },
    ]);
  });

  test('names the channel on Android only', async () => {
    await notifications.schedule(DAILY_TRIGGER, { ...TEXT, channelName: 'Promemoria' });

    expect(mockSystem.channelNames).toEqual(
      Platform.select({ android: { reminders: 'Promemoria' }, ios: {} }),
    );
  });

  test('keeps only the last of two concurrent schedules', async () => {
    await Promise.all([
      notifications.schedule(DAILY_TRIGGER, TEXT),
      notifications.schedule({ ...DAILY_TRIGGER, hour: 7 }, TEXT),
    ]);

    expect(mockSystem.requests.map(({ trigger }) => trigger.hour)).toEqual([7]);
  });

  test('applies a cancellation after a pending schedule', async () => {
    await Promise.all([
      notifications.schedule(DAILY_TRIGGER, TEXT),
      notifications.cancelReminder(),
    ]);

    expect(mockSystem.requests).toEqual([]);
  });

  test('schedules again after a failure', async () => {
    mockSystem.scheduleErrors.push(new Error('Failed to schedule'));
    await expect(notifications.schedule(DAILY_TRIGGER, TEXT)).rejects.toThrow('Failed to schedule');
    await notifications.schedule(DAILY_TRIGGER, TEXT);

    expect(mockSystem.requests).toHaveLength(1);
  });

  test('shows a reminder that fires in the foreground', async () => {
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  test('reports the tap that launched the app once', () => {
    const listener = jest.fn();
    emitTap();
    const unsubscribe = notifications.subscribeToTaps(listener);
    unsubscribe();
    notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports every tap on a repeating reminder', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitTap();
    emitTap();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(listener);
    unsubscribe();
    emitTap();

    expect(listener).not.toHaveBeenCalled();
  });
});
