import { useEffect, useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon } from '../Icon';
import { sharedStyles } from '../sharedStyles';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { ToastStateContext } from './ToastProvider';

type Props = { position: ViewStyle };

/** Each screen and dialog has an outlet, because one at the root would be behind an iOS modal. */
export function ToastOutlet({ position }: Props) {
  const { toast, setToast, outletIds, setOutletIds } = useRequiredContext(
    ToastStateContext,
    'ToastStateContext',
  );
  const colors = useColors();
  const { margin } = useColumn();
  const outletId = useId();

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  if (!toast || outletIds.at(-1) !== outletId) return null;
  const { message, isError, action } = toast;

  function pressAction() {
    setToast(null);
    action?.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      testID="toast"
      style={[
        sharedStyles.tightRow,
        styles.toast,
        position,
        { left: margin, right: margin, backgroundColor: isError ? colors.negative : colors.accent },
      ]}
    >
      <Icon name={isError ? 'alert-circle-outline' : 'check'} size={18} color="onAccent" />
      <Typography color="onAccent" style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable onPress={pressAction} style={styles.action}>
          <Typography variant="label" color="onAccent">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    zIndex: 3,
    paddingLeft: SPACING.section,
    borderRadius: CORNER_RADIUS,
  },
  message: { flex: 1, paddingVertical: SPACING.rowInset, paddingRight: SPACING.inner },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.section,
    borderRadius: CORNER_RADIUS,
  },
});
