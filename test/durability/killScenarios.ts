// Loaded both by Jest and by the child process, so it uses no Jest global.
import fs from 'node:fs';
import path from 'node:path';

import bundledMigrations from '@/lib/db/migrations/scripts.json';
import { createStorage } from '@/lib/db/storage';
import { saveEntry } from '@/lib/journal/entries';
import { analyzeImport, pickCsvFile, previewImport } from '@/lib/journal/import';
import { commitImport } from '@/lib/journal/importCommit';
import { openJournal } from '@/lib/journal/open';
import { pickRestoreFile, restoreJournal } from '@/lib/journal/restore';
import { listTags } from '@/lib/journal/tags';
import { parseValues } from '@/lib/kakeibo/csv/values';
import { buildExpense } from '@/test/support/builders';
import { createNodeServices } from '@/test/support/nodeServices';

export const RESTORE_FILE_NAME = 'restore-source.db';
const SAVE_COUNT = 20;
const IMPORT_ROW_COUNT = 3000;

// Not idempotent, so applying it partially or twice changes the result.
const TEST_MIGRATION = `
  update entries set amount_minor = amount_minor + 1;
  alter table entries add memo text;
  update entries set memo = note || note`;

/** Ids and the clock are deterministic, so equal steps produce equal tables in any process. */
function createDeterministicServices(rootDirectory: string) {
  const services = createNodeServices(rootDirectory);
  let idCount = 0;
  services.ids.generateId = () => `id-${idCount++}`;
  return services;
}

export async function previewGeneratedCsv(journal, notePrefix: string, rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `2027-01-10,expense,needs,${index + 1}.50,EUR,Groceries,${notePrefix} ${index}`,
  );
  const header = 'date,type,category,amount,currency,tags,note';
  journal.filePicker.setNextFile('entries.csv', [header, ...rows].join('\r\n'));
  const { table } = await pickCsvFile(journal);
  const file = await parseValues(await analyzeImport(journal, table));
  return previewImport(journal, file);
}

/** Each scenario prepares its input and returns its steps. Every step must be atomic. */
const SCENARIOS = {
  async saves(services) {
    const { journal } = await openJournal(services);
    const tagIds = (await listTags(journal)).map((tag) => tag.id);
    return Array(SAVE_COUNT).fill(() => saveEntry(journal, buildExpense({ tagIds })));
  },

  async import(services) {
    const { journal } = await openJournal(services);
    const preview = await previewGeneratedCsv(journal, 'Imported', IMPORT_ROW_COUNT);
    return [() => commitImport(journal, preview)];
  },

  async restore(services) {
    const { journal } = await openJournal(services);
    const bytes = fs.readFileSync(path.join(services.rootDirectory, RESTORE_FILE_NAME));
    services.filePicker.setNextFile(RESTORE_FILE_NAME, bytes);
    const preview = await pickRestoreFile(journal);
    return [() => restoreJournal(journal, preview)];
  },

  async migration(services) {
    const migrations = [...bundledMigrations, TEST_MIGRATION];
    const storage = createStorage(services.driver, services.ids, migrations);
    return [() => openJournal({ ...services, storage })];
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Calls `onProgress` with 0 before the first step, then with the count after each step. */
export async function runScenario(
  scenarioName: string,
  rootDirectory: string,
  onProgress: (confirmedCount: number) => void,
): Promise<void> {
  const steps = await SCENARIOS[scenarioName](createDeterministicServices(rootDirectory));
  onProgress(0);
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    onProgress(index + 1);
  }
}
