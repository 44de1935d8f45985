import type { FileLocation } from './files';
import type { Repository } from './repository';

/** Must not call the database that runs it: the call would wait in the queue behind itself. */
export type RepositoryTask<Result> = (repository: Repository) => Promise<Result>;

export type DatabaseState = {
  entryCount: number;
  /** Incremented by every write transaction. */
  revision: number;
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
  close(): Promise<void>;
}

/** Wraps the migration of an existing journal. It must call `migrate`. */
export type MigrationWrapper = (database: Database, migrate: () => Promise<void>) => Promise<void>;

export interface Storage {
  /** Opens and migrates the journal. A file that is refused is left unmodified. */
  openDatabase(wrapMigration: MigrationWrapper): Promise<Database>;
}
