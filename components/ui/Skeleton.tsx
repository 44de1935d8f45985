import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

const BLOCK_HEIGHTS = [104, 60, 184];

export function Skeleton() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {BLOCK_HEIGHTS.map((height) => (
        <View key={height} style={[styles.block, { height, backgroundColor: colors.track }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.item },
  block: { borderRadius: CORNER_RADIUS },
});
