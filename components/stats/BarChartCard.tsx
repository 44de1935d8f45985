import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useColumn } from '@/hooks/useColumn';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { SPACING } from '@/lib/theme/metrics';

/** The width inside a chart card's padding and border. */
export function useChartWidth(): number {
  return useColumn().width - 2 * (SPACING.inner + 1);
}

export function CategoryLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.legendItem}>
          <CategoryIcon category={category} size={14} />
          <Typography variant="caption">{t(`categories.${category}`)}</Typography>
        </View>
      ))}
    </View>
  );
}

type Props = { children: ReactNode };

export function BarChartCard({ children }: Props) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.inner },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.item,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
});
