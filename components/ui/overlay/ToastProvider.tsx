import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ShowToastContext, type Toast } from '@/hooks/useToast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

type ToastState = {
  toast: Toast | null;
  setToast: Dispatch<SetStateAction<Toast | null>>;
  /** The mounted outlets, oldest first. The last one shows the toast. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
};

export const ToastStateContext = createContext<ToastState | null>(null);

type Props = { children: ReactNode };

/** Holds the one current toast, which outlives the screen that raised it. */
export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, setToast, outletIds, setOutletIds }}>
        {children}
      </ToastStateContext>
    </ShowToastContext>
  );
}
