import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormats } from '@/hooks/useFormats';

type Props = { title: string; facts: string[]; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Presents a chart to screen readers as one image whose name lists its data. */
export function ChartImage({ title, facts, ...viewProps }: Props) {
  const { toSpokenText } = useFormats();
  return (
    <View
      accessible
      role="img"
      aria-label={toSpokenText(`${title}: ${facts.join('; ')}`)}
      {...viewProps}
    />
  );
}
