import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
};

export function EmptyMessage({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconBadge size={64}>
        <Icon name={icon} size={30} color="accent" />
      </IconBadge>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="muted" isCentered>
        {message}
      </Typography>
      {action && <Button variant="filled" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.inner,
    paddingHorizontal: SPACING.section,
    paddingVertical: 24,
  },
  action: { marginTop: SPACING.inner },
});
