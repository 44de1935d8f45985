import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useColumn } from '@/hooks/useColumn';
import { HEADER_HEIGHT } from '@/lib/theme/metrics';

import { Typography } from '../Typography';
import { useCollapseProgress } from './collapseProgress';

// Space at each side for the header's buttons, with and without the Back label.
const BUTTON_INSET = 80;
const COMPACT_BUTTON_INSET = 40;
/** Like a system navigation bar, the header scales less than body text. */
const MAX_FONT_SCALE = 1.3;

type Props = { children: string };

/** Part of the scrolling content, so a long title wraps instead of being cut. */
export function ScreenTitle({ children }: Props) {
  const { isCompact } = useColumn();
  const progress = useCollapseProgress();
  const isMotionReduced = useReducedMotion();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: isMotionReduced ? 1 : 1 - progress.get() }));
  const paddingHorizontal = isCompact ? COMPACT_BUTTON_INSET : BUTTON_INSET;

  return (
    <Animated.View style={[styles.container, { paddingHorizontal }, fadeStyle]}>
      <Typography role="heading" variant="title" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {children}
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: HEADER_HEIGHT, paddingTop: 10 },
});
