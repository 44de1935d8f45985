import { Switch } from 'react-native-paper';

import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { InertView } from './InertView';
import { ListRow } from './ListRow';

type Props = { icon: IconName; title: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, because the native control is smaller than a touch target. */
export function SwitchRow({ icon, title, isOn, onChange }: Props) {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={<Icon name={icon} color="muted" />}
      onPress={() => onChange(!isOn)}
      trailing={
        <InertView isInert>
          <Switch
            value={isOn}
            color={colors.switchThumb}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.muted, true: colors.positive }}
            ios_backgroundColor={colors.muted}
          />
        </InertView>
      }
    />
  );
}
