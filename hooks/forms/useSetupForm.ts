import { useCalendars, useLocales, Weekday } from 'expo-localization';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';

import { completeSetup, type SetupInput } from '@/lib/journal/settings';
import { getMonthOf } from '@/lib/kakeibo/calendar';
import { isCurrencyCode } from '@/lib/kakeibo/currencies';

import { openPlan } from '../navigation';
import { useAction } from '../useAction';
import { useJournal } from '../useJournal';
import { useSettings } from '../useSettings';
import { useToday } from '../useToday';

export function useSetupForm() {
  const journal = useJournal();
  const settings = useSettings();
  const today = useToday();
  const [{ currencyCode: deviceCode }] = useLocales();
  const [{ firstWeekday }] = useCalendars();
  const { runAction } = useAction();
  const isNewJournalRef = useRef(false);

  const form = useFormik<SetupInput>({
    initialValues: {
      currencyCode: deviceCode && isCurrencyCode(deviceCode) ? deviceCode : settings.currencyCode,
      weekStart: firstWeekday === Weekday.SUNDAY ? 0 : 1,
    },
    async onSubmit(values) {
      await completeSetup(journal, values);
      isNewJournalRef.current = true;
    },
  });

  const leaveSetup = useEffectEvent(() => {
    router.replace('/');
    if (isNewJournalRef.current) openPlan(getMonthOf(today));
  });

  // The other routes exist only once `onboarded` is true, after Continue or after a restore.
  useEffect(() => {
    if (settings.onboarded) leaveSetup();
  }, [settings.onboarded]);

  return { form, submitSetup: () => runAction(form.submitForm) };
}
