import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/form/SelectRow';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { getLanguage, LANGUAGE_CODES } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/facts';
import { APPEARANCES } from '@/lib/kakeibo/settings';

import { useWeekStartOptions } from './useWeekStartOptions';

export function PreferenceRows() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updatePreferences = useUpdatePreferences();
  const weekStartOptions = useWeekStartOptions();
  const languageOptions = [
    { value: null, label: t('settings.appearances.system') },
    ...LANGUAGE_CODES.map((value) => ({ value, label: getLanguage(value).name })),
  ];

  return (
    <>
      <Section title={t('settings.journalSection')}>
        <RowGroup>
          <NavigationRow
            icon="cash"
            title={t('currency.title')}
            caption={joinFacts(t(`currencies.${settings.currencyCode}`), settings.currencyCode)}
            onPress={() => router.navigate('/settings/currency')}
          />
          <SelectRow
            icon="calendar-week-begin-outline"
            title={t('settings.weekStart')}
            options={weekStartOptions}
            value={settings.weekStart}
            onChange={(weekStart) => updatePreferences({ weekStart })}
          />
          <NavigationRow
            icon="tag-outline"
            title={t('tags.title')}
            onPress={() => router.navigate('/settings/tags')}
          />
          <NavigationRow
            icon="bell-outline"
            title={t('reminders.title')}
            caption={t(`reminders.modes.${settings.reminderMode}`)}
            onPress={() => router.navigate('/settings/reminders')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.displaySection')}>
        <RowGroup>
          <SelectRow<string | null>
            icon="translate"
            title={t('settings.language')}
            options={languageOptions}
            value={settings.language}
            onChange={(language) => updatePreferences({ language })}
          />
          <SelectRow
            icon="theme-light-dark"
            title={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
          <SwitchRow
            icon="eye-off-outline"
            title={t('settings.hideAmounts')}
            isOn={settings.hideAmounts}
            onChange={(hideAmounts) => updatePreferences({ hideAmounts })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
