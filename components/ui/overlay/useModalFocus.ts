import { createContext, useEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import type { View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { getLastPressedElement, moveFocus } from '../focus';

export const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * While the calling component is mounted, the screen behind it is inert. Focus moves to the view
 * that gets the returned ref callback, and returns to the control that opened the modal.
 */
export function useModalFocus(): (view: View | null) => void {
  const setModalCount = useRequiredContext(SetModalCountContext, 'SetModalCountContext');
  const hasFocusedRef = useRef(false);

  useEffect(() => {
    const opener = getLastPressedElement();
    setModalCount((count) => count + 1);
    return () => {
      setModalCount((count) => count - 1);
      // The opener is inert until the render that follows this update.
      requestAnimationFrame(() => moveFocus(opener));
    };
  }, [setModalCount]);

  return function focusOnce(view) {
    if (!view || hasFocusedRef.current) return;
    hasFocusedRef.current = true;
    // The native view is mounted one frame after its ref is set.
    requestAnimationFrame(() => moveFocus(view));
  };
}
