import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { ColorRole } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'text',
  icon,
  isDestructive,
  style,
  ...touchableProps
}: Props) {
  const colors = useColors();
  const mainColor: ColorRole = isDestructive ? 'negative' : 'accent';
  const contentColor = variant === 'filled' ? 'onAccent' : mainColor;
  const variantStyles = {
    filled: [styles.padded, { backgroundColor: colors[mainColor] }],
    outlined: [
      styles.padded,
      { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    ],
    text: undefined,
  };

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variantStyles[variant], style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Typography variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inner,
    maxWidth: '100%',
    paddingHorizontal: SPACING.item,
    paddingVertical: SPACING.tight,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  padded: { paddingHorizontal: 22, minWidth: 88 },
  label: { flexShrink: 1 },
});
