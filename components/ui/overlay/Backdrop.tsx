import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';

type Props = { isTransparent?: boolean; onPress?: () => void };

export function Backdrop({ isTransparent, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={t('common.dismiss')}
      tabIndex={-1}
      disabled={!onPress}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, !isTransparent && { backgroundColor: colors.backdrop }]}
    />
  );
}
