import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ColorSchemeContext } from '@/hooks/useColors';
import { useSettings } from '@/hooks/useSettings';
import { COLORS } from '@/lib/theme/colors';
import { createNavigationTheme, createPaperTheme } from '@/lib/theme/libraryThemes';

type Props = { children: ReactNode };

export function AppearanceProvider({ children }: Props) {
  const { appearance } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // Pickers, share sheets and the navigation bar are drawn by the system.
  useEffect(() => {
    if (Platform.OS !== 'ios' && Platform.OS !== 'android') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].page);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={createNavigationTheme(colorScheme)}>
        <PaperProvider theme={createPaperTheme(colorScheme)}>{children}</PaperProvider>
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
