import { JournalError } from '@/lib/kakeibo/errors';
import { validateTag, type Tag, type TagInput } from '@/lib/kakeibo/tag';

import { commitChange, getTimestamp, type Journal } from './journal';

export function listTags(journal: Journal): Promise<Tag[]> {
  return journal.database.runRead((repository) => repository.listTags());
}

export function countTaggedEntries(journal: Journal, tagId: string): Promise<number> {
  return journal.database.runRead((repository) => repository.countTaggedEntries(tagId));
}

/** Creates a tag, or updates the one with `tagId`. */
export function saveTag(journal: Journal, input: TagInput, tagId?: string): Promise<Tag> {
  return commitChange(journal, async (repository) => {
    const tags = await repository.listTags();
    const existingTag = tags.find((tag) => tag.id === tagId);
    if (tagId && !existingTag) throw new JournalError('notFound', `No tag has id "${tagId}"`);

    const otherTags = tags.filter((tag) => tag !== existingTag);
    const tag: Tag = {
      ...validateTag(input, otherTags),
      id: existingTag?.id ?? journal.ids.generateId(),
      createdAt: existingTag?.createdAt ?? getTimestamp(journal),
    };
    await repository.saveTag(tag);
    return tag;
  });
}

export function deleteTag(journal: Journal, tagId: string): Promise<void> {
  return commitChange(journal, (repository) => repository.deleteTag(tagId));
}
