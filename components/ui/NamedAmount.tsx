import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sharedStyles } from './sharedStyles';
import { Typography } from './Typography';

export type NamedAmountProps = { icon?: ReactNode; name: string; value: string };

export function NamedAmount({ icon, name, value }: NamedAmountProps) {
  return (
    <View style={sharedStyles.spreadRow}>
      <View style={sharedStyles.tightRow}>
        {icon}
        <Typography variant="heading" style={sharedStyles.shrink}>
          {name}
        </Typography>
      </View>
      <Typography variant="label" isNumeric>
        {value}
      </Typography>
    </View>
  );
}
