import { joinFacts } from '@/lib/i18n/facts';

import { BusyIndicator } from './BusyIndicator';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  icon: IconName;
  title: string;
  /** The current setting, which is part of the accessible name. */
  value?: string;
  /** What the row does, which is the accessibility hint. */
  hint?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function NavigationRow({
  icon,
  title,
  value,
  hint,
  isDestructive,
  isBusy,
  ...rowProps
}: Props) {
  return (
    <ListRow
      title={title}
      titleColor={isDestructive ? 'negative' : 'text'}
      caption={joinFacts(value, hint)}
      aria-label={value ? `${title} ${value}` : title}
      accessibilityHint={hint}
      leading={<Icon name={icon} color={isDestructive ? 'negative' : 'muted'} />}
      trailing={isBusy ? <BusyIndicator /> : <Icon name="chevron-right" color="muted" />}
      {...rowProps}
    />
  );
}
