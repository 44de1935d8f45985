import { StyleSheet } from 'react-native';

import { useColumn } from '@/hooks/useColumn';
import { SPACING } from '@/lib/theme/metrics';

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
  // Where space is short, each pill takes the width of its label so that no word breaks.
  const flexBasis = useColumn().isCompact ? 'auto' : 0;

  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.pill, { flexBasis }]}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: SPACING.inner },
});
