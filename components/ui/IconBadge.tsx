import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

type Props = { size?: number; children: ReactNode };

export function IconBadge({ size = 40, children }: Props) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      style={[styles.badge, shape, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
