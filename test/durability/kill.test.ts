import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

import BetterSqlite from 'better-sqlite3';
import fc from 'fast-check';

import { commitImport } from '@/lib/journal/importCommit';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { createTestServices, openTestJournal } from '@/test/support/testJournal';

import { dumpJournal, writeJournalCopy } from './databaseFiles';
import {
  previewGeneratedCsv,
  RESTORE_FILE_NAME,
  runScenario,
  SCENARIO_NAMES,
} from './killScenarios';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 4);
const KILLS_PER_SCENARIO = Math.ceil(KILL_COUNT / SCENARIO_NAMES.length);
const TIMEOUT_MS = 60_000 + KILLS_PER_SCENARIO * 10_000;
const INITIAL_ENTRY_COUNT = 1000;
// Above 100, so kills still reach the commit when a run is slower than the measured one.
const MAX_DELAY_PERCENTAGE = 125;

async function openJournalWithEntries(notePrefix) {
  const journal = await openTestJournal();
  await commitImport(journal, await previewGeneratedCsv(journal, notePrefix, INITIAL_ENTRY_COUNT));
  return journal;
}

/** Returns a directory with a closed journal and the export of a different journal. */
async function createTemplateDirectory() {
  const { database, rootDirectory } = await openJournalWithEntries('Existing');
  await database.close();
  const exportPath = await writeJournalCopy(await openJournalWithEntries('Restored'));
  fs.copyFileSync(exportPath, path.join(rootDirectory, RESTORE_FILE_NAME));
  return rootDirectory;
}

function cloneDirectory(templateDirectory) {
  const { rootDirectory } = createTestServices();
  fs.cpSync(templateDirectory, rootDirectory, { recursive: true });
  return rootDirectory;
}

/** Hashes the integrity check result, the schema version and every row. */
function hashJournal(rootDirectory) {
  const database = new BetterSqlite(getJournalPath(rootDirectory));
  const pragmaResults = ['integrity_check', 'user_version'].map((name) => database.pragma(name));
  database.close();
  const state = JSON.stringify([pragmaResults, dumpJournal({ rootDirectory })]);
  return createHash('sha256').update(state).digest('hex');
}

/** Sends SIGKILL `killDelayMs` after the first step starts, or never if it is undefined. */
async function runChild(scenarioName, rootDirectory, killDelayMs?: number) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'killChild.ts'), scenarioName, rootDirectory],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const progressTimes = [];
  let killTimer;
  readline.createInterface({ input: child.stdout }).on('line', () => {
    progressTimes.push(performance.now());
    if (killDelayMs !== undefined)
      killTimer ??= setTimeout(() => child.kill('SIGKILL'), killDelayMs);
  });
  const [exitCode, signal] = await once(child, 'close');
  clearTimeout(killTimer);
  if (exitCode !== 0 && signal !== 'SIGKILL') {
    throw new Error(`Child process failed with exit code ${exitCode} and signal ${signal}`);
  }
  return {
    isKilled: signal === 'SIGKILL',
    confirmedCount: progressTimes.length - 1,
    durationMs: progressTimes.at(-1) - progressTimes[0],
  };
}

test.each(SCENARIO_NAMES)(
  'SIGKILL during %s keeps every confirmed step, and all or none of the next',
  async (scenarioName) => {
    const templateDirectory = await createTemplateDirectory();
    const referenceDirectory = cloneDirectory(templateDirectory);
    const expectedHashes = [];
    await runScenario(scenarioName, referenceDirectory, () => {
      expectedHashes.push(hashJournal(referenceDirectory));
    });
    expect(new Set(expectedHashes).size).toBe(expectedHashes.length);

    // The duration only scales the delays. No assertion depends on when a kill occurs.
    const { durationMs } = await runChild(scenarioName, cloneDirectory(templateDirectory));
    const delayPercentages = fc.sample(fc.noBias(fc.nat(MAX_DELAY_PERCENTAGE)), KILLS_PER_SCENARIO);
    const outcomeCounts = { rolledBack: 0, committed: 0, killedAfterLastStep: 0, notKilled: 0 };

    for (const delayPercentage of delayPercentages) {
      const rootDirectory = cloneDirectory(templateDirectory);
      const killDelayMs = (durationMs * delayPercentage) / 100;

      const { isKilled, confirmedCount } = await runChild(scenarioName, rootDirectory, killDelayMs);

      const hash = hashJournal(rootDirectory);
      const [hashBeforeStep, hashAfterStep] = expectedHashes.slice(confirmedCount);
      expect([hashBeforeStep, hashAfterStep]).toContain(hash);

      if (hashAfterStep) outcomeCounts[hash === hashAfterStep ? 'committed' : 'rolledBack'] += 1;
      else outcomeCounts[isKilled ? 'killedAfterLastStep' : 'notKilled'] += 1;
    }
    if (process.env.KILL_COUNT) console.info(scenarioName, outcomeCounts);
  },
  TIMEOUT_MS,
);
