import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import type { Tag } from '@/lib/kakeibo/tag';

import { TagChips } from './TagChips';
import { TagDialog } from './TagDialog';

type Props = { tags: Tag[]; selectedIds: string[]; onChange: (tagIds: string[]) => void };

export function TagPicker({ tags, selectedIds, onChange }: Props) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  function selectNewTag(tag: Tag) {
    setIsCreating(false);
    onChange([...selectedIds, tag.id]);
  }

  return (
    <View style={[sharedStyles.stack, sharedStyles.rowPadding]}>
      <Typography variant="caption">{t('tags.title')}</Typography>
      <TagChips tags={tags} selectedIds={selectedIds} onChange={onChange}>
        <Chip icon="plus" label={t('tags.new')} onPress={() => setIsCreating(true)} />
      </TagChips>
      {isCreating && (
        <TagDialog allTags={tags} onSaved={selectNewTag} onDismiss={() => setIsCreating(false)} />
      )}
    </View>
  );
}
