import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, isOutlined, ...touchableProps }: Props) {
  const glyph = <Icon name={icon} />;
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {isOutlined ? <IconBadge>{glyph}</IconBadge> : glyph}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
});
