import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useActiveColorScheme, useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import { TEXT_STYLES } from '@/lib/theme/typography';

import { RevealFieldContext } from '../screen/useScrollReveal';
import { sharedStyles } from '../sharedStyles';
import { Typography } from '../Typography';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string;
  /** Shown opposite the label, such as the amount as it was understood. */
  caption?: string;
  trailing?: ReactNode;
  onFocusChange?: (isFocused: boolean) => void;
};

/** A muted label over its value, with no box. It belongs in a RowGroup. */
export function TextField({
  label,
  error,
  caption,
  trailing,
  onFocusChange,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const revealField = use(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
    if (hasFocus) revealField(containerRef.current);
  }

  /** A multiline field grows as the user types. */
  function revealIfFocused() {
    if (isFocused) revealField(containerRef.current);
  }

  return (
    <View ref={containerRef} collapsable={false} onLayout={revealIfFocused} style={styles.field}>
      <View style={sharedStyles.spreadRow}>
        <Typography aria-hidden variant="caption" color={isFocused ? 'text' : 'muted'}>
          {label}
        </Typography>
        {caption ? (
          <Typography variant="caption" isNumeric>
            {caption}
          </Typography>
        ) : null}
      </View>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.rowInset, paddingTop: SPACING.item },
  // The input overlaps its label to reach the touch size without loosening the spacing.
  inputRow: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.tight },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
  multiline: { paddingVertical: SPACING.item, textAlignVertical: 'top' },
  error: { paddingBottom: SPACING.item },
});
