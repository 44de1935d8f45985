import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import type { Option } from '../SegmentedControl';

export type RadioOption<Value> = Option<Value> & { caption?: string; leading?: ReactNode };

type Props<Value> = {
  label: string;
  options: RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function RadioList<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            caption={option.caption}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
