import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `handleBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled: boolean, handleBack: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(handleBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
