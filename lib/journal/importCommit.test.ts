import fs from 'node:fs';

import fc from 'fast-check';

import { shiftDay } from '@/lib/kakeibo/calendar';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { deselectClosedMonths, sumSelection } from '@/lib/kakeibo/csv/preview';
import { importContents, listEntryValues, previewContents } from '@/test/support/importSteps';
import { buildAnswers, buildExpense, buildPlan } from '@/test/support/builders';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { dumpTables, openTestJournal } from '@/test/support/testJournal';

import { changeCurrency } from './currency';
import { saveEntry } from './entries';
import { exportCsv } from './export';
import { commitImport } from './importCommit';
import { finishPlan } from './plans';
import { finishReflection } from './reflections';
import { getSettings } from './settings';
import { listSnapshots } from './snapshots';
import { saveTag } from './tags';

const HEADER = 'date,amount,note,tags\n';
const COFFEE = '2027-01-05,-1.20,Espresso,work\n';
const EXPORT_HEADER = 'date,type,category,amount,currency,tags,note\n';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

describe('commitImport', () => {
  test('keeps two identical rows, and adds nothing the second time', async () => {
    await importContents(journal, HEADER + COFFEE + COFFEE);
    await importContents(journal, HEADER + COFFEE + COFFEE);

    expect(await listEntryValues(journal)).toHaveLength(2);
  });

  test('refuses a preview that was already committed', async () => {
    const preview = await previewContents(journal, HEADER + COFFEE);
    await commitImport(journal, preview);

    expect(await commitImport(journal, preview)).toEqual({ status: 'stale' });
    expect(await listEntryValues(journal)).toHaveLength(1);
  });

  test('keeps file order within a day', async () => {
    const notes = [...'zyxwvuabcdef'];

    await importContents(
      journal,
      HEADER + notes.map((note) => `2027-01-05,-1,${note},\n`).join(''),
    );

    expect((await listEntryValues(journal)).map(({ note }) => note)).toEqual(notes);
  });

  test('reuses a tag that differs only in case', async () => {
    await saveTag(journal, { name: 'Work', emoji: '💼' });

    await importContents(journal, HEADER + COFFEE);

    expect(await listEntryValues(journal)).toMatchObject([{ tagNames: ['Work'] }]);
  });

  test('imports an excluded row that the user selects', async () => {
    const preview = await previewContents(journal, `${HEADER}${COFFEE}2027-01-05,-9,Transfer,`);

    await commitImport(journal, preview, { selection: new Set([preview.candidates[1].id]) });

    expect(await listEntryValues(journal)).toMatchObject([{ note: 'Transfer' }]);
  });

  test('takes a snapshot first', async () => {
    await importContents(journal, HEADER + COFFEE);

    expect(await listSnapshots(journal)).toMatchObject([{ reason: 'import', entryCount: 0 }]);
  });

  test('reports progress after each batch', async () => {
    const preview = await previewContents(journal, HEADER + COFFEE.repeat(2001));
    const onProgress = jest.fn();

    await commitImport(journal, preview, { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [2000, 2001],
      [2001, 2001],
    ]);
  });

  test('rolls every table back when cancelled partway', async () => {
    await saveEntry(journal, buildExpense());
    const journalPath = getJournalPath(journal.rootDirectory);
    const expectedTables = dumpTables(journalPath);
    const preview = await previewContents(journal, HEADER + COFFEE.repeat(2001));
    const controller = new AbortController();

    const outcome = await commitImport(journal, preview, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(outcome).toEqual({ status: 'cancelled' });
    expect(dumpTables(journalPath)).toEqual(expectedTables);
  });
});

describe('with a row in a closed month', () => {
  let preview;

  beforeEach(async () => {
    await finishPlan(journal, '2026-12', buildPlan());
    await finishReflection(journal, '2026-12', buildAnswers());
    preview = await previewContents(journal, `${HEADER}${COFFEE}2026-12-05,-3,Tea,`);
  });

  test('names the month in the totals', () => {
    expect(sumSelection(preview, preview.defaultSelection).closedMonths).toEqual(['2026-12']);
  });

  test('writes nothing without consent', async () => {
    await expect(commitImport(journal, preview)).rejects.toMatchObject({ months: ['2026-12'] });
    expect(await listEntryValues(journal)).toEqual([]);
  });

  test('reopens the month with consent', async () => {
    expect(await commitImport(journal, preview, { reopenMonths: true })).toEqual({
      status: 'imported',
      entryCount: 2,
      reopenedMonths: ['2026-12'],
    });
  });

  test('imports the other rows when the user declines', async () => {
    const selection = deselectClosedMonths(preview, preview.defaultSelection);

    await commitImport(journal, preview, { selection });

    expect(await listEntryValues(journal)).toMatchObject([{ date: '2027-01-05' }]);
  });
});

describe('our own export', () => {
  const TAG_NAMES = ['Gifts', '=sum', "'+a", 'a,b|c', '"q"', '食費'];
  const noteUnit = fc.oneof(
    fc.constantFrom(...'\'"=+-@,;|\t\r\n '),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const entryArbitrary = fc.record({
    category: fc.constantFrom(...CATEGORIES, null),
    amountMinor: fc.integer({ min: 1, max: 999_999_999 }),
    date: fc.integer({ min: -4000, max: 365 }).map((dayCount) => shiftDay('2027-01-15', dayCount)),
    note: fc.string({ unit: noteUnit, maxLength: 200 }),
    tagNames: fc.subarray(TAG_NAMES),
  });
  const currencyArbitrary = fc.constantFrom('EUR', 'JPY');

  async function createSourceJournal(entries, currencyCode) {
    const source = await openTestJournal({ currencyCode });
    const tagIdsByName = new Map();
    for (const name of TAG_NAMES)
      tagIdsByName.set(name, (await saveTag(source, { name, emoji: '🎁' })).id);
    for (const { tagNames, ...entry } of entries) {
      const tagIds = tagNames.map((name) => tagIdsByName.get(name));
      await saveEntry(source, { ...entry, type: entry.category ? 'expense' : 'income', tagIds });
    }
    return source;
  }

  test('imports as equal entries, also after a currency change', async () => {
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1 }),
      currencyArbitrary,
      currencyArbitrary,
      async (entries, originalCurrency, currencyCode) => {
        const source = await createSourceJournal(entries, originalCurrency);
        await changeCurrency(source, currencyCode);
        await exportCsv(source);
        const target = await openTestJournal({ currencyCode });

        await importContents(target, fs.readFileSync(source.sharer.sharedFiles[0].path));

        expect(await listEntryValues(target)).toEqual(await listEntryValues(source));
        expect(await getSettings(target)).toEqual(await getSettings(source));
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });

  test('widens the stored decimals and rescales existing amounts for a fraction of a yen', async () => {
    await changeCurrency(journal, 'JPY');
    await saveEntry(journal, buildExpense({ amountMinor: 1200 }));

    await importContents(journal, `${EXPORT_HEADER}2027-01-05,expense,needs,45.50,JPY,,`);

    expect((await getSettings(journal)).storedDecimals).toBe(2);
    expect(await listEntryValues(journal)).toMatchObject([
      { amountMinor: 4550 },
      { amountMinor: 120_000 },
    ]);
  });

  test('accepts the largest amount that a currency change can produce', async () => {
    await importContents(journal, `${EXPORT_HEADER}2027-01-05,income,,999999999.00,EUR,,`);

    expect(await listEntryValues(journal)).toMatchObject([{ amountMinor: 99_999_999_900 }]);
  });
});
