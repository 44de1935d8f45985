import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import {
  FLOATING_BUTTON_CLEARANCE,
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  SPACING,
} from '@/lib/theme/metrics';

import { InertView } from '../InertView';
import { ToastOutlet } from '../overlay/ToastOutlet';
import { sharedStyles } from '../sharedStyles';
import { ScrollOffsetContext } from './collapseProgress';

export type ScreenSlots = {
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  footer?: ReactNode;
  floatingButton?: ReactNode;
  showsToastInHeader?: boolean;
};

type Props = ScreenSlots & { scrollOffset: SharedValue<number>; children: ReactNode };

/** Surrounds scrolling content with safe areas, header buttons and toasts. */
export function ScreenFrame({
  scrollOffset,
  headerLeft,
  headerRight,
  footer,
  floatingButton,
  showsToastInHeader,
  children,
}: Props) {
  const colors = useColors();
  const { margin } = useColumn();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = footer ? 0 : insets.bottom;
  const toastPosition = showsToastInHeader
    ? { top: 2, marginLeft: MIN_TOUCH_SIZE }
    : { bottom: bottomInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.inner) };

  return (
    <InertView isInert={!isFocused} style={[sharedStyles.fill, { backgroundColor: colors.page }]}>
      <View style={[sharedStyles.fill, { marginTop: insets.top }]}>
        <ScrollOffsetContext value={scrollOffset}>
          <View style={[styles.headerSlot, { left: margin - SPACING.inner }]}>{headerLeft}</View>
          <View style={[styles.headerSlot, { right: margin - SPACING.inner }]}>{headerRight}</View>
          {children}
        </ScrollOffsetContext>
        <View style={[styles.floating, { right: margin, bottom: bottomInset + SPACING.section }]}>
          {floatingButton}
        </View>
        {isFocused && <ToastOutlet position={toastPosition} />}
      </View>
      {footer}
    </InertView>
  );
}

const styles = StyleSheet.create({
  headerSlot: {
    position: 'absolute',
    zIndex: 2,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  floating: { position: 'absolute' },
});
