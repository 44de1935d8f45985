import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Stepper } from '@/components/ui/Stepper';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import type { PeriodSelection } from '@/hooks/usePeriodSelection';
import { useToday } from '@/hooks/useToday';
import { getRangeProgress, PERIOD_UNITS } from '@/lib/kakeibo/calendar';

import { usePeriodName } from './usePeriodName';

type Props = { selection: PeriodSelection };

export function PeriodControls({ selection }: Props) {
  const { period } = selection;
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const periodName = usePeriodName(period);
  const progress = getRangeProgress(period, useToday());

  function describeDates(): string | undefined {
    if (progress.phase === 'running')
      return t('stats.soFar', { day: progress.dayNumber, total: progress.dayCount });
    // A week is named by its dates already.
    return period.unit === 'week' ? undefined : formatDateRange(period);
  }

  const caption = describeDates();
  return (
    <View style={sharedStyles.stack}>
      <SegmentedControl
        label={t('stats.period')}
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`periods.${unit}`) }))}
        value={period.unit}
        onChange={selection.selectUnit}
      />
      <Stepper
        periodName={periodName}
        previous={{ label: t(`previousPeriod.${period.unit}`), onPress: selection.selectPrevious }}
        next={{ label: t(`nextPeriod.${period.unit}`), onPress: selection.selectNext }}
      >
        <Typography variant="heading" isCentered testID="period-name">
          {periodName}
        </Typography>
        {caption ? (
          <Typography variant="caption" isCentered>
            {caption}
          </Typography>
        ) : null}
      </Stepper>
    </View>
  );
}
