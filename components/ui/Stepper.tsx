import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

type Step = { label: string; onPress: () => void; disabled?: boolean };

type Props = { previous: Step; next: Step; children: ReactNode };

/** Chevrons at both edges around the name of a period. */
export function Stepper({ previous, next, children }: Props) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" {...previous} />
      <View aria-live="polite" style={styles.center}>
        {children}
      </View>
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
