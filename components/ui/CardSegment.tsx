import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { CORNER_RADIUS } from '@/lib/theme/metrics';

export type SegmentPosition = { isFirst: boolean; isLast: boolean };

type Props = SegmentPosition & { children: ReactNode };

/** One row's part of a RowGroup-style card, for lists that render each row separately. */
export function CardSegment({ isFirst, isLast, children }: Props) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopColor: isFirst ? colors.border : colors.track,
  };
  return (
    <View style={[styles.segment, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
