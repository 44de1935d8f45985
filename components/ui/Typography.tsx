import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { AMOUNT_MASK } from '@/lib/i18n/numberFormats';
import type { ColorRole } from '@/lib/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

type Props = Omit<TextProps, 'children'> & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Uses tabular figures, so amounts align in a column. */
  isNumeric?: boolean;
  children: string;
};

export function Typography({
  variant = 'body',
  color,
  isCentered,
  isNumeric,
  style,
  children,
  ...textProps
}: Props) {
  const colors = useColors();
  const { toSpokenText } = useFormats();
  const colorRole = color ?? (variant === 'caption' ? 'muted' : 'text');

  return (
    <Text
      aria-label={children.includes(AMOUNT_MASK) ? toSpokenText(children) : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[colorRole] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
});
