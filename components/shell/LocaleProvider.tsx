import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormatsContext, type Formats } from '@/hooks/useFormats';
import { useSettings } from '@/hooks/useSettings';
import { TodayContext, useClockDay } from '@/hooks/useToday';
import { createI18n, getLanguage, resolveLanguageCode } from '@/lib/i18n';
import { createDateFormats } from '@/lib/i18n/dateFormats';
import { AMOUNT_MASK, createNumberFormats, getNumberLocale } from '@/lib/i18n/numberFormats';

type Props = { children: ReactNode };

export function LocaleProvider({ children }: Props) {
  const { language, currencyCode, storedDecimals, hideAmounts } = useSettings();
  const today = useClockDay();
  const deviceLocales = useLocales();
  const languageCode = resolveLanguageCode([
    language,
    ...deviceLocales.map((locale) => locale.languageCode),
  ]);
  const numberLocale = useMemo(() => getNumberLocale(deviceLocales[0]), [deviceLocales]);
  const i18n = useMemo(
    () => createI18n(languageCode, numberLocale.tag),
    [languageCode, numberLocale],
  );

  const formats = useMemo<Formats>(
    () => ({
      ...createDateFormats(getLanguage(languageCode), today),
      ...createNumberFormats({ currencyCode, storedDecimals }, numberLocale, hideAmounts),
      toSpokenText: (text) => text.replaceAll(AMOUNT_MASK, () => i18n.t('common.hiddenAmount')),
    }),
    [languageCode, today, currencyCode, storedDecimals, numberLocale, hideAmounts, i18n],
  );

  return (
    <TodayContext value={today}>
      <I18nextProvider i18n={i18n}>
        <FormatsContext value={formats}>{children}</FormatsContext>
      </I18nextProvider>
    </TodayContext>
  );
}
