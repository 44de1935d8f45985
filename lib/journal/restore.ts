import { JournalError } from '@/lib/kakeibo/errors';
import type { FileLocation, JournalServices, JournalSummary, RestoreSource } from '@/lib/ports';

import type { Journal } from './journal';
import { runWithSnapshot, type Snapshot } from './snapshots';

export const MAX_DATABASE_BYTE_COUNT = 500 * 1024 * 1024;
const HEADER_BYTE_COUNT = 100;

/** A file that passed validation, with what the user sees before confirming. */
export type RestorePreview = JournalSummary & { location: FileLocation };

/** Throws `notFound` or `fileTooLarge` before reading any of the file. */
export async function readRestoreSource(
  { files }: JournalServices,
  location: FileLocation,
): Promise<RestoreSource> {
  // The system may purge a picked file, and a snapshot may be pruned, after it is listed.
  const fileNames = await files.listFileNames(location.directory);
  if (!fileNames.includes(location.name)) {
    throw new JournalError('notFound', `${location.directory} has no file "${location.name}"`);
  }
  const byteCount = await files.getByteCount(location);
  if (byteCount > MAX_DATABASE_BYTE_COUNT) {
    throw new JournalError(
      'fileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_DATABASE_BYTE_COUNT}`,
    );
  }
  return { location, byteCount, header: await files.readBytes(location, HEADER_BYTE_COUNT) };
}

async function previewFile(
  services: JournalServices,
  location: FileLocation,
): Promise<RestorePreview> {
  const source = await readRestoreSource(services, location);
  return { ...(await services.storage.inspectFile(source)), location };
}

/** Deletes the private copy of a picked file, and keeps a snapshot. Never rejects. */
export async function discardRestorePreview(
  { files }: JournalServices,
  { location }: Pick<RestorePreview, 'location'>,
): Promise<void> {
  // A cleanup failure must not replace the outcome of the restore.
  if (location.directory === 'imports') await files.deleteFile(location).catch(() => undefined);
}

/** Opens the file picker and validates the file. Resolves to null when the user cancels. */
export async function pickRestoreFile(services: JournalServices): Promise<RestorePreview | null> {
  const pickedFile = await services.filePicker.pickFile();
  if (!pickedFile) return null;
  try {
    return await previewFile(services, pickedFile.location);
  } catch (error) {
    await discardRestorePreview(services, pickedFile);
    throw error;
  }
}

export function previewSnapshot(
  services: JournalServices,
  snapshot: Snapshot,
): Promise<RestorePreview> {
  return previewFile(services, snapshot.location);
}

/** Replaces the journal after a snapshot. Discards `preview` on success and on failure. */
export async function restoreJournal(journal: Journal, preview: RestorePreview): Promise<void> {
  try {
    const source = await readRestoreSource(journal, preview.location);
    await runWithSnapshot(journal, 'restore', async () => {
      await journal.database.restoreFile(source);
      journal.announceChange();
    });
  } finally {
    await discardRestorePreview(journal, preview);
  }
}
