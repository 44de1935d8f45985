import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';

type Step = { label: string; onPress: () => void; disabled?: boolean };

type Props = { periodName: string; previous: Step; next: Step; children: ReactNode };

/** Chevrons at both edges around the name of a period. */
export function Stepper({ periodName, previous, next, children }: Props) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" {...previous} />
      <LiveRegion text={periodName} style={styles.center}>
        {children}
      </LiveRegion>
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
