import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import type { ColorRole } from '@/lib/theme/colors';

const BAR_HEIGHT = 8;

type Props = { fraction: number; color: ColorRole };

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({ fraction, color }: Props) {
  const colors = useColors();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%` as const;
  // withTiming jumps to the target when the system reduces motion.
  const animatedStyle = useAnimatedStyle(() => ({ width: withTiming(width) }));

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
