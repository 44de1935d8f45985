import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';

import { ProgressBar } from './ProgressBar';
import { sharedStyles } from './sharedStyles';
import { Typography } from './Typography';

type Props = {
  icon?: ReactNode;
  name: string;
  value: string;
  fraction: number;
  color: ColorRole;
  caption?: string;
  captionColor?: ColorRole;
};

/** A name and an amount over a bar and its caption. */
export function BarFigure({ icon, name, value, fraction, color, caption, captionColor }: Props) {
  return (
    <View style={styles.container}>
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
