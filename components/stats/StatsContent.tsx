import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { FigurePair } from '@/components/ui/FigurePair';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Section } from '@/components/ui/Section';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { openNewEntry } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import type { PeriodStats } from '@/lib/journal/stats';
import type { Month } from '@/lib/kakeibo/calendar';
import { calculateCategoryFigures } from '@/lib/kakeibo/figures';

import { CategoryDonut } from './CategoryDonut';
import { DailyBars } from './DailyBars';
import { MonthlyBars } from './MonthlyBars';
import { PeriodComparison } from './PeriodComparison';
import { CategoryShareRows, TagShareRows } from './ShareRows';

type Props = { stats: PeriodStats; onSelectMonth: (month: Month) => void };

export function StatsContent({ stats, onSelectMonth }: Props) {
  const { period, figures, totals, dayTotals } = stats;
  const { t } = useTranslation();
  const { formatMoney } = useFormats();

  if (totals.entryCount === 0) {
    const action = { label: t('entries.logFirst'), onPress: () => openNewEntry() };
    return (
      <EmptyMessage
        icon="chart-donut"
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
        action={action}
      />
    );
  }

  const categories = calculateCategoryFigures(totals);
  const usedTags = stats.tagComparisons.filter(({ currentMinor }) => currentMinor > 0);
  return (
    <>
      <View style={sharedStyles.stack}>
        <HeroFigure
          label={t('figures.spent')}
          value={formatMoney(figures.spentMinor)}
          testID="stats-spent"
        />
        <FigurePair
          first={{
            label: t('figures.income'),
            value: formatMoney(figures.incomeMinor),
            color: 'positive',
            testID: 'stats-income',
          }}
          second={{
            label: t('figures.saved'),
            value: formatMoney(figures.savedMinor),
            testID: 'stats-saved',
          }}
        />
        {figures.includesPlan && (
          <Typography variant="caption" isCentered>
            {period.unit === 'week' ? t('stats.weekShare') : t('stats.includesPlan')}
          </Typography>
        )}
      </View>
      {figures.spentMinor > 0 && (
        <>
          <Section title={t('stats.byCategory')}>
            <CategoryDonut categories={categories} spentMinor={figures.spentMinor} />
            <CategoryShareRows range={period} categories={categories} />
          </Section>
          {period.unit === 'year' ? (
            <MonthlyBars period={period} dayTotals={dayTotals} onSelect={onSelectMonth} />
          ) : (
            <DailyBars period={period} dayTotals={dayTotals} />
          )}
        </>
      )}
      {usedTags.length > 0 && (
        <Section title={t('stats.byTag')} caption={t('stats.tagsOverlap')}>
          <TagShareRows range={period} tags={usedTags} />
        </Section>
      )}
      <PeriodComparison stats={stats} />
    </>
  );
}
