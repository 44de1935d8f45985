import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';

import { NamedAmount, type NamedAmountProps } from './NamedAmount';
import { ProgressBar } from './ProgressBar';
import { Typography } from './Typography';

type Props = NamedAmountProps & {
  fraction: number;
  color: ColorRole;
  caption?: string;
  captionColor?: ColorRole;
};

/** A name and an amount over a bar and its caption. */
export function BarFigure({ fraction, color, caption, captionColor, ...amountProps }: Props) {
  return (
    <View style={styles.container}>
      <NamedAmount {...amountProps} />
      <ProgressBar fraction={fraction} color={color} />
      {caption ? (
        <Typography variant="caption" color={captionColor}>
          {caption}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 7 },
});
