import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the events that follow the keyboard's animation.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
