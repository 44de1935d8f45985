import { getMonthOf, type Month } from '@/lib/kakeibo/calendar';
import type { DecimalCount } from '@/lib/kakeibo/currencies';
import { validateEntry, type Entry, type EntryInput } from '@/lib/kakeibo/entry';
import { assertInput, JournalError } from '@/lib/kakeibo/errors';
import type { Repository } from '@/lib/ports';

import { commitChange, getTimestamp, getToday, type Journal } from './journal';
import { ensureMonthsOpen, type ReopenOption } from './monthStatus';

/** A committed create, update or delete, with what `undoEntryChange` needs to revert it. */
export type EntryChange = {
  entryId: string;
  /** null when the change created the entry. */
  previousEntry: Entry | null;
  reopenedMonths: Month[];
  storedDecimals: DecimalCount;
};

function listEntryMonths(...entries: (EntryInput | null)[]): Month[] {
  return entries.filter((entry) => entry !== null).map((entry) => getMonthOf(entry.date));
}

async function requireEntry(repository: Repository, entryId: string): Promise<Entry> {
  const entry = await repository.getEntry(entryId);
  if (!entry) throw new JournalError('notFound', `No entry has id "${entryId}"`);
  return entry;
}

export function getEntry(journal: Journal, entryId: string): Promise<Entry | null> {
  return journal.database.runRead((repository) => repository.getEntry(entryId));
}

/** Creates an entry, or updates the one with `entryId`. */
export function saveEntry(
  journal: Journal,
  input: EntryInput,
  { entryId, reopenMonths }: ReopenOption & { entryId?: string } = {},
): Promise<EntryChange> {
  return commitChange(journal, async (repository) => {
    const timestamp = getTimestamp(journal);
    const settings = await repository.getSettings();
    const previousEntry = entryId ? await requireEntry(repository, entryId) : null;
    const entry: Entry = {
      ...validateEntry(input, {
        denomination: settings,
        today: getToday(journal),
        existingEntry: previousEntry,
      }),
      id: previousEntry?.id ?? journal.ids.generateId(),
      createdAt: previousEntry?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };

    const months = listEntryMonths(previousEntry, entry);
    const reopenedMonths = await ensureMonthsOpen(repository, months, { reopenMonths, timestamp });
    if (previousEntry) await repository.saveEntry(entry);
    else await repository.insertEntries([entry]);
    return {
      entryId: entry.id,
      previousEntry,
      reopenedMonths,
      storedDecimals: settings.storedDecimals,
    };
  });
}

export function deleteEntry(
  journal: Journal,
  entryId: string,
  { reopenMonths }: ReopenOption = {},
): Promise<EntryChange> {
  return commitChange(journal, async (repository) => {
    const timestamp = getTimestamp(journal);
    const { storedDecimals } = await repository.getSettings();
    const previousEntry = await requireEntry(repository, entryId);

    const months = listEntryMonths(previousEntry);
    const reopenedMonths = await ensureMonthsOpen(repository, months, { reopenMonths, timestamp });
    await repository.deleteEntry(entryId);
    return { entryId, previousEntry, reopenedMonths, storedDecimals };
  });
}

/** Restores the entry as it was, and closes again the months that `change` reopened. */
export function undoEntryChange(journal: Journal, change: EntryChange): Promise<void> {
  return commitChange(journal, async (repository) => {
    const { entryId, previousEntry } = change;
    const timestamp = getTimestamp(journal);
    const { storedDecimals } = await repository.getSettings();
    assertInput(
      storedDecimals === change.storedDecimals,
      `storedDecimals changed from ${change.storedDecimals} to ${storedDecimals} before the undo`,
    );
    const currentEntry = await repository.getEntry(entryId);
    await ensureMonthsOpen(repository, listEntryMonths(previousEntry, currentEntry), { timestamp });

    if (previousEntry) {
      const existingTagIds = (await repository.listTags()).map((tag) => tag.id);
      const tagIds = previousEntry.tagIds.filter((tagId) => existingTagIds.includes(tagId));
      await repository.saveEntry({ ...previousEntry, tagIds });
    } else {
      await repository.deleteEntry(entryId);
    }
    for (const month of change.reopenedMonths) {
      await repository.saveMonthStatus(month, 'closed', timestamp);
    }
  });
}
