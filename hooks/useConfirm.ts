import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type Confirmation = {
  title: string;
  details?: { label: string; value: string }[];
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to whether the user confirmed. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useRequestConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
