import type { SegmentPosition } from '@/components/ui/CardSegment';
import type { EntryPage } from '@/lib/journal/entryList';
import type { Entry } from '@/lib/kakeibo/entry';
import type { DayTotals } from '@/lib/kakeibo/totals';

export type EntryListItem =
  | { kind: 'header'; key: string; totals: DayTotals }
  | ({ kind: 'entry'; key: string; entry: Entry } & SegmentPosition);

/** Flattens `pages` into a header for each day followed by its entries. */
export function buildListItems(pages: EntryPage[]): EntryListItem[] {
  const entries = pages.flatMap((page) => page.entries);
  const totalsByDate = new Map(
    pages.flatMap((page) => page.dayTotals).map((totals) => [totals.date, totals]),
  );

  const items: EntryListItem[] = [];
  entries.forEach((entry, index) => {
    const isFirst = entries[index - 1]?.date !== entry.date;
    const isLast = entries[index + 1]?.date !== entry.date;
    const totals = totalsByDate.get(entry.date);
    if (isFirst && totals) items.push({ kind: 'header', key: entry.date, totals });
    items.push({ kind: 'entry', key: entry.id, entry, isFirst, isLast });
  });
  return items;
}
