import { eq, getTableColumns } from 'drizzle-orm';

import { getTagNameKey } from '@/lib/kakeibo/tag';
import { foldForSearch } from '@/lib/kakeibo/text';
import type { TagRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { entryTags, tags } from '../schema';

export function createTagQueries(orm: Orm): TagRepository {
  const { nameKey, ...tagColumns } = getTableColumns(tags);
  const selectTags = orm.select(tagColumns).from(tags).orderBy(nameKey).prepare();

  return {
    async listTags() {
      // SQLite's byte order would put "école" after "zoo".
      const rows = await selectTags.all();
      return rows
        .map((tag) => ({ tag, sortKey: foldForSearch(tag.name) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ tag }) => tag);
    },

    countTaggedEntries: async (tagId) => orm.$count(entryTags, eq(entryTags.tagId, tagId)),

    async saveTag(tag) {
      const row = { ...tag, nameKey: getTagNameKey(tag.name) };
      await orm.insert(tags).values(row).onConflictDoUpdate({ target: tags.id, set: row });
    },

    async deleteTag(tagId) {
      await orm.delete(entryTags).where(eq(entryTags.tagId, tagId));
      await orm.delete(tags).where(eq(tags.id, tagId));
    },
  };
}
