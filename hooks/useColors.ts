import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}
