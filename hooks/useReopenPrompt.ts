import { useTranslation } from 'react-i18next';

import type { ReopenOption } from '@/lib/journal/monthStatus';
import type { Month } from '@/lib/kakeibo/calendar';
import { MonthClosedError } from '@/lib/kakeibo/errors';

import { useRequestConfirmation } from './useConfirm';
import { useFormats } from './useFormats';

export function useReopenPrompt() {
  const { t } = useTranslation();
  const { formatMonthName } = useFormats();
  const requestConfirmation = useRequestConfirmation();

  function confirmReopening(months: Month[]): Promise<boolean> {
    const values = { count: months.length, months: months.map(formatMonthName).join(', ') };
    return requestConfirmation({
      title: t('reopen.title', values),
      message: t('reopen.message', values),
      confirmLabel: t('reopen.confirm'),
    });
  }

  /** Runs `write`, asking first if it would reopen a month. Resolves to null if the user declines. */
  function runWithReopenPrompt<Result>(
    write: (option: ReopenOption) => Promise<Result>,
  ): Promise<Result | null> {
    return write({}).catch(async (error: unknown) => {
      if (!(error instanceof MonthClosedError)) throw error;
      return (await confirmReopening(error.months)) ? write({ reopenMonths: true }) : null;
    });
  }

  return { confirmReopening, runWithReopenPrompt };
}
