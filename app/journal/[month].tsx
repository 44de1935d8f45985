import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PromisesCard } from '@/components/plan/PromisesCard';
import { MonthNumbers } from '@/components/reflection/MonthNumbers';
import { SavingPair } from '@/components/reflection/SavingPair';
import { WrittenAnswers } from '@/components/reflection/WrittenAnswers';
import { Card } from '@/components/ui/Card';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFigureLinks } from '@/hooks/useEntryFilter';
import { useFormats } from '@/hooks/useFormats';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useMonthParam } from '@/hooks/useRouteParams';
import { getMonthReview } from '@/lib/journal/reflections';
import { getMonthRange } from '@/lib/kakeibo/calendar';

export default function MonthRecordRoute() {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormats();
  const month = useMonthParam();
  const { openCategory } = useFigureLinks(getMonthRange(month));
  const review = useJournalQuery(getMonthReview, month);
  if (review === null) return <Redirect href="/" />;

  return (
    <ScrollScreen title={formatMonthTitle(month)} headerLeft={<BackButton />}>
      {review ? (
        <>
          <SavingPair saving={review.saving} />
          <PromisesCard plan={review.plan} />
          {review.reflection?.completedAt && (
            <Card>
              <WrittenAnswers reflection={review.reflection} />
            </Card>
          )}
          <Section title={t('journal.numbers')}>
            <MonthNumbers review={review} onSelectCategory={openCategory} />
          </Section>
        </>
      ) : (
        <Skeleton />
      )}
    </ScrollScreen>
  );
}
