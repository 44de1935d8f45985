import { createContext } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalError } from '@/lib/kakeibo/errors';

import { useRequiredContext } from './useRequiredContext';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** Returns a function that explains an error in the user's language. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    error instanceof JournalError ? t(`errors.${error.code}`) : t('errors.unknown');
}

export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  const describeError = useDescribeError();
  return (error) => showToast({ message: describeError(error), isError: true });
}
