import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH, SPACING } from '@/lib/theme/metrics';

const COMPACT_WIDTH = 328;

/** Measures the centred column that holds a screen's content. */
export function useColumn() {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth - 2 * SPACING.section, MAX_COLUMN_WIDTH);
  return {
    width,
    margin: (windowWidth - width) / 2,
    /** True on a narrow screen or with large text. */
    isCompact: width / fontScale < COMPACT_WIDTH,
  };
}
