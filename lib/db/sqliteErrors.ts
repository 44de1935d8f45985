import { DrizzleQueryError } from 'drizzle-orm';

import { JournalError, type JournalErrorCode } from '@/lib/kakeibo/errors';

// Matches SQLite's message text, the only part of an error that every binding preserves.
const CODES_BY_MESSAGE: [message: string, code: JournalErrorCode][] = [
  ['database or disk is full', 'storageFull'],
  ['file is not a database', 'notSqlite'],
  ['database disk image is malformed', 'corrupt'],
  ['malformed database schema', 'corrupt'],
  ['unsupported file format', 'corrupt'],
  // Raised by the driver's file operations.
  ['ENOSPC', 'storageFull'],
];

/** Rethrows `error` as a JournalError if its cause is one the user can act on. */
export function rethrowSqliteError(error: unknown): never {
  // Drizzle's wrapper message lists the bound parameters, which include the user's notes.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof JournalError) throw cause;

  const match = CODES_BY_MESSAGE.find(([message]) => String(cause).includes(message));
  if (!match) throw cause;
  const [message, code] = match;
  throw new JournalError(code, `SQLite: ${message}`, { cause });
}
