import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sharedStyles } from './sharedStyles';
import { Typography } from './Typography';

type Props = { title: string; caption?: string; children?: ReactNode };

export function Section({ title, caption, children }: Props) {
  return (
    <View style={sharedStyles.stack}>
      <View>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
      </View>
      {children}
    </View>
  );
}
