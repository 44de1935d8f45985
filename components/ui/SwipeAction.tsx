import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '@/hooks/useColors';
import { TRANSITION_DURATION_MS } from '@/lib/theme/metrics';

import { Backdrop } from './overlay/Backdrop';

const ACTION_WIDTH = 96;
/** A drag is a swipe if it travels this far sideways before it does so vertically. */
const ACTIVATION_RANGE: [number, number] = [-10, 10];

type Props = {
  action: ReactNode;
  /** True from the start of a swipe until the row is closed again. */
  isRevealed: boolean;
  onRevealedChange: (isRevealed: boolean) => void;
  children: ReactNode;
};

/**
 * Slides `children` left to reveal `action`. Gesture Handler's Swipeable has two gestures and
 * several animated views per row, which dominated the time to mount a list.
 */
export function SwipeAction({ action, isRevealed, onRevealedChange, children }: Props) {
  const colors = useColors();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isRevealed) return () => offset.set(0);
  }, [isRevealed, offset]);

  const pan = Gesture.Pan()
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onRevealedChange, true);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -ACTION_WIDTH, 0));
    })
    .onEnd(() => {
      'worklet';
      const staysOpen = offset.get() < -ACTION_WIDTH / 2;
      offset.set(
        withTiming(
          staysOpen ? -ACTION_WIDTH : 0,
          { duration: TRANSITION_DURATION_MS },
          (isFinished) => {
            if (isFinished) scheduleOnRN(onRevealedChange, staysOpen);
          },
        ),
      );
    });

  return (
    <>
      {isRevealed && <View style={styles.action}>{action}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, slideStyle]}>
          {children}
          {isRevealed && <Backdrop isTransparent onPress={() => onRevealedChange(false)} />}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, width: ACTION_WIDTH },
});
