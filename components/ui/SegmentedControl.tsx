import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  // Pills share the row equally, and one with a long label wraps rather than being cut.
  const minWidth = `${Math.floor(100 / options.length) - 4}%` as const;

  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.pill, { minWidth }]}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: 8 },
});
