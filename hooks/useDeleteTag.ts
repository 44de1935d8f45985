import { useTranslation } from 'react-i18next';

import { countTaggedEntries, deleteTag } from '@/lib/journal/tags';
import type { Tag } from '@/lib/kakeibo/tag';

import { useAction } from './useAction';
import { useRequestConfirmation } from './useConfirm';
import { useJournal } from './useJournal';
import { useShowToast } from './useToast';

export function useDeleteTag(): (tag: Tag) => void {
  const { t } = useTranslation();
  const journal = useJournal();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { runAction } = useAction();

  return (tag) =>
    runAction(async () => {
      const count = await countTaggedEntries(journal, tag.id);
      const isConfirmed = await requestConfirmation({
        title: t('tags.deleteTitle', { name: tag.name }),
        message: count === 0 ? t('tags.deleteUnused') : t('tags.deleteMessage', { count }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteTag(journal, tag.id);
      showToast({ message: t('tags.deleted') });
    });
}
