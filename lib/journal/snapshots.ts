import pLimit from 'p-limit';

import { toDay } from '@/lib/kakeibo/calendar';
import { JournalError } from '@/lib/kakeibo/errors';
import type { DatabaseState, FileLocation, JournalServices } from '@/lib/ports';

import { getToday, type Journal } from './journal';

const SNAPSHOT_REASONS = ['daily', 'restore', 'import', 'migration', 'currency'] as const;
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

export type Snapshot = DatabaseState & {
  location: FileLocation;
  /** Orders snapshots. `createdAt` cannot, because the user may set the clock back. */
  sequenceNumber: number;
  reason: SnapshotReason;
  createdAt: Date;
};

const MAX_DAILY_SNAPSHOT_COUNT = 7;
const MAX_OTHER_SNAPSHOT_COUNT = 3;

/** Serializes the tasks that modify the snapshots directory, which span several database calls. */
export const runWithSnapshotLock = pLimit(1);

// The file name carries the metadata, so listing works when the journal itself does not open.
function formatFileName(snapshot: Omit<Snapshot, 'location'>): string {
  const { sequenceNumber, reason, createdAt, entryCount, revision } = snapshot;
  return `${sequenceNumber}-${reason}-${createdAt.getTime()}-${entryCount}-${revision}.db`;
}

function parseFileName(name: string): Snapshot | null {
  const match = /^(\d+)-([a-z]+)-(\d+)-(\d+)-(\d+)\.db$/.exec(name);
  const reason = SNAPSHOT_REASONS.find((candidate) => candidate === match?.[2]);
  if (!match || !reason) return null;
  return {
    location: { directory: 'snapshots', name },
    sequenceNumber: Number(match[1]),
    reason,
    createdAt: new Date(Number(match[3])),
    entryCount: Number(match[4]),
    revision: Number(match[5]),
  };
}

/** Newest first. */
export async function listSnapshots({
  files,
}: Pick<JournalServices, 'files'>): Promise<Snapshot[]> {
  const fileNames = await files.listFileNames('snapshots');
  return fileNames
    .map(parseFileName)
    .filter((snapshot) => snapshot !== null)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** The names sort chronologically. */
export function generateQuarantineLocation({ clock }: JournalServices): FileLocation {
  return { directory: 'quarantine', name: `misoka-damaged-${clock.getNow().getTime()}.db` };
}

async function createSnapshot(journal: Journal, reason: SnapshotReason): Promise<void> {
  const { revision, entryCount } = await journal.database.getState();
  const [latestSnapshot] = await listSnapshots(journal);
  const isJournalEmpty = revision === 0 && entryCount === 0;
  // Failed operations do not prune, so each retry would otherwise add an identical file.
  const isDuplicate =
    latestSnapshot?.reason === reason &&
    latestSnapshot.revision === revision &&
    latestSnapshot.entryCount === entryCount;
  if (isJournalEmpty || isDuplicate) return;

  const sequenceNumber = (latestSnapshot?.sequenceNumber ?? 0) + 1;
  await journal.database.writeSnapshot((state) => ({
    directory: 'snapshots',
    name: formatFileName({ ...state, sequenceNumber, reason, createdAt: journal.clock.getNow() }),
  }));
}

async function pruneSnapshots(journal: Journal): Promise<void> {
  const snapshots = await listSnapshots(journal);
  const expiredSnapshots = [
    ...snapshots.filter(({ reason }) => reason === 'daily').slice(MAX_DAILY_SNAPSHOT_COUNT),
    ...snapshots.filter(({ reason }) => reason !== 'daily').slice(MAX_OTHER_SNAPSHOT_COUNT),
  ];
  for (const { location } of expiredSnapshots) await journal.files.deleteFile(location);
}

/**
 * Takes a snapshot, runs `operation`, and prunes old snapshots only if it succeeded. `operation`
 * runs under the snapshot lock, so it must not take a snapshot itself.
 */
export function runWithSnapshot<Result>(
  journal: Journal,
  reason: Exclude<SnapshotReason, 'daily'>,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithSnapshotLock(async () => {
    try {
      await createSnapshot(journal, reason);
    } catch (error) {
      // SQLite cannot copy a journal with corrupt pages, and a restore is the way to repair one.
      const isCorrupt = error instanceof JournalError && error.code === 'corrupt';
      if (reason !== 'restore' || !isCorrupt) throw error;
      await journal.storage.copyJournalFile(generateQuarantineLocation(journal));
    }
    const result = await operation();
    // `operation` is committed, so a pruning failure must not reject. The next prune retries.
    await pruneSnapshots(journal).catch(() => undefined);
    return result;
  });
}

export function createDailySnapshotIfDue(journal: Journal): Promise<void> {
  return runWithSnapshotLock(async () => {
    const latestDaily = (await listSnapshots(journal)).find(({ reason }) => reason === 'daily');
    if (latestDaily && toDay(latestDaily.createdAt) === getToday(journal)) return;
    const { revision } = await journal.database.getState();
    if (revision === (latestDaily?.revision ?? 0)) return;

    await createSnapshot(journal, 'daily');
    await pruneSnapshots(journal);
  });
}
