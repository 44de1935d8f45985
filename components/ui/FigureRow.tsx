import { View } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';

import { sharedStyles } from './sharedStyles';
import { Typography } from './Typography';

type Props = { label: string; value: string; valueColor?: ColorRole; testID?: string };

export function FigureRow({ label, value, valueColor, testID }: Props) {
  return (
    <View accessible style={[sharedStyles.spreadRow, sharedStyles.rowPadding]}>
      <Typography color="muted" style={sharedStyles.shrink}>
        {label}
      </Typography>
      <Typography variant="heading" color={valueColor} isNumeric testID={testID}>
        {value}
      </Typography>
    </View>
  );
}
