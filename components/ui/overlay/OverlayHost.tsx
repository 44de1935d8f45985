import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmContext, type Confirmation } from '@/hooks/useConfirm';

import { Button } from '../Button';
import { FigureRow } from '../FigureRow';
import { InertView } from '../InertView';
import { RowGroup } from '../RowGroup';
import { sharedStyles } from '../sharedStyles';
import { Typography } from '../Typography';
import { Dialog } from './Dialog';
import { SetModalCountContext } from './useModalFocus';

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

type Props = { children: ReactNode };

/**
 * Hosts the dialogs, menus and sheets of one stack screen. An iOS modal is a separate view
 * controller with its own safe area, so a single host at the root would draw behind it.
 */
export function OverlayHost({ children }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [modalCount, setModalCount] = useState(0);
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }

  function answerConfirmation(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <SafeAreaProvider>
      <SetModalCountContext value={setModalCount}>
        <ConfirmContext value={requestConfirmation}>
          <Portal.Host>
            <InertView isInert={modalCount > 0 || !isFocused} style={sharedStyles.fill}>
              {children}
            </InertView>
            {pending && (
              <Dialog
                title={pending.title}
                onDismiss={() => answerConfirmation(false)}
                actions={
                  <>
                    <Button
                      label={pending.cancelLabel ?? t('common.cancel')}
                      onPress={() => answerConfirmation(false)}
                    />
                    <Button
                      variant="filled"
                      label={pending.confirmLabel}
                      isDestructive={pending.isDestructive}
                      onPress={() => answerConfirmation(true)}
                    />
                  </>
                }
              >
                <RowGroup>
                  {pending.details?.map((detail) => (
                    <FigureRow key={detail.label} {...detail} />
                  ))}
                </RowGroup>
                <Typography color="muted">{pending.message}</Typography>
              </Dialog>
            )}
          </Portal.Host>
        </ConfirmContext>
      </SetModalCountContext>
    </SafeAreaProvider>
  );
}
