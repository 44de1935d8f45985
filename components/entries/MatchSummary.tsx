import { useTranslation } from 'react-i18next';

import { LiveRegion } from '@/components/ui/LiveRegion';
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

async function getFilterTotals(journal: Journal, filter: EntryFilter | undefined) {
  return filter && { filter, totals: await getMatchTotals(journal, filter) };
}

type Props = { filter: EntryFilter };

export function MatchSummary({ filter }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const debouncedFilter = useDebouncedValue(filter, DEBOUNCE_DELAY_MS);
  const result = useJournalQuery(getFilterTotals, debouncedFilter);

  function describeTotals(totals: EntryTotals): string {
    const spentMinor = getSpentMinor(totals);
    return joinFacts(
      t('common.entryCount', { count: totals.entryCount }),
      spentMinor > 0 && t('entries.spent', { amount: formatMoney(spentMinor) }),
      totals.incomeMinor > 0 && t('entries.received', { amount: formatMoney(totals.incomeMinor) }),
    );
  }

  const isCurrent = result && result.filter === debouncedFilter;
  const text = isCurrent ? describeTotals(result.totals) : t('entries.counting');
  return (
    <LiveRegion text={text}>
      <Typography color="muted" testID="match-summary">
        {text}
      </Typography>
    </LiveRegion>
  );
}
