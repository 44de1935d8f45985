import { useRef, useState } from 'react';

import { useShowError } from './useToast';

/** Runs one user action at a time, so a double tap acts once, and shows a failure as a toast. */
export function useAction() {
  const showError = useShowError();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action()
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
