export type JournalErrorCode =
  | 'invalidInput'
  | 'notFound'
  | 'monthClosed'
  | 'duplicateTagName'
  | 'checkpointBlocked'
  | 'storageFull'
  | 'fileTooLarge'
  | 'notSqlite'
  | 'notJournal'
  | 'newerVersion'
  | 'truncated'
  | 'corrupt'
  | 'schemaMismatch'
  | 'invalidRows';

/** A failure with a known cause. The UI translates `code`; `message` is for developers. */
export class JournalError extends Error {
  readonly code: JournalErrorCode;

  constructor(code: JournalErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'JournalError';
    this.code = code;
  }
}

/** Thrown by a write to closed months whose caller did not pass `reopenMonths`. */
export class MonthClosedError extends JournalError {
  readonly months: string[];

  constructor(months: string[]) {
    super('monthClosed', `Months ${months.join(', ')} are closed and reopenMonths is not set`);
    this.months = months;
  }
}

export function assertInput(isValid: boolean, message: string): asserts isValid {
  if (!isValid) throw new JournalError('invalidInput', message);
}
