import { buildExpense, buildIncome, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { deleteEntry, saveEntry } from './entries';
import { finishPlan, savePlanDraft } from './plans';
import { getPeriodStats } from './stats';
import { saveTag } from './tags';

const NEW_YEAR_WEEK = { unit: 'week', from: '2026-12-28', to: '2027-01-03' };
const JANUARY = { unit: 'month', from: '2027-01-01', to: '2027-01-31' };
const YEAR_2027 = { unit: 'year', from: '2027-01-01', to: '2027-12-31' };

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

async function saveExpenses(...expenses) {
  for (const overrides of expenses) await saveEntry(journal, buildExpense(overrides));
}

async function getFigures(period) {
  return (await getPeriodStats(journal, period)).figures;
}

describe('figures', () => {
  test('include the entries of a month with no plan', async () => {
    await saveEntry(journal, buildExpense({ amountMinor: 300 }));
    await saveEntry(journal, buildIncome({ amountMinor: 100 }));

    expect(await getFigures(JANUARY)).toEqual({
      spentMinor: 300,
      incomeMinor: 100,
      savedMinor: -200,
      includesPlan: false,
    });
  });

  test('count a week that spans two months whole', async () => {
    const dates = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'];
    await saveExpenses(...dates.map((date) => ({ date, amountMinor: 100 })));

    expect((await getFigures(NEW_YEAR_WEEK)).spentMinor).toBe(200);
  });

  test('give a week its share of each plan by days', async () => {
    const buildDailyPlan = (incomeMinor, fixedMinor) =>
      buildPlan({
        incomeLines: [{ label: 'Salary', amountMinor: incomeMinor * 31 }],
        fixedLines: [{ label: 'Rent', amountMinor: fixedMinor * 31 }],
      });
    await finishPlan(journal, '2026-12', buildDailyPlan(1000, 100));
    await finishPlan(journal, '2027-01', buildDailyPlan(2000, 500));

    expect(await getFigures(NEW_YEAR_WEEK)).toMatchObject({
      incomeMinor: 4 * 1000 + 3 * 2000,
      savedMinor: 4 * 900 + 3 * 1500,
    });
  });

  test.each([
    ['2027-01-31T23:59:00', 0],
    ['2027-02-01T00:00:00', 200_000],
  ])('at %s count %i of the income planned for February', async (now, expected) => {
    await finishPlan(journal, '2027-02', buildPlan());
    journal.clock.setNow(now);

    expect((await getFigures(YEAR_2027)).incomeMinor).toBe(expected);
  });

  test('exclude a draft', async () => {
    await savePlanDraft(journal, '2027-01', buildPlan());

    expect(await getFigures(JANUARY)).toMatchObject({ incomeMinor: 0, includesPlan: false });
  });

  test('exclude a deleted entry at once', async () => {
    const { entryId } = await saveEntry(journal, buildExpense({ amountMinor: 3000 }));
    expect((await getFigures(JANUARY)).spentMinor).toBe(3000);

    await deleteEntry(journal, entryId);

    expect((await getFigures(JANUARY)).spentMinor).toBe(0);
  });
});

describe('category comparison', () => {
  beforeEach(() =>
    saveExpenses(
      { category: 'wants', amountMinor: 10_000, date: '2026-12-31' },
      { category: 'wants', amountMinor: 15_000 },
      { category: 'needs', amountMinor: 500 },
      { category: 'culture', amountMinor: 700, date: '2026-12-01' },
    ),
  );

  test.each([
    ['an increase from 100 to 150', 'wants', { deltaMinor: 5000, percent: 50 }],
    ['an increase from zero', 'needs', { deltaMinor: 500, percent: 'new' }],
    ['a decrease to zero', 'culture', { deltaMinor: -700, percent: -100 }],
    ['zero against zero', 'unexpected', { deltaMinor: 0, percent: null }],
  ])('reports %s', async (_description, category, expected) => {
    const { categoryComparisons } = await getPeriodStats(journal, JANUARY);

    expect(categoryComparisons[category]).toMatchObject(expected);
  });
});

describe('tag comparison', () => {
  let giftsTag;
  let coffeeTag;

  beforeEach(async () => {
    giftsTag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    coffeeTag = await saveTag(journal, { name: 'Coffee', emoji: '☕' });
  });

  test('sums across categories and counts an expense under each of its tags', async () => {
    await saveExpenses(
      { category: 'needs', amountMinor: 2000, tagIds: [giftsTag.id] },
      { category: 'culture', amountMinor: 500, tagIds: [giftsTag.id, coffeeTag.id] },
    );

    expect((await getPeriodStats(journal, JANUARY)).tagComparisons).toMatchObject([
      { tag: giftsTag, currentMinor: 2500 },
      { tag: coffeeTag, currentMinor: 500 },
    ]);
  });

  test('ignores tagged income', async () => {
    await saveEntry(journal, buildIncome({ tagIds: [giftsTag.id] }));

    expect((await getPeriodStats(journal, JANUARY)).tagComparisons).toEqual([]);
  });

  test('keeps a tag that fell to zero, at -100%', async () => {
    await saveExpenses({ date: '2026-12-24', tagIds: [giftsTag.id] });

    expect((await getPeriodStats(journal, JANUARY)).tagComparisons).toMatchObject([
      { tag: giftsTag, currentMinor: 0, percent: -100 },
    ]);
  });
});
