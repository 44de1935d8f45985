import type { ReactNode } from 'react';

import { CardSegment } from '@/components/ui/CardSegment';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import type { ScreenSlots } from '@/components/ui/screen/ScreenFrame';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAction } from '@/hooks/useAction';
import { useEntryPages } from '@/hooks/useEntryPages';
import { useEntryWrites } from '@/hooks/useEntryWrites';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { Tag } from '@/lib/kakeibo/tag';

import { DayHeader } from './DayHeader';
import { buildListItems, type EntryListItem } from './listItems';
import { SwipeableEntryRow } from './SwipeableEntryRow';

type Props = ScreenSlots & {
  title: string;
  filter: EntryFilter;
  tags: Tag[];
  controls?: ReactNode;
  renderEmpty: (appliedFilter: EntryFilter) => ReactNode;
};

/** A screen of the entries that match `filter`, grouped by day. */
export function EntryList({ title, filter, tags, controls, renderEmpty, ...slots }: Props) {
  const { pages, appliedFilter, loadNextPage } = useEntryPages(filter);
  const { deleteWithConfirmation } = useEntryWrites();
  const { runAction } = useAction();

  const items = buildListItems(pages);
  const headerIndexes = items.flatMap((item, index) => (item.kind === 'header' ? [index] : []));
  const deleteEntry = (entryId: string) => runAction(() => deleteWithConfirmation(entryId));

  function renderItem(item: EntryListItem) {
    if (item.kind === 'header') return <DayHeader totals={item.totals} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <SwipeableEntryRow entry={item.entry} allTags={tags} onDelete={deleteEntry} />
      </CardSegment>
    );
  }

  return (
    <ListScreen
      testID="entry-list"
      title={title}
      slots={slots}
      header={controls}
      items={items}
      renderItem={renderItem}
      emptyContent={appliedFilter ? renderEmpty(appliedFilter) : <Skeleton />}
      pageKey={JSON.stringify(appliedFilter)}
      // A floating Back button would cover a sticky header.
      stickyHeaderIndices={slots.headerLeft ? undefined : headerIndexes}
      onEndReached={loadNextPage}
    />
  );
}
