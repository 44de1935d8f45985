import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NamedAmount } from '@/components/ui/NamedAmount';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import type { Comparison } from '@/lib/kakeibo/stats';

const NO_CHANGE = '–';

type Props = { icon?: ReactNode; name: string; comparison: Comparison; onPress: () => void };

export function ComparisonRow({ icon, name, comparison, onPress }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyChange, formatPercentChange } = useFormats();
  const { currentMinor, previousMinor, deltaMinor, percent } = comparison;

  function describePercent(): string {
    if (percent === null) return NO_CHANGE;
    return percent === 'new' ? t('stats.new') : formatPercentChange(percent);
  }

  return (
    <Touchable onPress={onPress} style={sharedStyles.rowPadding}>
      <NamedAmount icon={icon} name={name} value={formatMoneyChange(deltaMinor)} />
      <View style={[sharedStyles.spreadRow, { marginTop: 2 }]}>
        <Typography variant="caption" style={sharedStyles.shrink}>
          {t('stats.fromTo', {
            previous: formatMoney(previousMinor),
            current: formatMoney(currentMinor),
          })}
        </Typography>
        <Typography variant="caption" isNumeric>
          {describePercent()}
        </Typography>
      </View>
    </Touchable>
  );
}
