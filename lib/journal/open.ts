import { JournalError } from '@/lib/kakeibo/errors';
import type { Settings } from '@/lib/kakeibo/settings';
import type { JournalServices } from '@/lib/ports';

import { createJournal, type Journal } from './journal';
import { getSettings } from './settings';
import { runWithSnapshot } from './snapshots';

export type OpenedJournal = { journal: Journal; settings: Settings };

/** Erase clears the quarantine, so only an interrupted recovery leaves it beside an empty journal. */
export async function isRecoveryInterrupted({ database, files }: Journal): Promise<boolean> {
  const { revision } = await database.getState();
  const quarantinedNames = await files.listFileNames('quarantine');
  return revision === 0 && quarantinedNames.length > 0;
}

export async function openJournal(services: JournalServices): Promise<OpenedJournal> {
  const database = await services.storage.openDatabase((outdatedDatabase, migrate) =>
    runWithSnapshot(createJournal(services, outdatedDatabase), 'migration', migrate),
  );
  const journal = createJournal(services, database);
  try {
    const settings = await getSettings(journal);
    if (!settings.onboarded && (await isRecoveryInterrupted(journal))) {
      throw new JournalError('corrupt', 'The journal was moved to quarantine and not replaced');
    }
    return { journal, settings };
  } catch (error) {
    await database.close();
    throw error;
  }
}
