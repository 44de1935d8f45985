import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { ICON_FONT_ASSET } from '@/components/ui/Icon';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { ToastProvider } from '@/components/ui/overlay/ToastProvider';
import { createUiStore } from '@/hooks/store';
import { JournalContext } from '@/hooks/useJournal';
import { useJournalConnection } from '@/hooks/useJournalConnection';
import { SettingsContext } from '@/hooks/useSettings';
import { FONT_ASSETS } from '@/lib/theme/typography';

import { AppearanceProvider } from './AppearanceProvider';
import { LocaleProvider } from './LocaleProvider';

void SplashScreen.preventAutoHideAsync();

type Props = { children: ReactNode };

/** Renders `children` once the journal is open, and the recovery screen if it fails to open. */
export function AppShell({ children }: Props) {
  const [store] = useState(createUiStore);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSET });
  const { connection, settings, retryOpening } = useJournalConnection();
  const isReady = (areFontsLoaded || fontError !== null) && connection.status !== 'opening';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <SettingsContext value={settings}>
          <LocaleProvider>
            <AppearanceProvider>
              <ToastProvider>
                {isReady && connection.status === 'open' && (
                  <JournalContext value={connection.handle}>{children}</JournalContext>
                )}
                {isReady && connection.status === 'failed' && (
                  <OverlayHost>
                    <RecoveryScreen error={connection.error} onRetry={retryOpening} />
                  </OverlayHost>
                )}
              </ToastProvider>
            </AppearanceProvider>
          </LocaleProvider>
        </SettingsContext>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
