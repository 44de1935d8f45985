import { shiftDayByYears } from '@/lib/kakeibo/calendar';
import type { Entry } from '@/lib/kakeibo/entry';
import { foldCase } from '@/lib/kakeibo/text';

import { getToday, type Journal } from './journal';

const SCANNED_ENTRY_COUNT = 60;
const MAX_SUGGESTION_COUNT = 8;

/** Entries with one note are one suggestion; without a note, the amount tells them apart. */
function getSuggestionKey({ category, note, amountMinor }: Entry): string {
  return note === '' ? `${category}:amount:${amountMinor}` : `${category}:note:${foldCase(note)}`;
}

/** Lists the latest distinct entries of the past year whose note contains `noteText`. */
export async function listEntrySuggestions(journal: Journal, noteText: string): Promise<Entry[]> {
  const today = getToday(journal);
  const filter = { searchText: noteText, from: shiftDayByYears(today, -1), to: today };
  const recentEntries = await journal.database.runRead((repository) =>
    repository.searchEntries(filter, SCANNED_ENTRY_COUNT),
  );

  const suggestionsByKey = new Map<string, Entry>();
  for (const entry of recentEntries) {
    const key = getSuggestionKey(entry);
    if (!suggestionsByKey.has(key)) suggestionsByKey.set(key, entry);
  }
  return [...suggestionsByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
