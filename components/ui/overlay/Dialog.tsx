import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../Card';
import { KeyboardAvoider } from '../screen/KeyboardAvoider';
import { Backdrop } from './Backdrop';
import { ModalTitle } from './ModalTitle';
import { ToastOutlet } from './ToastOutlet';
import { useModalFocus } from './useModalFocus';

type Props = {
  title: string;
  actions: ReactNode;
  /** Called for a tap outside and for the back gesture. Without it, only `actions` close the dialog. */
  onDismiss?: () => void;
  /** Leaves the initial focus to a field with `autoFocus`. */
  hasAutoFocusField?: boolean;
  children: ReactNode;
};

/** A dialog for a caller that supplies the Portal itself. */
export function DialogContent({ title, actions, onDismiss, hasAutoFocusField, children }: Props) {
  const insets = useSafeAreaInsets();
  const focusOnce = useModalFocus();
  useAndroidBack(true, () => onDismiss?.());

  return (
    <KeyboardAvoider>
      <Backdrop onPress={onDismiss} />
      <View style={[styles.viewport, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={styles.dialog}
        >
          <Card background="page" style={styles.card}>
            <ModalTitle ref={hasAutoFocusField ? undefined : focusOnce}>{title}</ModalTitle>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </Card>
        </View>
        <ToastOutlet position={{ bottom: SPACING.inner }} />
      </View>
    </KeyboardAvoider>
  );
}

/** Open while mounted. */
export function Dialog(props: Props) {
  return (
    <Portal>
      <DialogContent {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.section,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420 },
  card: { flexShrink: 1, gap: SPACING.section },
  content: { gap: SPACING.item },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.tight,
  },
});
