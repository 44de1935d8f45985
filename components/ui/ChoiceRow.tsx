import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

type Props = {
  role: 'radio' | 'checkbox';
  title: string;
  body?: string;
  caption?: string;
  leading?: ReactNode;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function ChoiceRow({ role, isSelected, ...rowProps }: Props) {
  const icon = isSelected ? (
    <Icon name={ICONS[role].selected} color="accent" />
  ) : (
    <Icon name={ICONS[role].unselected} color="muted" />
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={icon} {...rowProps} />;
}
