import type { Month } from '@/lib/kakeibo/calendar';
import { MonthClosedError } from '@/lib/kakeibo/errors';
import type { Repository } from '@/lib/ports';

import { commitChange, getTimestamp, type Journal } from './journal';

export type ReopenOption = {
  /** The user agreed to reopen any closed month that the write affects. */
  reopenMonths?: boolean;
};

/**
 * Reopens the closed months among `months` and returns them. Throws MonthClosedError instead
 * unless `reopenMonths` is set.
 */
export async function ensureMonthsOpen(
  repository: Repository,
  months: Month[],
  { reopenMonths, timestamp }: ReopenOption & { timestamp: string },
): Promise<Month[]> {
  const closedMonths: Month[] = [];
  for (const month of new Set(months)) {
    if ((await repository.getMonthStatus(month)) === 'closed') closedMonths.push(month);
  }
  if (closedMonths.length > 0 && !reopenMonths) throw new MonthClosedError(closedMonths.sort());

  for (const month of closedMonths) await repository.saveMonthStatus(month, 'active', timestamp);
  return closedMonths;
}

/** Keeps the month's reflection. */
export async function reopenMonth(journal: Journal, month: Month): Promise<void> {
  const timestamp = getTimestamp(journal);
  await commitChange(journal, (repository) =>
    ensureMonthsOpen(repository, [month], { reopenMonths: true, timestamp }),
  );
}
