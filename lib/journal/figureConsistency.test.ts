import fc from 'fast-check';

import { getMonthRange, getYearRange, listMonths, listWeeks } from '@/lib/kakeibo/calendar';
import { journalContentArbitrary, writeJournalContent } from '@/test/support/arbitraries';
import { sumEntriesInMemory, sumField } from '@/test/support/referenceTotals';
import { openTestJournal } from '@/test/support/testJournal';

import { getSpendingCalendar } from './calendar';
import { getMatchTotals } from './entryList';
import { getMonthOverview } from './month';
import { getPeriodStats } from './stats';

const CURRENT_MONTH = '2027-01';

function isPlanCounted({ status, month }) {
  return status !== 'draft' && month <= CURRENT_MONTH;
}

const contentArbitrary = journalContentArbitrary.filter(
  ({ plans, entries }) => plans.some(isPlanCounted) && entries.length > 0,
);

function assertForRandomJournals(checkJournal, arbitrary = contentArbitrary) {
  return fc.assert(
    fc.asyncProperty(arbitrary, fc.constantFrom(0, 1), async (content, weekStart) => {
      const journal = await openTestJournal({ weekStart });
      await writeJournalContent(journal, content);
      await checkJournal({ ...content, journal, weekStart });
    }),
    { numRuns: 6 },
  );
}

function getMonthStats(journal, month) {
  return getPeriodStats(journal, { unit: 'month', ...getMonthRange(month) });
}

function sumFigures(statsList) {
  const figures = statsList.map((stats) => stats.figures);
  return {
    spentMinor: sumField(figures, 'spentMinor'),
    incomeMinor: sumField(figures, 'incomeMinor'),
    savedMinor: sumField(figures, 'savedMinor'),
  };
}

function listEntryMonths(entries) {
  return new Set(entries.map((entry) => entry.date.slice(0, 7)));
}

function sumMonthAmounts(entries, month, type) {
  const matches = entries.filter((entry) => entry.date.startsWith(month) && entry.type === type);
  return sumField(matches, 'amountMinor');
}

test('Month, Stats and the filtered list have equal totals', () =>
  assertForRandomJournals(async ({ journal, entries }) => {
    for (const month of listEntryMonths(entries)) {
      const expected = sumEntriesInMemory(entries.filter(({ date }) => date.startsWith(month)));

      expect((await getMonthOverview(journal, month)).totals).toEqual(expected);
      expect((await getMonthStats(journal, month)).totals).toEqual(expected);
      expect(await getMatchTotals(journal, getMonthRange(month))).toEqual(expected);
    }
  }));

test('categories, calendar weeks and calendar days each sum to the amount spent', () =>
  assertForRandomJournals(async ({ journal, entries }) => {
    for (const month of listEntryMonths(entries)) {
      const { categories } = await getMonthOverview(journal, month);
      const weeks = await getSpendingCalendar(journal, month);
      const days = weeks.flatMap((week) => week.days);

      for (const parts of [categories, weeks, days]) {
        expect(sumField(parts, 'spentMinor')).toBe(sumMonthAmounts(entries, month, 'expense'));
      }
    }
  }));

test('Month and Stats compute saved as income less fixed costs less spending', () =>
  assertForRandomJournals(async ({ journal, entries, plans }) => {
    for (const { month, input } of plans.filter(isPlanCounted)) {
      const expected =
        sumField(input.incomeLines, 'amountMinor') +
        sumMonthAmounts(entries, month, 'income') -
        sumField(input.fixedLines, 'amountMinor') -
        sumMonthAmounts(entries, month, 'expense');

      expect((await getMonthOverview(journal, month)).figures.savedMinor).toBe(expected);
      expect((await getMonthStats(journal, month)).figures.savedMinor).toBe(expected);
    }
  }));

test('the months in Stats sum to their year', () =>
  assertForRandomJournals(async ({ journal }) => {
    for (const range of [getYearRange(2026), getYearRange(2027)]) {
      const yearStats = await getPeriodStats(journal, { unit: 'year', ...range });
      const monthStats = await Promise.all(
        listMonths(range).map((month) => getMonthStats(journal, month)),
      );

      expect(yearStats.figures).toMatchObject(sumFigures(monthStats));
    }
  }));

test('the weekly shares in the calendar sum to the available amount', () =>
  assertForRandomJournals(async ({ journal, plans }) => {
    for (const { month } of plans.filter(isPlanCounted)) {
      const weeks = await getSpendingCalendar(journal, month);
      const { figures } = await getMonthOverview(journal, month);

      expect(sumField(weeks, 'shareMinor')).toBe(figures.availableMinor);
    }
  }));

test('the weekly shares in Stats sum to the figures of the month', () => {
  // Weeks overlap adjacent months, so the journal holds one plan and nothing else.
  const singlePlanArbitrary = contentArbitrary.map(({ plans }) => ({
    plans: [plans.find(isPlanCounted)],
    entries: [],
    tags: [],
  }));

  return assertForRandomJournals(async ({ journal, plans: [{ month }], weekStart }) => {
    const weekStats = await Promise.all(
      listWeeks(getMonthRange(month), weekStart).map((range) =>
        getPeriodStats(journal, { unit: 'week', ...range }),
      ),
    );

    expect((await getMonthStats(journal, month)).figures).toMatchObject(sumFigures(weekStats));
  }, singlePlanArbitrary);
});
