import { StyleSheet, View } from 'react-native';
import { Portal, Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import { CORNER_RADIUS, HEADER_HEIGHT, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from '../Icon';
import { sharedStyles } from '../sharedStyles';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { Backdrop } from './Backdrop';
import { useModalFocus } from './useModalFocus';

export type MenuItem = { icon: IconName; label: string; onPress: () => void };

type Props = { label: string; items: MenuItem[]; onDismiss: () => void };

/** Drops from the right of the header while mounted. Paper's Menu takes focus even when closed. */
export function Menu({ label, items, onDismiss }: Props) {
  const colors = useColors();
  const column = useColumn();
  const insets = useSafeAreaInsets();
  const focusOnce = useModalFocus();
  useAndroidBack(true, onDismiss);

  function selectItem(item: MenuItem) {
    onDismiss();
    item.onPress();
  }

  const position = {
    top: insets.top + HEADER_HEIGHT,
    right: column.margin,
    maxWidth: column.width,
  };
  return (
    <Portal>
      <Backdrop isTransparent onPress={onDismiss} />
      <View
        ref={focusOnce}
        role="menu"
        aria-label={label}
        tabIndex={-1}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.menu, position]}
      >
        <Surface elevation={3} style={[styles.surface, { borderColor: colors.border }]}>
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              onPress={() => selectItem(item)}
              style={[sharedStyles.row, sharedStyles.rowPadding]}
            >
              <Icon name={item.icon} color="muted" />
              <Typography variant="label" style={sharedStyles.shrink}>
                {item.label}
              </Typography>
            </Touchable>
          ))}
        </Surface>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', minWidth: 200 },
  surface: { paddingVertical: SPACING.inner, borderRadius: CORNER_RADIUS, borderWidth: 1 },
});
