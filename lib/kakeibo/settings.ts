import type { WeekStart } from './calendar';
import type { Denomination } from './money';
import type { ReminderSettings } from './reminder';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings whose change has no side effect. */
export type Preferences = {
  weekStart: WeekStart;
  /** null follows the system language. */
  language: string | null;
  appearance: Appearance;
  hideAmounts: boolean;
};

export type Settings = Denomination & Preferences & ReminderSettings & { onboarded: boolean };

export const DEFAULT_SETTINGS: Settings = {
  currencyCode: 'EUR',
  storedDecimals: 2,
  weekStart: 1,
  language: null,
  appearance: 'system',
  hideAmounts: false,
  reminderMode: 'off',
  reminderTime: '21:00',
  reminderWeekday: 0,
  reminderDay: 1,
  onboarded: false,
};
