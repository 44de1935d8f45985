import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFormats } from '@/hooks/useFormats';

/** Has the screen reader speak `message` each time it or `repeatCount` changes. */
export function useAnnouncement(message: string | undefined, repeatCount = 0): void {
  const { toSpokenText } = useFormats();
  const spokenText = message && toSpokenText(message);

  useEffect(() => {
    if (spokenText) AccessibilityInfo.announceForAccessibility(spokenText);
  }, [spokenText, repeatCount]);
}
