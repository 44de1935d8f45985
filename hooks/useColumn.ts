import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH, SPACING } from '@/lib/theme/metrics';

import { useRequiredContext } from './useRequiredContext';

const COMPACT_WIDTH = 328;

/** The measured width of the current screen. A modal on an iPad is narrower than the window. */
export const ScreenWidthContext = createContext<number | null>(null);

/** Measures the centred column that holds a screen's content. */
export function useColumn() {
  const { fontScale } = useWindowDimensions();
  const screenWidth = useRequiredContext(ScreenWidthContext, 'ScreenWidthContext');
  const width = Math.min(screenWidth - 2 * SPACING.section, MAX_COLUMN_WIDTH);
  return {
    width,
    margin: (screenWidth - width) / 2,
    /** True on a narrow screen or with large text. */
    isCompact: width / fontScale < COMPACT_WIDTH,
  };
}
