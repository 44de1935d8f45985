import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportRows } from '@/components/backup/ExportRows';
import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { LoadingScreen } from '@/components/ui/screen/LoadingScreen';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { goBack } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { getMonthReview, getNextMonthToPlan } from '@/lib/journal/reflections';
import type { Month } from '@/lib/kakeibo/calendar';

import { SavingPair } from './SavingPair';

type Props = { month: Month };

/** Follows a finished reflection: it offers an export and leads on to the next plan. */
export function MonthClosed({ month }: Props) {
  const { t } = useTranslation();
  const { formatMonthTitle, formatMonthName } = useFormats();
  const review = useJournalQuery(getMonthReview, month);
  const monthToPlan = useJournalQuery(getNextMonthToPlan, month);
  useAnnouncement(t('reflection.closedTitle'));
  if (!review || monthToPlan === undefined)
    return <LoadingScreen title={formatMonthTitle(month)} />;

  const footer = (
    <ScreenFooter>
      <Button variant={monthToPlan ? 'text' : 'filled'} label={t('common.done')} onPress={goBack} />
      {monthToPlan && (
        <Button
          variant="filled"
          label={t('reflection.planNext', { month: formatMonthName(monthToPlan) })}
          onPress={() => router.replace(`/plan/${monthToPlan}`)}
        />
      )}
    </ScreenFooter>
  );

  return (
    <ScrollScreen title={formatMonthTitle(month)} footer={footer}>
      <EmptyMessage
        icon="check"
        title={t('reflection.closedTitle')}
        message={t('reflection.closedMessage')}
      />
      <SavingPair saving={review.saving} />
      <Section title={t('reflection.keepCopy')} caption={t('export.explanation')}>
        <ExportRows formats={['database']} />
      </Section>
    </ScrollScreen>
  );
}
