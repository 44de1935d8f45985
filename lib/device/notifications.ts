import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ReminderTrigger } from '@/lib/kakeibo/reminder';
import type { Notifications, PermissionStatus } from '@/lib/ports';

const CHANNEL_ID = 'reminders';
const REMINDER_ID = 'reminder';

function toPermissionStatus({ status }: NotificationPermissionsStatus): PermissionStatus {
  return status === 'granted' ? 'granted' : 'denied';
}

function toTriggerInput(trigger: ReminderTrigger): SchedulableNotificationTriggerInput {
  const commonFields = { channelId: CHANNEL_ID, hour: trigger.hour, minute: trigger.minute };
  const { DAILY, WEEKLY, MONTHLY } = SchedulableTriggerInputTypes;
  switch (trigger.mode) {
    case 'daily':
      return { ...commonFields, type: DAILY };
    case 'weekly':
      // Sunday is 0 in the settings and 1 in expo-notifications.
      return { ...commonFields, type: WEEKLY, weekday: trigger.weekday + 1 };
    case 'monthly':
      return { ...commonFields, type: MONTHLY, day: trigger.day };
  }
}

/** Creates the Android channel, or renames it after a language change. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that fires in the foreground is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved cancel and schedule calls could leave an outdated reminder.
  const queue = pLimit(1);

  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),

    async requestPermission(channelName) {
      await saveChannel(channelName);
      return toPermissionStatus(await requestPermissionsAsync());
    },

    schedule: (trigger, { title, body, channelName }) =>
      queue(async () => {
        await saveChannel(channelName);
        await cancelAllScheduledNotificationsAsync();
        await scheduleNotificationAsync({
          identifier: REMINDER_ID,
          content: { title, body, sound: true },
          trigger: toTriggerInput(trigger),
        });
      }),

    cancelReminder: () => queue(() => cancelAllScheduledNotificationsAsync()),

    subscribeToTaps(listener) {
      // The native module stores each tap before emitting it, so clearing it prevents a repeat.
      function consumePendingTap() {
        if (!getLastNotificationResponse()) return;
        clearLastNotificationResponse();
        listener();
      }
      const subscription = addNotificationResponseReceivedListener(consumePendingTap);
      consumePendingTap();
      return () => subscription.remove();
    },

    openSystemSettings: () => openSettings(),
  };
}
