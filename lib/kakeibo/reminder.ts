import { assertInput } from './errors';

export const REMINDER_MODES = ['off', 'daily', 'weekly', 'monthly'] as const;
export type ReminderMode = (typeof REMINDER_MODES)[number];

/** The last day that exists in every month. */
export const MAX_REMINDER_DAY = 28;

export type ReminderSettings = {
  reminderMode: ReminderMode;
  /** "HH:mm" */
  reminderTime: string;
  /** 0 is Sunday and 6 is Saturday. */
  reminderWeekday: number;
  reminderDay: number;
};

type TimeOfDay = { hour: number; minute: number };

/** `weekday` is 0 for Sunday, as in the settings. */
export type ReminderTrigger = TimeOfDay &
  ({ mode: 'daily' } | { mode: 'weekly'; weekday: number } | { mode: 'monthly'; day: number });

export function parseTimeOfDay(time: string): TimeOfDay {
  assertInput(/^([01]\d|2[0-3]):[0-5]\d$/.test(time), `time "${time}" is not in HH:mm format`);
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function getReminderTrigger(settings: ReminderSettings): ReminderTrigger | null {
  const time = parseTimeOfDay(settings.reminderTime);
  switch (settings.reminderMode) {
    case 'off':
      return null;
    case 'daily':
      return { mode: 'daily', ...time };
    case 'weekly':
      return { mode: 'weekly', weekday: settings.reminderWeekday, ...time };
    case 'monthly':
      return { mode: 'monthly', day: settings.reminderDay, ...time };
  }
}
