import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';
import { useColumn } from '@/hooks/useColumn';
import { CORNER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { ScreenFooter } from '../screen/ScreenFooter';
import { Backdrop } from './Backdrop';
import { ModalTitle } from './ModalTitle';
import { ModalView } from './ModalView';
import { useModalFocus } from './useModalFocus';

const SNAP_POINTS = ['90%'];

type Props = { title: string; actions: ReactNode; onDismiss: () => void; children: ReactNode };

/** Open while mounted. */
export function Sheet({ title, actions, onDismiss, children }: Props) {
  const colors = useColors();
  const { margin } = useColumn();
  const titleRef = useRef<View>(null);
  const focusOnce = useModalFocus();
  useAndroidBack(true, onDismiss);

  return (
    <Portal>
      <Backdrop onPress={onDismiss} />
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        // The title is off screen until the sheet has opened.
        onChange={() => focusOnce(titleRef.current)}
        onClose={onDismiss}
        // The defaults are sliders with English labels, and they hide the content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
      >
        <ModalView
          title={title}
          onDismiss={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.page }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.muted }]} />
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingHorizontal: margin }]}>
              <ModalTitle ref={titleRef}>{title}</ModalTitle>
              {children}
            </View>
          </BottomSheetScrollView>
          <ScreenFooter>{actions}</ScreenFooter>
        </ModalView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
  handle: { alignSelf: 'center', width: 36, height: 4, margin: SPACING.inner, borderRadius: 2 },
  content: { gap: SPACING.section, paddingBottom: SPACING.section },
});
