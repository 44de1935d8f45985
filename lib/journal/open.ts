import type { Settings } from '@/lib/kakeibo/settings';
import type { JournalServices } from '@/lib/ports';

import { createJournal, type Journal } from './journal';
import { getSettings } from './settings';
import { runWithSnapshot } from './snapshots';

export type OpenedJournal = { journal: Journal; settings: Settings };

export async function openJournal(services: JournalServices): Promise<OpenedJournal> {
  const database = await services.storage.openDatabase((outdatedDatabase, migrate) =>
    runWithSnapshot(createJournal(services, outdatedDatabase), 'migration', migrate),
  );
  const journal = createJournal(services, database);
  try {
    return { journal, settings: await getSettings(journal) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
