import { getReminderTrigger, type ReminderSettings } from '@/lib/kakeibo/reminder';
import type { PermissionStatus, ReminderText } from '@/lib/ports';

import { commitChange, type Journal } from './journal';

/** Stores the change. `syncReminder` schedules it when the app observes the new settings. */
export function updateReminderSettings(
  journal: Journal,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return commitChange(journal, async (repository) => {
    await repository.saveSettings({ ...(await repository.getSettings()), ...changes });
  });
}

/** Asks for permission and turns the daily reminder on only if it is granted. */
export async function enableReminder(
  journal: Journal,
  text: ReminderText,
): Promise<PermissionStatus> {
  const permission = await journal.notifications.requestPermission(text.channelName);
  if (permission === 'granted') await updateReminderSettings(journal, { reminderMode: 'daily' });
  return permission;
}

/** Makes the system's schedule match `settings`: exactly one reminder, or none. */
export function syncReminder(
  journal: Journal,
  settings: ReminderSettings,
  text: ReminderText,
): Promise<void> {
  const trigger = getReminderTrigger(settings);
  return trigger
    ? journal.notifications.schedule(trigger, text)
    : journal.notifications.cancelReminder();
}

/**
 * Turns the reminder off if notifications are not permitted, as after the user revokes the
 * permission or restores the journal on another phone.
 */
export async function disableReminderIfDenied(journal: Journal): Promise<void> {
  if ((await journal.notifications.getPermission()) === 'denied') {
    await updateReminderSettings(journal, { reminderMode: 'off' });
  }
}
