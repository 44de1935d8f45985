export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  track: '#EEF0F2',
  border: '#E2E6EA',
  text: '#1A1D21',
  muted: '#5C6570',
  accent: '#2D3748',
  onAccent: '#FFFFFF',
  positive: '#15803D',
  positiveTint: '#E8F7EE',
  negative: '#C62836',
  negativeTint: '#FEF3F4',
  needs: '#1565C0',
  wants: '#B45309',
  culture: '#0F766E',
  unexpected: '#9D2A9B',
  switchThumb: '#FFFFFF',
  // Translucent, so a press shows on the page, on a card and on the accent.
  pressed: 'rgba(128, 138, 150, 0.2)',
  backdrop: 'rgba(18, 20, 24, 0.45)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  page: '#121418',
  card: '#1C1F24',
  track: '#252930',
  border: '#2E3339',
  text: '#F0F2F5',
  muted: '#9AA3AD',
  accent: '#E2E8F0',
  onAccent: '#121418',
  positive: '#4ADE80',
  positiveTint: '#12291B',
  negative: '#F87171',
  negativeTint: '#35181B',
  needs: '#7CB8FF',
  wants: '#FBBF24',
  culture: '#5EEAD4',
  unexpected: '#F0ABFC',
  switchThumb: '#FFFFFF',
  pressed: 'rgba(128, 138, 150, 0.2)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
