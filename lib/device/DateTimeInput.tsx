import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import type { DateTimeInputProps } from '@/lib/ports';

import { getPickerOptions } from './pickerOptions';

type PickerButtonProps = DateTimeInputProps & { isExpanded?: boolean; onPress: () => void };

function PickerButton({
  label,
  valueText,
  pressedColor,
  isExpanded,
  onPress,
  children,
}: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      aria-expanded={isExpanded}
      style={({ pressed }) => pressed && { backgroundColor: pressedColor }}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      {children}
    </Pressable>
  );
}

/** Uses the imperative API: the component reopens its dialog whenever a prop changes identity. */
function AndroidDateTimeInput(props: DateTimeInputProps) {
  const { mode, onError } = props;

  useEffect(() => {
    // `dismiss` rejects once the activity is destroyed, which also closes its dialog.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);

  function openDialog() {
    DateTimePickerAndroid.open({ ...getPickerOptions(props), onError });
  }

  return <PickerButton {...props} onPress={openDialog} />;
}

function IosDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, fallbackValue, language, colorScheme, accentColor, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  // The picker cannot show an empty selection, so clearing `value` collapses it.
  const isExpanded = isOpen && value !== null;

  function togglePicker() {
    // The picker emits only changes, so its initial value could not be selected otherwise.
    if (value === null) onChange(fallbackValue);
    setIsOpen(!isExpanded);
  }

  return (
    <View>
      <PickerButton {...props} isExpanded={isExpanded} onPress={togglePicker} />
      {isExpanded && (
        <DateTimePicker
          {...getPickerOptions(props)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={language}
          themeVariant={colorScheme}
          accentColor={accentColor}
          style={styles.picker}
        />
      )}
    </View>
  );
}

export const DateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
