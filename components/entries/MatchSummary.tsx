import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormats } from '@/hooks/useFormats';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { joinFacts } from '@/lib/i18n/facts';
import { getMatchTotals } from '@/lib/journal/entryList';
import type { Journal } from '@/lib/journal/journal';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import { getSpentMinor, type EntryTotals } from '@/lib/kakeibo/totals';

/** Counting reads every match, so it waits for a pause in typing and never delays the next page. */
const DEBOUNCE_DELAY_MS = 200;

async function getKeyedTotals(journal: Journal, filterKey: string | undefined) {
  if (filterKey === undefined) return undefined;
  return { filterKey, totals: await getMatchTotals(journal, JSON.parse(filterKey)) };
}

type Props = { filter: EntryFilter };

export function MatchSummary({ filter }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const filterKey = JSON.stringify(filter);
  const result = useJournalQuery(getKeyedTotals, useDebouncedValue(filterKey, DEBOUNCE_DELAY_MS));

  function describeTotals(totals: EntryTotals): string {
    const spentMinor = getSpentMinor(totals);
    return joinFacts(
      t('common.entryCount', { count: totals.entryCount }),
      spentMinor > 0 && t('entries.spent', { amount: formatMoney(spentMinor) }),
      totals.incomeMinor > 0 && t('entries.received', { amount: formatMoney(totals.incomeMinor) }),
    );
  }

  return (
    <Typography color="muted" aria-live="polite" testID="match-summary">
      {result?.filterKey === filterKey ? describeTotals(result.totals) : t('entries.counting')}
    </Typography>
  );
}
