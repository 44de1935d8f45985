import { BusyIndicator } from './BusyIndicator';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  icon: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function NavigationRow({ icon, isDestructive, isBusy, ...rowProps }: Props) {
  return (
    <ListRow
      titleColor={isDestructive ? 'negative' : 'text'}
      leading={<Icon name={icon} color={isDestructive ? 'negative' : 'muted'} />}
      trailing={isBusy ? <BusyIndicator /> : <Icon name="chevron-right" color="muted" />}
      {...rowProps}
    />
  );
}
