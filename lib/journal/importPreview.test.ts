import { sumSelection } from '@/lib/kakeibo/csv/preview';
import { importContents, previewContents } from '@/test/support/importSteps';
import { buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { finishPlan } from './plans';

const HEADER = 'date,amount,category,note,tags\n';
const COFFEE = '2027-01-05,-1.20,Coffee,Espresso,\n';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

async function listReasons(contents, options) {
  const { candidates } = await previewContents(journal, contents, options);
  return candidates.map(({ exclusionReason }) => exclusionReason);
}

test('sums the selected rows', async () => {
  const preview = await previewContents(journal, `${HEADER}${COFFEE}${COFFEE}2027-01-06,50,,,`);

  expect(sumSelection(preview, new Set([0, 2]))).toEqual({
    entryCount: 2,
    spentMinor: 120,
    incomeMinor: 5000,
    closedMonths: [],
  });
});

describe('categories', () => {
  test('keeps the old name as a tag on request', async () => {
    const assignments = { Coffee: { target: 'culture', keepAsTag: true } };

    const preview = await previewContents(journal, HEADER + COFFEE, { assignments });

    expect(preview.candidates).toMatchObject([{ category: 'culture', tagNames: ['Coffee'] }]);
  });

  test('counts the rows of a skipped category', async () => {
    const assignments = { Coffee: { target: 'skip' } };

    const preview = await previewContents(journal, HEADER + COFFEE, { assignments });

    expect(preview).toMatchObject({ candidates: [], skippedCount: 1 });
  });

  test('reads a refund in a spending category as income', async () => {
    const preview = await previewContents(
      journal,
      `${HEADER}${COFFEE}${COFFEE}2027-01-06,1.20,Coffee,,`,
    );

    expect(preview.candidates[2]).toMatchObject({ type: 'income', category: null });
  });

  test('lets the category decide the type in a file with no signs', async () => {
    const answers = { expenseSign: 'positive' };

    const preview = await previewContents(journal, `${HEADER}2027-01-06,50,Salary,,`, { answers });

    expect(preview.candidates).toMatchObject([{ type: 'income', exclusionReason: null }]);
  });
});

describe('text', () => {
  test('shortens a note by characters', async () => {
    const preview = await previewContents(journal, `${HEADER}2027-01-05,-1,,${'🎁'.repeat(201)},`);

    expect(preview.candidates).toMatchObject([{ note: '🎁'.repeat(200), isNoteShortened: true }]);
  });

  test('shortens a tag', async () => {
    const preview = await previewContents(journal, `${HEADER}2027-01-05,-1,,,${'a'.repeat(25)}`);

    expect(preview.candidates).toMatchObject([
      { tagNames: ['a'.repeat(24)], hasShortenedTag: true },
    ]);
  });

  test('splits tags and drops repeats', async () => {
    const preview = await previewContents(journal, `${HEADER}2027-01-05,-1,,,Home|Work;home`);

    expect(preview.candidates[0].tagNames).toEqual(['Home', 'Work']);
  });
});

describe('rows that start unselected', () => {
  test('pairs each existing entry with one row', async () => {
    await importContents(journal, HEADER + COFFEE);

    expect(await listReasons(HEADER + COFFEE + COFFEE)).toEqual(['duplicate', null]);
  });

  test('finds duplicates among more entries than one batch holds', async () => {
    await importContents(journal, HEADER + COFFEE.repeat(2001));

    const preview = await previewContents(journal, HEADER + COFFEE.repeat(2002));

    expect([...preview.defaultSelection]).toEqual([2001]);
  });

  test('finds a duplicate under another category assignment', async () => {
    await importContents(journal, HEADER + COFFEE);
    const assignments = { Coffee: { target: 'needs' } };

    expect(await listReasons(HEADER + COFFEE, { assignments })).toEqual(['duplicate']);
  });

  test('prefers the duplicate with the same category', async () => {
    await importContents(journal, HEADER + COFFEE);

    expect(await listReasons(HEADER + COFFEE.replace('Coffee', 'Food') + COFFEE)).toEqual([
      null,
      'duplicate',
    ]);
  });

  test.each([
    ['transfer', '2027-01-05,-50,Transfer,,'],
    ['openingBalance', '2027-01-05,50,,Opening balance,'],
    ['plannedIncome', '2027-01-05,2000,,,'],
    ['fixedCost', '2027-01-05,-900,,,'],
    [null, '2026-12-05,-900,,,'],
  ])('gives the reason %s for %s', async (reason, row) => {
    await finishPlan(journal, '2027-01', buildPlan());

    expect(await listReasons(HEADER + row, { answers: { expenseSign: 'negative' } })).toEqual([
      reason,
    ]);
  });

  test('flags a sign that contradicts the type', async () => {
    const rows = ['-5', '-6', '7'].map((amount) => `2027-01-05,expense,${amount}`);

    expect(await listReasons(['date,type,amount', ...rows].join('\n'))).toEqual([
      null,
      null,
      'unexpectedSign',
    ]);
  });

  test('selects every row of our own export', async () => {
    await finishPlan(journal, '2027-01', buildPlan());
    const contents =
      'date,type,category,amount,currency,tags,note\n2027-01-05,expense,needs,900.00,EUR,,Transfer';

    expect(await listReasons(contents)).toEqual([null]);
  });
});
