import { createContext, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { HEADER_HEIGHT, SPACING } from '@/lib/theme/metrics';

/** Scrolls a field into view and keeps it there when the keyboard shrinks the screen. */
export const RevealFieldContext = createContext<(field: View | null) => void>(() => undefined);

type ScrollState = {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  contentRef: RefObject<View | null>;
  scrollOffset: SharedValue<number>;
};

export function useScrollReveal({ scrollViewRef, contentRef, scrollOffset }: ScrollState) {
  const viewportHeightRef = useRef(0);
  const activeFieldRef = useRef<View | null>(null);

  function revealField(field: View | null): void {
    activeFieldRef.current = field;
    if (!field || !contentRef.current || viewportHeightRef.current === 0) return;

    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetBelowHeader = Math.min(scrollOffset.get(), top - HEADER_HEIGHT);
      const offsetAboveKeyboard = top + height + SPACING.inner - viewportHeightRef.current;
      // A field taller than the viewport keeps its top visible.
      const offset = Math.min(Math.max(offsetBelowHeader, offsetAboveKeyboard, 0), top);
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    const hasShrunk = height < viewportHeightRef.current;
    viewportHeightRef.current = height;
    if (hasShrunk) revealField(activeFieldRef.current);
  }

  return { revealField, handleViewportLayout };
}
