import { eq } from 'drizzle-orm';

import { getTagNameKey } from '@/lib/kakeibo/tag';
import { foldForSearch } from '@/lib/kakeibo/text';
import type { TagRepository } from '@/lib/ports';

import { selectRows, type Orm } from '../orm';
import { entryTags, tags } from '../schema';

type TagRow = [id: string, name: string, emoji: string, createdAt: string];

export function createTagQueries(orm: Orm): TagRepository {
  const selectTags = orm
    .select({ id: tags.id, name: tags.name, emoji: tags.emoji, createdAt: tags.createdAt })
    .from(tags)
    .orderBy(tags.nameKey)
    .prepare();

  return {
    async listTags() {
      // SQLite's byte order would put "école" after "zoo".
      const rows = await selectRows<TagRow>(selectTags);
      return rows
        .map(([id, name, emoji, createdAt]) => ({
          tag: { id, name, emoji, createdAt },
          sortKey: foldForSearch(name),
        }))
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
