import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { useCollapseProgress } from './collapseProgress';

/** The button collapses faster than the title, before any content scrolls beneath it. */
const COLLAPSE_RATE = 4;

type Props = { icon: IconName; label: string; showsLabel?: boolean; onPress: () => void };

/** Floats above the content, and becomes an outlined circle as the screen scrolls. */
export function HeaderButton({ icon, label, showsLabel, onPress }: Props) {
  const progress = useCollapseProgress();
  const circleStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * COLLAPSE_RATE, 1),
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - progress.get() * COLLAPSE_RATE, 0),
  }));

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.icon}>
        <Animated.View style={[styles.circle, circleStyle]}>
          <IconBadge>{null}</IconBadge>
        </Animated.View>
        <Icon name={icon} />
      </View>
      {showsLabel && (
        <Animated.View style={[styles.label, labelStyle]}>
          <Typography variant="label">{label}</Typography>
        </Animated.View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute' },
  label: { marginLeft: -SPACING.inner, paddingRight: SPACING.inner },
});
