import { useTranslation } from 'react-i18next';

import { TagManager } from '@/components/tags/TagManager';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDeleteTag } from '@/hooks/useDeleteTag';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { listTags } from '@/lib/journal/tags';

export default function TagsRoute() {
  const { t } = useTranslation();
  const tags = useJournalQuery(listTags);
  const deleteTag = useDeleteTag();

  return (
    <ScrollScreen title={t('tags.title')} headerLeft={<BackButton />}>
      {tags ? <TagManager tags={tags} onDelete={deleteTag} /> : <Skeleton />}
    </ScrollScreen>
  );
}
