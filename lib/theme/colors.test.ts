import { CATEGORIES } from '@/lib/kakeibo/category';

import { COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = ['text', 'muted', 'accent', 'positive', 'negative', ...CATEGORIES];
const TEXT_ROLES_BY_BACKGROUND = [
  ...['page', 'card', 'positiveTint', 'negativeTint'].map((role) => [role, TEXT_ROLES]),
  ...['accent', 'negative', ...CATEGORIES].map((role) => [role, ['onAccent']]),
  ['track', ['text', 'muted']],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/gi).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_ROLES_BY_BACKGROUND)('keeps text legible on %s', (backgroundRole, textRoles) => {
    const lowContrastRoles = textRoles.filter(
      (role) => calculateContrast(colors[role], colors[backgroundRole]) < MIN_TEXT_CONTRAST,
    );

    expect(lowContrastRoles).toEqual([]);
  });
});
