import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

export function BusyIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.working')} color={colors.accent} />;
}
