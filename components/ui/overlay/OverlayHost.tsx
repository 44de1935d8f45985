import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Dimensions, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScreenWidthContext } from '@/hooks/useColumn';
import { ConfirmContext, type Confirmation } from '@/hooks/useConfirm';

import { InertView } from '../InertView';
import { KeyboardAvoider } from '../screen/KeyboardAvoider';
import { sharedStyles } from '../sharedStyles';
import { ConfirmDialog } from './ConfirmDialog';
import { SetModalCountContext } from './useModalFocus';

type Props = { children: ReactNode };

/**
 * Hosts the dialogs, menus and sheets of one stack screen. An iOS modal is a separate view
 * controller with its own safe area, so a single host at the root would draw behind it.
 */
export function OverlayHost({ children }: Props) {
  const isFocused = useIsFocused();
  const [modalCount, setModalCount] = useState(0);
  const [screenWidth, setScreenWidth] = useState(() => Dimensions.get('window').width);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  function requestConfirmation(newConfirmation: Confirmation): Promise<boolean> {
    Keyboard.dismiss();
    // iOS lets a swipe ask to discard the form while another confirmation is open.
    resolveRef.current?.(false);
    setConfirmation(newConfirmation);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function answerConfirmation(isConfirmed: boolean) {
    setConfirmation(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <SafeAreaProvider>
      <SetModalCountContext value={setModalCount}>
        <ConfirmContext value={requestConfirmation}>
          <ScreenWidthContext value={screenWidth}>
            <KeyboardAvoider isEnabled={isFocused}>
              <Portal.Host>
                <InertView
                  isInert={modalCount > 0 || !isFocused}
                  style={sharedStyles.fill}
                  onLayout={(event) => setScreenWidth(event.nativeEvent.layout.width)}
                >
                  {children}
                </InertView>
                {confirmation && (
                  <ConfirmDialog confirmation={confirmation} onAnswer={answerConfirmation} />
                )}
              </Portal.Host>
            </KeyboardAvoider>
          </ScreenWidthContext>
        </ConfirmContext>
      </SetModalCountContext>
    </SafeAreaProvider>
  );
}
