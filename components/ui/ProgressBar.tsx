import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import type { ColorRole } from '@/lib/theme/colors';
import { TRANSITION_DURATION_MS } from '@/lib/theme/metrics';

const BAR_HEIGHT = 8;

type Props = { fraction: number; color: ColorRole };

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({ fraction, color }: Props) {
  const colors = useColors();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%` as const;
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[
          styles.bar,
          {
            backgroundColor: colors[color],
            width,
            transitionProperty: 'width',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
