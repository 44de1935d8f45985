import type { ReminderTrigger } from '@/lib/kakeibo/reminder';

export type PermissionStatus = 'granted' | 'denied';

/** Translated text. `channelName` labels the Android notification channel. */
export type ReminderText = { title: string; body: string; channelName: string };

export interface Notifications {
  /** Reads the status without prompting. */
  getPermission(): Promise<PermissionStatus>;
  /** Takes `channelName` because Android prompts only once a channel exists. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Replaces the scheduled reminder, so at most one exists. Calls apply in call order. */
  schedule(trigger: ReminderTrigger, text: ReminderText): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}
