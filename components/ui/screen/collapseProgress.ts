import { createContext } from 'react';
import { clamp, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { HEADER_COLLAPSE_DISTANCE } from '@/lib/theme/metrics';

export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

/** Runs from 0 at the top of the screen to 1 once the header has collapsed. */
export function useCollapseProgress() {
  const scrollOffset = useRequiredContext(ScrollOffsetContext, 'ScrollOffsetContext');
  return useDerivedValue(() => clamp(scrollOffset.get() / HEADER_COLLAPSE_DISTANCE, 0, 1));
}
