import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibleName,
  style,
}: Props) {
  const colors = useColors();
  const { toSpokenText } = useFormats();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const leadingIcon = isSelected && role === 'checkbox' ? 'check' : icon;
  const fill = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={toSpokenText(accessibleName ?? label)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, fill, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={contentColor} />}
      <Typography variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.rowInset,
    paddingVertical: SPACING.tight,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
