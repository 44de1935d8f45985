import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SearchField } from '@/components/ui/form/SearchField';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { isFilterActive, type EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { Tag } from '@/lib/kakeibo/tag';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { MatchSummary } from './MatchSummary';

type Props = { filter: EntryFilter; tags: Tag[]; onChange: (filter: EntryFilter) => void };

export function FilterControls({ filter, tags, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mergeChanges = (changes: EntryFilter) => onChange({ ...filter, ...changes });

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function applyFilter(newFilter: EntryFilter) {
    setIsSheetOpen(false);
    onChange(newFilter);
  }

  return (
    <View style={sharedStyles.stack}>
      <SearchField
        label={t('entries.search')}
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => mergeChanges({ searchText })}
      />
      <FilterChips filter={filter} tags={tags} onChange={mergeChanges} onOpenSheet={openSheet} />
      {isFilterActive(filter) && <MatchSummary filter={filter} />}
      {isSheetOpen && (
        <FilterSheet
          initialFilter={filter}
          tags={tags}
          onApply={applyFilter}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
