import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import type { DateRange } from '@/lib/kakeibo/calendar';
import type { Category } from '@/lib/kakeibo/category';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { Tag } from '@/lib/kakeibo/tag';

import { replaceFilter, selectFilter } from './store/entryFilterSlice';

export function useEntryFilter(tags: Tag[] | undefined) {
  const dispatch = useDispatch();
  const storedFilter = useSelector(selectFilter);
  // A deleted tag has no chip to remove it with, so it must stop filtering.
  const tagIds = storedFilter.tagIds?.filter(
    (tagId) => !tags || tags.some(({ id }) => id === tagId),
  );

  return {
    filter: { ...storedFilter, tagIds },
    setFilter: (filter: EntryFilter) => void dispatch(replaceFilter(filter)),
  };
}

/** Opens Entries filtered to the entries behind one figure of `range`. */
export function useFigureLinks({ from, to }: DateRange) {
  const dispatch = useDispatch();

  function openEntries(filter: EntryFilter): void {
    dispatch(replaceFilter({ from, to, ...filter }));
    if (router.canDismiss()) router.dismissTo('/entries');
    else router.navigate('/entries');
  }

  return {
    openCategory: (category: Category) => openEntries({ categories: [category] }),
    openTag: (tag: Tag) => openEntries({ tagIds: [tag.id], type: 'expense' }),
  };
}
