import { View } from 'react-native';

import { useColumn } from '@/hooks/useColumn';

import type { Figure } from './FigurePair';
import { FittedAmount } from './FittedAmount';
import { Typography } from './Typography';

/** The one large number of a screen. */
export function HeroFigure({ label, value, color, testID }: Figure) {
  const column = useColumn();
  return (
    <View accessible>
      <Typography color="muted" isCentered>
        {label}
      </Typography>
      <FittedAmount variant="hero" maxWidth={column.width} color={color} testID={testID}>
        {value}
      </FittedAmount>
    </View>
  );
}
