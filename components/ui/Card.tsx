import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { ColorRole } from '@/lib/theme/colors';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Touchable } from './Touchable';

type Props = {
  background?: ColorRole;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({ background = 'card', onPress, style, ...viewProps }: Props) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[background], borderColor: colors.border },
    style,
  ];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.inner,
    padding: SPACING.section,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
});
