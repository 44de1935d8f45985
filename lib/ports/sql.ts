import type { FileLocation } from './files';

export type SqlValue = string | number | null;

/** Not safe for concurrent use: lib/db serializes every call. */
export interface SqlConnection {
  /** Runs any number of statements, with no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. Rejects with SQLite's own error message. */
  executeQuery(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The SQLite binding under lib/db. It sets no pragmas on the journal. */
export interface SqlDriver<Connection extends SqlConnection = SqlConnection> {
  /** Opens the journal file, creating an empty one if none exists. */
  openJournalFile(): Promise<Connection>;
  openInMemory(): Promise<Connection>;
  /** Opens a writable temporary copy of `file`, which may be in WAL mode. `close` deletes the copy. */
  openTemporaryCopy(file: FileLocation): Promise<Connection>;
  /** Writes `source` with no free pages. Replaces `destination`; a failure leaves no partial file. */
  writeCompactCopy(source: Connection, destination: FileLocation): Promise<void>;
  /** Replaces all of `destination` atomically, with SQLite's backup API. */
  copyDatabase(source: Connection, destination: Connection): Promise<void>;
  /** Copies the journal file byte for byte. It must be closed, or checkpointed and idle. */
  copyJournalFile(destination: FileLocation): Promise<void>;
  /** Moves the closed journal file and its WAL, so the next `openJournalFile` starts empty. */
  moveJournalFile(destination: FileLocation): Promise<void>;
}
