import type { ReactNode } from 'react';

/** Props of the control that turns `children` into a button for the system's date or time picker. */
export type DateTimeInputProps = {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** "YYYY-MM-DD" or "HH:mm" according to `mode`; null when nothing is selected. */
  value: string | null;
  /** The localized form of `value`, for screen readers. */
  valueText: string;
  /** The value the picker opens on when `value` is null. */
  fallbackValue: string;
  /** The latest selectable day in `date` mode. */
  maximumDay?: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  pressedColor: string;
  onChange: (value: string) => void;
  onError: (error: unknown) => void;
  /** The visible field: label, value and icon. */
  children: ReactNode;
};
