import { useTranslation } from 'react-i18next';

import { SavingPair } from '@/components/reflection/SavingPair';
import { CategoryShareRows, TagShareRows } from '@/components/stats/ShareRows';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { getYearReview } from '@/lib/journal/history';
import { getYearOf, type DateRange } from '@/lib/kakeibo/calendar';
import { calculateCategoryFigures } from '@/lib/kakeibo/figures';
import { sumSavings } from '@/lib/kakeibo/monthRecord';

import { MonthRecordCard } from './MonthRecordCard';
import { SavingsChart } from './SavingsChart';

type Props = { range: DateRange };

/** A year's review followed by its past months, newest first. */
export function YearSection({ range }: Props) {
  const { t } = useTranslation();
  const review = useJournalQuery(getYearReview, range);
  if (!review) return <Skeleton />;

  const year = getYearOf(range.from);
  const saving = sumSavings(review.months);
  return (
    <>
      <Section title={t('journal.yearReview', { year })}>
        {saving && <SavingPair saving={saving} />}
        {saving && <SavingsChart year={year} records={review.months} />}
        <CategoryShareRows range={range} categories={calculateCategoryFigures(review.totals)} />
      </Section>
      {review.topTags.length > 0 && (
        <Section title={t('journal.topTags')}>
          <TagShareRows range={range} tags={review.topTags} />
        </Section>
      )}
      <Section title={t('journal.months', { year })}>
        {review.months.toReversed().map((record) => (
          <MonthRecordCard key={record.month} record={record} />
        ))}
      </Section>
    </>
  );
}
