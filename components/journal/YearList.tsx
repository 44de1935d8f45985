import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { goBack } from '@/hooks/navigation';
import { getYearOf, type DateRange } from '@/lib/kakeibo/calendar';

import { YearSection } from './YearSection';

type Props = { years: DateRange[] };

/** Reads an earlier year only when the user asks for it. */
export function YearList({ years }: Props) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(1);
  const earlierYear = years[visibleCount];

  if (years.length === 0) {
    const action = { label: t('journal.backToMonth'), onPress: goBack };
    return (
      <EmptyMessage
        icon="notebook-outline"
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
        action={action}
      />
    );
  }

  return (
    <>
      {years.slice(0, visibleCount).map((range) => (
        <YearSection key={range.from} range={range} />
      ))}
      {earlierYear && (
        <Button
          variant="outlined"
          label={t('journal.showYear', { year: getYearOf(earlierYear.from) })}
          onPress={() => setVisibleCount(visibleCount + 1)}
        />
      )}
    </>
  );
}
