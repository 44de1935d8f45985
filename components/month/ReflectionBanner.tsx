import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { openReflection } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import type { Month } from '@/lib/kakeibo/calendar';

type Props = { months: Month[] };

export function ReflectionBanner({ months: [oldestMonth, ...laterMonths] }: Props) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormats();
  if (!oldestMonth) return null;

  return (
    <Card
      background="accent"
      testID="reflection-banner"
      onPress={() => openReflection(oldestMonth)}
      style={sharedStyles.row}
    >
      <Icon name="feather" color="onAccent" />
      <View style={sharedStyles.fill}>
        <Typography variant="heading" color="onAccent">
          {t('month.reflectOn', { month: formatMonthName(oldestMonth) })}
        </Typography>
        <Typography variant="caption" color="onAccent">
          {laterMonths.length > 0
            ? t('month.moreWaiting', { count: laterMonths.length })
            : t('month.reflectHint')}
        </Typography>
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Card>
  );
}
