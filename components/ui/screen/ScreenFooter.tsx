import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { SPACING } from '@/lib/theme/metrics';

type Props = { children: ReactNode };

/** A fixed row of buttons that stays above the keyboard and the home indicator. */
export function ScreenFooter({ children }: Props) {
  const colors = useColors();
  const { margin } = useColumn();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible()
    ? SPACING.inner
    : Math.max(insets.bottom, SPACING.item);

  return (
    <View
      style={[
        styles.footer,
        { borderColor: colors.border, paddingHorizontal: margin, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tight,
    paddingTop: SPACING.inner,
    borderTopWidth: 1,
  },
});
