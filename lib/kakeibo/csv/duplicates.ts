import type { EntryInput } from '../entry';
import { forEachInBatches } from './batches';

type EntryFields = Omit<EntryInput, 'tagIds'>;

/**
 * Pairs each existing entry with at most one candidate of equal date, type, amount and note, and
 * returns the paired candidates. `convertAmount` converts an entry's amount to the candidates' unit.
 */
export async function findDuplicates<Candidate extends EntryFields>(
  candidates: readonly Candidate[],
  entries: readonly EntryFields[],
  convertAmount: (amountMinor: number) => number,
): Promise<Set<Candidate>> {
  const duplicates = new Set<Candidate>();
  const pairedEntries = new Set<EntryFields>();

  async function pairEntries(groupField: 'category' | 'type'): Promise<void> {
    if (pairedEntries.size === entries.length) return;
    const getKey = (entry: EntryFields, amountMinor: number) =>
      `${entry.date}|${entry[groupField]}|${amountMinor}|${entry.note}`;

    const entriesByKey = new Map<string, EntryFields[]>();
    await forEachInBatches(entries, (entry) => {
      if (pairedEntries.has(entry)) return;
      const key = getKey(entry, convertAmount(entry.amountMinor));
      const equalEntries = entriesByKey.get(key);
      if (equalEntries) equalEntries.push(entry);
      else entriesByKey.set(key, [entry]);
    });
    await forEachInBatches(candidates, (candidate) => {
      if (duplicates.has(candidate)) return;
      const entry = entriesByKey.get(getKey(candidate, candidate.amountMinor))?.pop();
      if (!entry) return;
      pairedEntries.add(entry);
      duplicates.add(candidate);
    });
  }

  // Equal categories pair first. The second pass finds entries imported under another assignment.
  await pairEntries('category');
  await pairEntries('type');
  return duplicates;
}
