import { useWindowDimensions } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

import { Typography } from './Typography';

/** The advance of a tabular digit in Inter Bold, in em. Separators are narrower. */
const CHARACTER_WIDTH_EM = 0.65;

/** Returns the size of `variant` at the user's text scale, reduced until `text` fits `maxWidth`. */
export function useFittedTextStyle(text: string, variant: TextVariant, maxWidth: number) {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const scale = Math.min(fontScale, maxWidth / (text.length * CHARACTER_WIDTH_EM * fontSize));
  return { fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1) };
}

type Props = {
  variant: TextVariant;
  maxWidth: number;
  color?: ColorRole;
  testID?: string;
  children: string;
};

/** An amount that shrinks to stay whole on one line. */
export function FittedAmount({ maxWidth, ...textProps }: Props) {
  const style = useFittedTextStyle(textProps.children, textProps.variant, maxWidth);
  return <Typography isNumeric isCentered allowFontScaling={false} style={style} {...textProps} />;
}
