import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { toggleItem } from '@/components/ui/toggleItem';
import type { Tag } from '@/lib/kakeibo/tag';

import { formatTag } from './formatTag';

type Props = {
  tags: Tag[];
  selectedIds: string[];
  onChange: (tagIds: string[]) => void;
  children?: ReactNode;
};

export function TagChips({ tags, selectedIds, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('tags.title')}>
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          role="checkbox"
          label={formatTag(tag)}
          isSelected={selectedIds.includes(tag.id)}
          onPress={() => onChange(toggleItem(selectedIds, tag.id))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
