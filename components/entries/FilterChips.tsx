import { useTranslation } from 'react-i18next';

import { formatTag } from '@/components/tags/formatTag';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { toggleItem } from '@/components/ui/toggleItem';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import { countConditions, type EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { Tag } from '@/lib/kakeibo/tag';

type Props = {
  filter: EntryFilter;
  tags: Tag[];
  onChange: (changes: EntryFilter) => void;
  onOpenSheet: () => void;
};

export function FilterChips({ filter, tags, onChange, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatDateRange } = useFormats();
  const { from, to, type, categories = [], tagIds = [] } = filter;
  const conditionCount = countConditions(filter);

  function describeDates(): string | undefined {
    if (from && to) return formatDateRange({ from, to });
    if (from) return t('filters.since', { date: formatDay(from) });
    if (to) return t('filters.until', { date: formatDay(to) });
  }

  function renderRemovableChip(label: string, removal: EntryFilter) {
    return (
      <Chip
        key={label}
        isSelected
        label={label}
        accessibleName={t('filters.remove', { name: label })}
        trailingIcon="close"
        onPress={() => onChange(removal)}
      />
    );
  }

  const datesLabel = describeDates();
  return (
    <ChipGroup>
      <Chip
        icon="filter-variant"
        label={joinFacts(t('filters.title'), conditionCount > 0 && String(conditionCount))}
        onPress={onOpenSheet}
      />
      {datesLabel && renderRemovableChip(datesLabel, { from: undefined, to: undefined })}
      {type && renderRemovableChip(t(`entryTypes.${type}`), { type: undefined })}
      {categories.map((category) =>
        renderRemovableChip(t(`categories.${category}`), {
          categories: toggleItem(categories, category),
        }),
      )}
      {tags
        .filter((tag) => tagIds.includes(tag.id))
        .map((tag) => renderRemovableChip(formatTag(tag), { tagIds: toggleItem(tagIds, tag.id) }))}
    </ChipGroup>
  );
}
