import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// Each weight is its own family: Android falls back to the system font when fontWeight is set.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = StyleSheet.create({
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 44 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
