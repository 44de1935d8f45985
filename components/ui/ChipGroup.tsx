import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

type Props = { label?: string; role?: 'group' | 'radiogroup'; children: ReactNode };

export function ChipGroup({ label, role = 'group', children }: Props) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.inner },
});
