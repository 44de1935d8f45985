import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  disableReminderIfDenied,
  enableReminder,
  syncReminder,
  updateReminderSettings,
} from '@/lib/journal/reminders';
import { getReminderTrigger, type ReminderSettings } from '@/lib/kakeibo/reminder';
import type { ReminderText } from '@/lib/ports';

import { openNewEntry } from './navigation';
import { useAction } from './useAction';
import { useForegroundEffect } from './useForegroundEffect';
import { useJournal } from './useJournal';
import { useSettings } from './useSettings';
import { useShowError } from './useToast';

function useReminderText(): ReminderText {
  const { t } = useTranslation();
  return {
    title: t('reminders.notificationTitle'),
    body: t('reminders.notificationBody'),
    channelName: t('reminders.title'),
  };
}

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Keeps the scheduled reminder equal to the settings, and opens the editor when it is tapped. */
export function useReminderSync(): void {
  const journal = useJournal();
  const settings = useSettings();
  const text = useReminderText();
  const showError = useShowError();
  const [timeZone, setTimeZone] = useState(getTimeZone);

  function checkPermission(): void {
    if (settings.reminderMode !== 'off') disableReminderIfDenied(journal).catch(showError);
  }

  const applySchedule = useEffectEvent(() => {
    syncReminder(journal, settings, text).catch(showError);
    checkPermission();
  });

  // Rescheduling on every return to the foreground could skip a due reminder that Android delayed.
  const scheduleKey = JSON.stringify([getReminderTrigger(settings), text, timeZone]);
  useEffect(() => applySchedule(), [scheduleKey]);

  useForegroundEffect(() => {
    setTimeZone(getTimeZone());
    checkPermission();
  });

  useEffect(() => {
    if (settings.onboarded) return journal.notifications.subscribeToTaps(() => openNewEntry());
  }, [journal, settings.onboarded]);
}

export function useReminderControls() {
  const journal = useJournal();
  const text = useReminderText();
  const showError = useShowError();
  const { runAction } = useAction();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  useForegroundEffect(() => {
    journal.notifications.getPermission().then((permission) => {
      if (permission === 'granted') setIsPermissionDenied(false);
    }, showError);
  });

  function changeReminder(changes: Partial<ReminderSettings>): void {
    updateReminderSettings(journal, changes).catch(showError);
  }

  function toggleReminder(isOn: boolean): void {
    if (!isOn) return changeReminder({ reminderMode: 'off' });
    runAction(async () =>
      setIsPermissionDenied((await enableReminder(journal, text)) === 'denied'),
    );
  }

  return {
    isPermissionDenied,
    changeReminder,
    toggleReminder,
    openSystemSettings: () => runAction(() => journal.notifications.openSystemSettings()),
  };
}
