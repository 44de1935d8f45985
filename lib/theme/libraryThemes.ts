import { DefaultTheme as NavigationDefaultTheme, type Theme } from 'expo-router';
// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme: either bundles all of Paper.
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { COLORS, type ColorScheme } from './colors';
import { FONT_FAMILIES, TEXT_STYLES } from './typography';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Sets every colour role, so none of Paper's defaults can show. */
export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const colors = COLORS[colorScheme];
  return {
    ...PaperDefaultTheme,
    dark: colorScheme === 'dark',
    fonts: { ...PAPER_FONTS, labelLarge: { ...PAPER_FONTS.labelLarge, ...TEXT_STYLES.label } },
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.track,
      onSecondaryContainer: colors.text,
      tertiary: colors.positive,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.positiveTint,
      onTertiaryContainer: colors.positive,
      error: colors.negative,
      onError: colors.onAccent,
      errorContainer: colors.negativeTint,
      onErrorContainer: colors.negative,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.track,
      onSurfaceDisabled: colors.muted,
      inverseSurface: colors.accent,
      inverseOnSurface: colors.onAccent,
      inversePrimary: colors.onAccent,
      outline: colors.border,
      outlineVariant: colors.track,
      shadow: PaperDefaultTheme.colors.shadow,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: NavigationDefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.negative,
    },
  };
}
