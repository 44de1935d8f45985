import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; isWarning?: boolean; children?: ReactNode };

export function Notice({ message, isWarning, children }: Props) {
  const color = isWarning ? 'negative' : 'muted';
  useAnnouncement(isWarning ? message : undefined);

  return (
    <Card background={isWarning ? 'negativeTint' : 'page'} style={sharedStyles.rowPadding}>
      <View role={isWarning ? 'alert' : undefined} style={sharedStyles.row}>
        <Icon name={isWarning ? 'alert-circle-outline' : 'information-outline'} color={color} />
        <Typography color={color} style={sharedStyles.fill}>
          {message}
        </Typography>
      </View>
      {children}
    </Card>
  );
}
