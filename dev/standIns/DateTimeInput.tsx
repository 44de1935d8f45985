import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import { ALL_DATES } from '@/lib/kakeibo/calendar';
import type { DateTimeInputProps } from '@/lib/ports';

/** Lays a transparent HTML date or time input over `children`. */
export function DateTimeInput({
  mode,
  label,
  value,
  maximumDay = ALL_DATES.to,
  colorScheme,
  accentColor,
  onChange,
  children,
}: DateTimeInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isFocused, setIsFocused] = useState(false);

  // Uncontrolled, because typing a year passes through values that are out of range.
  useEffect(() => {
    if (inputRef.current && !isFocused) inputRef.current.value = value ?? '';
  }, [value, isFocused]);

  return (
    <View style={isFocused && [focusRingStyle, { outlineColor: accentColor }]}>
      <View aria-hidden>{children}</View>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        {...(mode === 'date' && { min: ALL_DATES.from, max: maximumDay })}
        style={{ ...inputStyle, colorScheme }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChange={({ currentTarget }) => {
          // Like the phone's pickers, it never reports an empty or out-of-range value.
          if (currentTarget.value && currentTarget.validity.valid) onChange(currentTarget.value);
        }}
      />
    </View>
  );
}

const focusRingStyle = {
  borderRadius: 20,
  outlineOffset: -2,
  outlineStyle: 'solid',
  outlineWidth: 2,
} as const;

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
