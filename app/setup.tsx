import { useTranslation } from 'react-i18next';

import { CurrencyList } from '@/components/settings/CurrencyList';
import { useWeekStartOptions } from '@/components/settings/useWeekStartOptions';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useSetupForm } from '@/hooks/forms/useSetupForm';
import { useJournal } from '@/hooks/useJournal';
import { useRestore } from '@/hooks/useRestore';
import { restoreJournal } from '@/lib/journal/restore';

export default function SetupRoute() {
  const { t } = useTranslation();
  const journal = useJournal();
  const weekStartOptions = useWeekStartOptions();
  const { form, submitSetup } = useSetupForm();
  const { isRestoring, restoreFromFile } = useRestore({
    consequence: t('setup.restoreConsequence'),
    applyRestore: (preview) => restoreJournal(journal, preview),
  });

  return (
    <ScrollScreen
      title={t('common.appName')}
      footer={
        <ScreenFooter>
          <Button label={t('setup.restore')} disabled={isRestoring} onPress={restoreFromFile} />
          <Button
            variant="filled"
            label={t('common.continue')}
            disabled={isRestoring}
            onPress={submitSetup}
          />
        </ScreenFooter>
      }
    >
      <Logo />
      <Typography color="muted" isCentered>
        {t('setup.welcome')}
      </Typography>
      <Section title={t('settings.weekStart')}>
        <SegmentedControl
          label={t('settings.weekStart')}
          options={weekStartOptions}
          value={form.values.weekStart}
          onChange={(weekStart) => form.setFieldValue('weekStart', weekStart)}
        />
      </Section>
      <Section title={t('currency.title')}>
        <CurrencyList
          selectedCode={form.values.currencyCode}
          onSelect={(code) => form.setFieldValue('currencyCode', code)}
        />
      </Section>
    </ScrollScreen>
  );
}
