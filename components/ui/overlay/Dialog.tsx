import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../Card';
import { Backdrop } from './Backdrop';
import { ModalTitle } from './ModalTitle';
import { ModalView } from './ModalView';
import { ToastOutlet } from './ToastOutlet';
import { useModalFocus } from './useModalFocus';

type Props = {
  title: string;
  actions: ReactNode;
  /** Called for a tap outside and for the back gesture. Without it, only `actions` close the dialog. */
  onDismiss?: () => void;
  /** A form's field takes the initial focus, and a tap outside hides only the keyboard. */
  isForm?: boolean;
  children: ReactNode;
};

/** A dialog for a caller that supplies the Portal itself. */
export function DialogContent({ title, actions, onDismiss, isForm, children }: Props) {
  const insets = useSafeAreaInsets();
  const focusOnce = useModalFocus();
  useAndroidBack(true, () => onDismiss?.());

  return (
    <>
      <Backdrop onPress={isForm ? Keyboard.dismiss : onDismiss} />
      <View style={[styles.viewport, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ModalView title={title} onDismiss={onDismiss} style={styles.dialog}>
          <Card background="page" style={styles.card}>
            <ModalTitle ref={isForm ? undefined : focusOnce}>{title}</ModalTitle>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </Card>
        </ModalView>
        <ToastOutlet position={{ bottom: SPACING.inner }} />
      </View>
    </>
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
