import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';

type Props = { icon: IconName; title: string; text: string };

export function TextCard({ icon, title, text }: Props) {
  return (
    <Card>
      <View style={sharedStyles.tightRow}>
        <Icon name={icon} color="accent" />
        <Typography role="heading" variant="heading" style={sharedStyles.shrink}>
          {title}
        </Typography>
      </View>
      <Typography color="muted">{text}</Typography>
    </Card>
  );
}
