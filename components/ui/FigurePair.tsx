import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import type { ColorRole } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from './Card';
import { FittedAmount } from './FittedAmount';
import { Typography } from './Typography';

export type Figure = { label: string; value: string; color?: ColorRole; testID?: string };

function FigureColumn({ label, value, color, testID }: Figure) {
  const maxWidth = useColumn().width / 2 - SPACING.section;
  return (
    <View accessible style={styles.column}>
      <Typography variant="caption" isCentered>
        {label}
      </Typography>
      <FittedAmount variant="heading" maxWidth={maxWidth} color={color} testID={testID}>
        {value}
      </FittedAmount>
    </View>
  );
}

type Props = { first: Figure; second: Figure };

/** Two figures in one split pill. */
export function FigurePair({ first, second }: Props) {
  const colors = useColors();
  return (
    <Card style={styles.pill}>
      <FigureColumn {...first} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <FigureColumn {...second} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', padding: SPACING.inner },
  column: { flex: 1, justifyContent: 'space-between', paddingVertical: 2 },
  divider: { width: 1, marginVertical: SPACING.tight },
});
