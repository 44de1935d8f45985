import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { RowGroup } from './RowGroup';
import { Typography } from './Typography';

type Props = { caption: string; children: ReactNode };

export function CaptionedGroup({ caption, children }: Props) {
  return (
    <View>
      <RowGroup>{children}</RowGroup>
      <Typography variant="caption" style={styles.caption}>
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.rowInset, paddingTop: 6 },
});
