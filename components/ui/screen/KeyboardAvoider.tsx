import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sharedStyles } from '../sharedStyles';

type Props = { isEnabled: boolean; children: ReactNode };

/** Fills the screen above the keyboard. Edge-to-edge Android needs this as iOS does. */
export function KeyboardAvoider({ isEnabled, children }: Props) {
  // An iOS modal sheet starts below the top of the display.
  const sheetGap = useWindowDimensions().height - useSafeAreaFrame().height;

  return (
    <KeyboardAvoidingView
      enabled={isEnabled}
      behavior="padding"
      keyboardVerticalOffset={Platform.OS === 'ios' ? sheetGap : 0}
      style={sharedStyles.fill}
    >
      <View style={sharedStyles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}
