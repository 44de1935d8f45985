import { JournalError } from '@/lib/kakeibo/errors';
import type { RestoreSource } from '@/lib/ports';

// The header layout is specified at https://www.sqlite.org/fileformat.html.
const MAGIC_STRING = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const WRITE_VERSION_OFFSET = 18;
const PAGE_COUNT_OFFSET = 28;
const MIN_PAGE_SIZE = 512;
const MAX_PAGE_SIZE = 65_536;
const MAX_WRITE_VERSION = 2;

/** Tells a truncated file from a corrupt one, which SQLite reports with the same error. */
export function assertValidHeader({ header, byteCount }: RestoreSource): void {
  if (String.fromCharCode(...header.subarray(0, MAGIC_STRING.length)) !== MAGIC_STRING) {
    throw new JournalError('notSqlite', 'The header lacks the SQLite magic string');
  }
  if (byteCount < MIN_PAGE_SIZE) {
    throw new JournalError('truncated', `byteCount ${byteCount} is less than one page`);
  }

  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const writeVersion = view.getUint8(WRITE_VERSION_OFFSET);
  if (writeVersion > MAX_WRITE_VERSION) {
    throw new JournalError('corrupt', `Write version ${writeVersion} makes the file read-only`);
  }

  // The 16-bit field encodes MAX_PAGE_SIZE as 1.
  const encodedPageSize = view.getUint16(PAGE_SIZE_OFFSET);
  const pageSize = encodedPageSize === 1 ? MAX_PAGE_SIZE : encodedPageSize;
  const expectedByteCount = pageSize * view.getUint32(PAGE_COUNT_OFFSET);
  if (byteCount < expectedByteCount) {
    throw new JournalError(
      'truncated',
      `byteCount ${byteCount} is less than the ${expectedByteCount} that the header declares`,
    );
  }
}
