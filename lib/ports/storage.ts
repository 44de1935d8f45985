import type { DateRange } from '@/lib/kakeibo/calendar';
import type { CurrencyCode } from '@/lib/kakeibo/currencies';

import type { FileLocation } from './files';
import type { Repository } from './repository';

/** Must not call the database that runs it: the call would wait in the queue behind itself. */
export type RepositoryTask<Result> = (repository: Repository) => Promise<Result>;

export type DatabaseState = {
  entryCount: number;
  /** Increases with every write transaction and restore. It is 0 until settings are saved. */
  revision: number;
};

/** An unvalidated file to restore. `header` holds its first 100 bytes. */
export type RestoreSource = { location: FileLocation; byteCount: number; header: Uint8Array };

export type JournalSummary = {
  entryCount: number;
  /** The number of months with a plan or an entry. */
  monthCount: number;
  /** The dates of the oldest and newest entries; null with no entries. */
  dateRange: DateRange | null;
  currencyCode: CurrencyCode;
};

/** An open journal file. All methods share one queue. */
export interface Database {
  runRead<Result>(task: RepositoryTask<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction<Result>(task: RepositoryTask<Result>): Promise<Result>;
  /** Works on every schema version, so it may be called before migrating. */
  getState(): Promise<DatabaseState>;
  /** Checkpoints the WAL, then writes a standalone copy. Throws `checkpointBlocked`. */
  writeCopy(destination: FileLocation): Promise<void>;
  /** Like `writeCopy`, with a destination derived from the exact state that is copied. */
  writeSnapshot(getDestination: (state: DatabaseState) => FileLocation): Promise<void>;
  /** Validates `source`, then replaces the whole journal with it atomically. */
  restoreFile(source: RestoreSource): Promise<void>;
  /** Replaces the journal with an empty one, leaving no old page in the file or the WAL. */
  eraseContent(): Promise<void>;
  close(): Promise<void>;
}

/** Wraps the migration of an existing journal. It must call `migrate`. */
export type MigrationWrapper = (database: Database, migrate: () => Promise<void>) => Promise<void>;

export type RecoveryOptions = {
  quarantineLocation: FileLocation;
  /** The recovered journal's revision is greater than this. */
  previousRevision: number;
};

export interface Storage {
  /** Opens and migrates the journal. A file that is refused is left unmodified. */
  openDatabase(wrapMigration: MigrationWrapper): Promise<Database>;
  /** Validates a temporary copy of `source`. Modifies neither `source` nor the journal. */
  inspectFile(source: RestoreSource): Promise<JournalSummary>;
  /** Validates `source`, quarantines the closed journal file, then creates one from `source`. */
  replaceJournalFile(source: RestoreSource, options: RecoveryOptions): Promise<void>;
  /** Copies the journal file byte for byte. It must be closed, or checkpointed and idle. */
  copyJournalFile(destination: FileLocation): Promise<void>;
}
