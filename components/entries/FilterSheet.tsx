import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/entry/CategoryIcon';
import { TagChips } from '@/components/tags/TagChips';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toggleItem } from '@/components/ui/toggleItem';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { ENTRY_TYPES } from '@/lib/kakeibo/entry';
import { isDateRangeReversed, type EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { Tag } from '@/lib/kakeibo/tag';

import { DateRangeFields } from './DateRangeFields';

type Props = {
  initialFilter: EntryFilter;
  tags: Tag[];
  onApply: (filter: EntryFilter) => void;
  onDismiss: () => void;
};

export function FilterSheet({ initialFilter, tags, onApply, onDismiss }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const { type, categories = [], tagIds = [] } = filter;
  const changeFilter = (changes: EntryFilter) => setFilter({ ...filter, ...changes });
  const typeOptions = [
    { value: undefined, label: t('filters.allTypes') },
    ...ENTRY_TYPES.map((value) => ({ value, label: t(`entryTypes.${value}`) })),
  ];

  return (
    <Sheet
      title={t('filters.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('filters.clear')} onPress={() => onApply({})} />
          <Button
            variant="filled"
            label={t('filters.apply')}
            disabled={isDateRangeReversed(filter)}
            onPress={() => onApply(filter)}
          />
        </>
      }
    >
      <DateRangeFields range={filter} onChange={changeFilter} />
      <Section title={t('common.categories')}>
        <ChipGroup label={t('common.categories')}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              icon={CATEGORY_ICONS[category]}
              label={t(`categories.${category}`)}
              isSelected={categories.includes(category)}
              onPress={() => changeFilter({ categories: toggleItem(categories, category) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('common.type')}>
        <SegmentedControl
          label={t('common.type')}
          options={typeOptions}
          value={type}
          onChange={(value) => changeFilter({ type: value })}
        />
      </Section>
      {tags.length > 0 && (
        <Section title={t('tags.title')}>
          <TagChips
            tags={tags}
            selectedIds={tagIds}
            onChange={(selectedIds) => changeFilter({ tagIds: selectedIds })}
          />
        </Section>
      )}
    </Sheet>
  );
}
