import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Journal } from '@/lib/journal/journal';
import { openJournal } from '@/lib/journal/open';
import { completeSetup } from '@/lib/journal/settings';
import { createNodeServices } from '@/test/support/nodeServices';
import { getJournalPath } from '@/test/support/nodeSqlDriver';

export type Seed = (journal: Journal) => Promise<unknown>;

/** Returns the bytes of a EUR journal, in WAL mode as on a phone, filled by the real use cases. */
export async function buildJournalFile(seed?: Seed, now?: string): Promise<Buffer> {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'misoka-e2e-'));
  const { journal } = await openJournal(createNodeServices(rootDirectory, now));
  await completeSetup(journal, { currencyCode: 'EUR', weekStart: 1 });
  await seed?.(journal);
  await journal.database.close();

  const bytes = fs.readFileSync(getJournalPath(rootDirectory));
  fs.rmSync(rootDirectory, { recursive: true });
  return bytes;
}

const USER_VERSION_OFFSET = 60;

/** Returns a journal that claims a schema version newer than the app's. */
export async function buildUnopenableJournalFile(): Promise<Buffer> {
  const bytes = await buildJournalFile();
  bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
  return bytes;
}
