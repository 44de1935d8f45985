import { useRef, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { recordPressedElement } from './focus';

/** VoiceOver would not announce these as controls. */
const ROLES_WITHOUT_IOS_TRAIT = ['tab', 'menuitem'];

type Props = AccessibilityProps & {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

/** The base of every control: a role, press feedback and the minimum touch size. */
export function Touchable({ role = 'button', onPress, disabled, style, children, ...rest }: Props) {
  const colors = useColors();
  const ref = useRef<View>(null);

  function handlePress() {
    // A menu item unmounts on press, so focus must return to the menu's button instead.
    if (role !== 'menuitem') recordPressedElement(ref.current);
    onPress();
  }

  return (
    <TouchableRipple
      ref={ref}
      role={Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role) ? 'button' : role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.touchable, disabled && styles.disabled, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.4 },
});
