import { getMonthOf, type Month } from '@/lib/kakeibo/calendar';
import { forEachBatch, forEachInBatches } from '@/lib/kakeibo/csv/batches';
import type { ImportCandidate } from '@/lib/kakeibo/csv/candidates';
import type { ImportPreview } from '@/lib/kakeibo/csv/preview';
import type { DecimalCount } from '@/lib/kakeibo/currencies';
import type { Entry } from '@/lib/kakeibo/entry';
import { RESCALE_FACTOR, rescaleAmount } from '@/lib/kakeibo/money';
import { DEFAULT_TAG_EMOJI, getTagNameKey } from '@/lib/kakeibo/tag';
import type { Repository } from '@/lib/ports';

import { commitChange, getTimestamp, type Journal } from './journal';
import { ensureMonthsOpen, type ReopenOption } from './monthStatus';
import { runWithSnapshot } from './snapshots';

export type CommitOptions = ReopenOption & {
  /** The ids of the candidates to import. Defaults to the preview's `defaultSelection`. */
  selection?: ReadonlySet<number>;
  onProgress?: (writtenCount: number, totalCount: number) => void;
  signal?: Pick<AbortSignal, 'aborted'>;
};

/** `stale`: the journal's currency or entry count changed after the preview was built. */
type RollbackStatus = 'cancelled' | 'stale';

export type ImportOutcome =
  { status: 'imported'; entryCount: number; reopenedMonths: Month[] } | { status: RollbackStatus };

/** Rolls the transaction back for a reason that is not a failure. */
class RollbackError extends Error {
  readonly status: RollbackStatus;

  constructor(status: RollbackStatus) {
    super(`Import rolled back with status "${status}"`);
    this.status = status;
  }
}

/** The selected candidates, with their distinct months and tag names. */
type SelectedRows = Pick<ImportPreview, 'candidates' | 'denomination'> & {
  months: Month[];
  tagNames: string[];
};

async function collectSelectedRows(
  preview: ImportPreview,
  selection: ReadonlySet<number>,
): Promise<SelectedRows> {
  const candidates: ImportCandidate[] = [];
  const months = new Set<Month>();
  const tagNames = new Set<string>();
  await forEachInBatches(preview.candidates, (candidate) => {
    if (!selection.has(candidate.id)) return;
    candidates.push(candidate);
    months.add(getMonthOf(candidate.date));
    for (const name of candidate.tagNames) tagNames.add(name);
  });
  const { denomination } = preview;
  return { candidates, denomination, months: [...months], tagNames: [...tagNames] };
}

async function isPreviewStale(repository: Repository, preview: ImportPreview): Promise<boolean> {
  const { currencyCode } = await repository.getSettings();
  const entryCount = await repository.countEntries();
  return (
    currencyCode !== preview.denomination.currencyCode || entryCount !== preview.journalEntryCount
  );
}

/** Widens the journal's decimals if a candidate needs them, and returns the resulting count. */
async function ensureDecimals(
  repository: Repository,
  candidates: ImportCandidate[],
  candidateDecimals: DecimalCount,
): Promise<DecimalCount> {
  const settings = await repository.getSettings();
  const needsWidening =
    candidateDecimals > settings.storedDecimals &&
    candidates.some(({ amountMinor }) => amountMinor % RESCALE_FACTOR !== 0);
  if (!needsWidening) return settings.storedDecimals;

  await repository.rescaleAmounts(candidateDecimals);
  await repository.saveSettings({ ...settings, storedDecimals: candidateDecimals });
  return candidateDecimals;
}

/** Creates the tags that the journal lacks, and returns the id for every name in `tagNames`. */
async function ensureTags(
  journal: Journal,
  repository: Repository,
  tagNames: string[],
): Promise<Map<string, string>> {
  const existingTags = await repository.listTags();
  const idsByKey = new Map(existingTags.map((tag) => [getTagNameKey(tag.name), tag.id]));
  const idsByName = new Map<string, string>();
  const createdAt = getTimestamp(journal);

  for (const name of tagNames) {
    const key = getTagNameKey(name);
    let id = idsByKey.get(key);
    if (id === undefined) {
      id = journal.ids.generateId();
      await repository.saveTag({ id, name, emoji: DEFAULT_TAG_EMOJI, createdAt });
      idsByKey.set(key, id);
    }
    idsByName.set(name, id);
  }
  return idsByName;
}

async function writeCandidates(
  journal: Journal,
  repository: Repository,
  { candidates, denomination, months, tagNames }: SelectedRows,
  { reopenMonths, onProgress, signal }: CommitOptions,
): Promise<ImportOutcome> {
  const timestamp = getTimestamp(journal);
  const reopenedMonths = await ensureMonthsOpen(repository, months, { reopenMonths, timestamp });
  const storedDecimals = await ensureDecimals(repository, candidates, denomination.storedDecimals);
  const tagIdsByName = await ensureTags(journal, repository, tagNames);

  // A day's entries sort by createdAt. Rows are 1 ms apart and end now, before any later save.
  const firstCreatedTime = Date.parse(timestamp) - candidates.length + 1;
  const buildEntry = (candidate: ImportCandidate, index: number): Entry => ({
    id: journal.ids.generateId(),
    type: candidate.type,
    amountMinor: rescaleAmount(candidate.amountMinor, denomination.storedDecimals, storedDecimals),
    category: candidate.category,
    date: candidate.date,
    note: candidate.note,
    tagIds: candidate.tagNames.flatMap((name) => tagIdsByName.get(name) ?? []),
    createdAt: new Date(firstCreatedTime + index).toISOString(),
    updatedAt: timestamp,
  });

  await forEachBatch(candidates, async (batch, startIndex) => {
    await repository.insertEntries(
      batch.map((candidate, index) => buildEntry(candidate, startIndex + index)),
    );
    onProgress?.(startIndex + batch.length, candidates.length);
    if (signal?.aborted) throw new RollbackError('cancelled');
  });
  return { status: 'imported', entryCount: candidates.length, reopenedMonths };
}

/**
 * Takes a snapshot, then writes the selected rows in one transaction. Throws MonthClosedError if
 * one of them is in a closed month and `reopenMonths` is not set.
 */
export async function commitImport(
  journal: Journal,
  preview: ImportPreview,
  options: CommitOptions = {},
): Promise<ImportOutcome> {
  const { selection = preview.defaultSelection } = options;
  const rows = await collectSelectedRows(preview, selection);
  if (rows.candidates.length === 0)
    return { status: 'imported', entryCount: 0, reopenedMonths: [] };

  try {
    return await runWithSnapshot(journal, 'import', () =>
      commitChange(journal, async (repository) => {
        if (await isPreviewStale(repository, preview)) throw new RollbackError('stale');
        return writeCandidates(journal, repository, rows, options);
      }),
    );
  } catch (error) {
    if (error instanceof RollbackError) return { status: error.status };
    throw error;
  }
}
