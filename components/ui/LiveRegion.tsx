import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormats } from '@/hooks/useFormats';

type Props = { text: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Has the screen reader speak `text`, which `children` show, when it changes. */
export function LiveRegion({ text, ...viewProps }: Props) {
  const spokenText = useFormats().toSpokenText(text);
  const previousTextRef = useRef(spokenText);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && spokenText !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(spokenText);
    }
    previousTextRef.current = spokenText;
  }, [spokenText]);

  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
