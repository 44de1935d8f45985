import { getSpendingCalendar } from '@/lib/journal/calendar';
import { getEntryPage, getMatchTotals } from '@/lib/journal/entryList';
import { getYearReview, listRecordedYears } from '@/lib/journal/history';
import { getMonthOverview } from '@/lib/journal/month';
import { finishPlan } from '@/lib/journal/plans';
import { getMonthReview } from '@/lib/journal/reflections';
import { getPeriodStats } from '@/lib/journal/stats';
import { listEntrySuggestions } from '@/lib/journal/suggestions';
import { saveTag } from '@/lib/journal/tags';
import { getPeriodContaining, listMonths, PERIOD_UNITS, shiftDay } from '@/lib/kakeibo/calendar';
import { buildExpense, buildPlan } from '@/test/support/builders';
import { getLatestConnection, openTestJournal } from '@/test/support/testJournal';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const CURSOR = { date: YEAR.to, createdAt: TIMESTAMP, id: 'z' };

let journal;
let tag;

async function insertTaggedExpenses(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    ...buildExpense({ date: shiftDay(YEAR.to, -index), note: 'Bread', tagIds: [tag.id] }),
    id: journal.ids.generateId(),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
  await journal.database.runTransaction((repository) => repository.insertEntries(entries));
}

beforeEach(async () => {
  journal = await openTestJournal();
  tag = await saveTag(journal, { name: 'Food', emoji: '🍞' });
  await finishPlan(journal, '2026-12', buildPlan());
  await insertTaggedExpenses(1);
});

async function recordQueries(runUseCase) {
  const executeQuery = jest.spyOn(getLatestConnection(), 'executeQuery');
  await runUseCase();
  const queries = executeQuery.mock.calls.map(([sql, parameters]) => ({ sql, parameters }));
  executeQuery.mockRestore();
  return queries;
}

/** Returns the plan steps of the queries on `entries` that `runUseCase` executes. */
async function listPlanSteps(runUseCase) {
  const steps = [];
  for (const { sql, parameters } of await recordQueries(runUseCase)) {
    if (!/\bentries\b/.test(sql)) continue;
    const rows = await getLatestConnection().executeQuery(`explain query plan ${sql}`, parameters);
    steps.push(...rows.map((row) => row.at(-1)));
  }
  return steps;
}

function buildFullFilter() {
  return { ...YEAR, searchText: 'bread', type: 'expense', categories: ['needs'], tagIds: [tag.id] };
}

const PERIOD_READS = [
  ['the month overview', () => getMonthOverview(journal, '2026-12')],
  ['the month review', () => getMonthReview(journal, '2026-12')],
  ['the calendar', () => getSpendingCalendar(journal, '2026-12')],
  ['the list of years', () => listRecordedYears(journal)],
  ['the year review', () => getYearReview(journal, YEAR)],
  ['the suggestions', () => listEntrySuggestions(journal, 'bread')],
  ['the totals of a filtered year', () => getMatchTotals(journal, buildFullFilter())],
  ...PERIOD_UNITS.map((unit) => [
    `the stats of a ${unit}`,
    () => getPeriodStats(journal, getPeriodContaining(unit, YEAR.to, 1)),
  ]),
];

const PAGE_READS = [
  ['no filter', () => ({})],
  ['a search', () => ({ searchText: 'bread' })],
  ['a category', () => ({ categories: ['needs'] })],
  ['a tag', () => ({ tagIds: [tag.id] })],
  ['every filter', buildFullFilter],
].flatMap(([description, buildFilter]) => [
  [`the first page with ${description}`, () => getEntryPage(journal, buildFilter())],
  [
    `a later page with ${description}`,
    () => getEntryPage(journal, buildFilter(), { cursor: CURSOR }),
  ],
]);

test.each(PERIOD_READS)(
  'reading %s searches the date index and scans nothing',
  async (_name, runUseCase) => {
    const steps = await listPlanSteps(runUseCase);

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entries .*INDEX entries_by_date/));
    expect(steps.filter((step) => /^SCAN (entries|entry_tags)\b/.test(step))).toEqual([]);
  },
);

test.each(PAGE_READS)(
  'reading %s follows the date index with no sort',
  async (_name, runUseCase) => {
    const steps = await listPlanSteps(runUseCase);

    // With no date bound the plan is an ordered scan of the index, which stops at the LIMIT.
    const otherSteps = steps.filter((step) => !step.includes('INDEX entries_by_date'));
    expect(otherSteps.length).toBeLessThan(steps.length);
    expect(
      otherSteps.filter((step) => /^SCAN (entries|entry_tags)\b|TEMP B-TREE/.test(step)),
    ).toEqual([]);
  },
);

test('the query count of each read does not grow with the row count', async () => {
  async function countQueriesByRead() {
    const queryCounts = {};
    for (const [name, runUseCase] of [...PERIOD_READS, ...PAGE_READS]) {
      queryCounts[name] = (await recordQueries(runUseCase)).length;
    }
    return queryCounts;
  }
  const expected = await countQueriesByRead();

  await insertTaggedExpenses(365);
  for (const month of listMonths(YEAR)) {
    await finishPlan(journal, month, buildPlan());
    await saveTag(journal, { name: month, emoji: '🎁' });
  }

  expect(Object.values(expected)).not.toContain(0);
  expect(await countQueriesByRead()).toEqual(expected);
});
