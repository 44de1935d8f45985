import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.item },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inner, flexShrink: 1 },
  rowPadding: { paddingHorizontal: SPACING.rowInset, paddingVertical: SPACING.item },
  stack: { gap: SPACING.inner },
  /** A name at left and an amount at right. The amount moves to its own line rather than being cut. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.item,
  },
});
