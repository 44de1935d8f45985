import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumn } from '@/hooks/useColumn';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '@/lib/theme/metrics';

import { SubmitCountContext } from '../form/FieldError';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { RevealFieldContext, useScrollReveal } from './useScrollReveal';

/** The padding that centres scrolling content and keeps its end clear of what floats above it. */
export function useContentPadding({ footer, floatingButton }: ScreenSlots) {
  const { margin } = useColumn();
  const insets = useSafeAreaInsets();
  const clearance = floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.section;
  return { paddingHorizontal: margin, paddingBottom: clearance + (footer ? 0 : insets.bottom) };
}

type Props = ScreenSlots & {
  title: string;
  /** The screen scrolls back to the top when this changes. */
  pageKey?: string | number;
  /** Each change has the field errors shown and announced again. */
  submitCount?: number;
  children: ReactNode;
};

export function ScrollScreen({ title, pageKey, submitCount = 0, children, ...slots }: Props) {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const { revealField, handleViewportLayout } = useScrollReveal({
    scrollViewRef,
    contentRef,
    scrollOffset,
  });
  const contentPadding = useContentPadding(slots);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageKey]);

  return (
    <ScreenFrame scrollOffset={scrollOffset} {...slots}>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={contentPadding}>
          <ScreenTitle>{title}</ScreenTitle>
          <View style={styles.sections}>
            <RevealFieldContext value={revealField}>
              <SubmitCountContext value={submitCount}>{children}</SubmitCountContext>
            </RevealFieldContext>
          </View>
        </View>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.section, paddingTop: SPACING.tight },
});
