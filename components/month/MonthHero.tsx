import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigurePair } from '@/components/ui/FigurePair';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { joinFacts } from '@/lib/i18n/facts';
import type { MonthOverview } from '@/lib/journal/month';
import { getFirstDay, getMonthRange, getRangeProgress } from '@/lib/kakeibo/calendar';
import { getSpentMinor } from '@/lib/kakeibo/totals';
import { SPACING } from '@/lib/theme/metrics';

import { CalendarLink } from './CalendarLink';

type Props = { overview: MonthOverview };

/** What remains, or for a month with no plan, what was spent. */
export function MonthHero({ overview: { month, plan, figures, totals } }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormats();
  const progress = getRangeProgress(getMonthRange(month), useToday());

  function describeProgress(): string {
    if (plan?.status === 'closed') return t('month.closed');
    if (progress.phase === 'running') return t('month.daysLeft', { count: progress.daysLeft });
    if (progress.phase === 'ended') return t('month.ended');
    return t('month.starts', { date: formatDay(getFirstDay(month)) });
  }

  const spent = {
    label: t('figures.spent'),
    value: formatMoney(getSpentMinor(totals)),
    testID: 'month-spent',
  };
  if (!figures) {
    return (
      <View>
        <HeroFigure {...spent} label={joinFacts(spent.label, describeProgress())} />
        <CalendarLink month={month} remainingMinor={null} />
      </View>
    );
  }

  return (
    <View>
      <HeroFigure
        label={joinFacts(t('figures.remaining'), describeProgress())}
        value={formatMoney(figures.remainingMinor)}
        color={figures.remainingMinor < 0 ? 'negative' : 'positive'}
        testID="month-remaining"
      />
      <CalendarLink month={month} remainingMinor={figures.remainingMinor} />
      <FigurePair
        first={{
          label: t('figures.available'),
          value: formatMoney(figures.availableMinor),
          testID: 'month-available',
        }}
        second={spent}
      />
      {figures.extraIncomeMinor > 0 && (
        <Typography variant="caption" isCentered style={{ marginTop: SPACING.inner }}>
          {t('month.extraIncome', { amount: formatMoney(figures.extraIncomeMinor) })}
        </Typography>
      )}
    </View>
  );
}
