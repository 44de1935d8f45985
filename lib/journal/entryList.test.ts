import fc from 'fast-check';

import { shiftDay } from '@/lib/kakeibo/calendar';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { journalContentArbitrary, writeJournalContent } from '@/test/support/arbitraries';
import { buildExpense } from '@/test/support/builders';
import { sumEntriesInMemory } from '@/test/support/referenceTotals';
import { openTestJournal } from '@/test/support/testJournal';

import { deleteEntry, saveEntry } from './entries';
import { getEntryPage, getMatchTotals } from './entryList';

async function openJournalWith(expenses) {
  const journal = await openTestJournal();
  for (const overrides of expenses) await saveEntry(journal, buildExpense(overrides));
  return journal;
}

async function readAllPages(journal, filter, pageSize) {
  const pages = [await getEntryPage(journal, filter, { pageSize })];
  while (pages.at(-1).nextCursor) {
    pages.push(await getEntryPage(journal, filter, { pageSize, cursor: pages.at(-1).nextCursor }));
  }
  return pages;
}

describe('search', () => {
  const NOTES = ['CAFFÈ', '50% off', 'a_b', 'axb', 'l’acqua', 'Straße', 'ПОДАРОК', 'C:\\bills'];

  test.each([
    ['caffè', 'CAFFÈ'],
    ['caffe', 'CAFFÈ'],
    [' caffe ', 'CAFFÈ'],
    ['%', '50% off'],
    ['a_b', 'a_b'],
    ["l'acqua", 'l’acqua'],
    ['strasse', 'Straße'],
    ['подарок', 'ПОДАРОК'],
    ['\\', 'C:\\bills'],
  ])('"%s" matches only "%s"', async (searchText, expected) => {
    const journal = await openJournalWith(NOTES.map((note) => ({ note })));

    const { entries } = await getEntryPage(journal, { searchText });

    expect(entries.map((entry) => entry.note)).toEqual([expected]);
  });
});

test('a date range includes both ends', async () => {
  const dates = ['2027-01-09', '2027-01-10', '2027-01-12', '2027-01-13'];
  const journal = await openJournalWith(dates.map((date) => ({ date })));

  const { entries } = await getEntryPage(journal, { from: '2027-01-10', to: '2027-01-12' });

  expect(entries.map((entry) => entry.date)).toEqual(['2027-01-12', '2027-01-10']);
});

test('a day total covers all eight entries when the page holds five', async () => {
  const journal = await openJournalWith(Array(8).fill({ amountMinor: 100 }));

  const { entries, dayTotals } = await getEntryPage(journal, {}, { pageSize: 5 });

  expect(entries).toHaveLength(5);
  expect(dayTotals).toMatchObject([{ entryCount: 8, spentByCategory: { needs: 800 } }]);
});

test('entries with equal dates and creation times are each paged once', async () => {
  const journal = await openTestJournal();
  journal.clock.getNow = () => new Date('2027-01-15T12:00:00');
  const expectedIds = [];
  for (let index = 0; index < 7; index += 1) {
    expectedIds.push((await saveEntry(journal, buildExpense())).entryId);
  }

  const pages = await readAllPages(journal, {}, 2);

  const pagedIds = pages.flatMap((page) => page.entries).map((entry) => entry.id);
  expect(pagedIds.sort()).toEqual(expectedIds.sort());
});

test('a cursor stays valid after its entry is deleted', async () => {
  const journal = await openJournalWith(['a', 'b', 'c'].map((note) => ({ note })));
  const { nextCursor: cursor } = await getEntryPage(journal, {}, { pageSize: 2 });

  await deleteEntry(journal, cursor.id);

  expect((await getEntryPage(journal, {}, { cursor })).entries).toMatchObject([{ note: 'a' }]);
});

describe('under random filters', () => {
  // Most conditions are absent, or few filters would match anything.
  const createOptional = (arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);
  const createDayArbitrary = (offsets) =>
    fc.integer(offsets).map((offset) => shiftDay('2027-01-15', offset));
  const filterArbitrary = fc.record({
    searchText: createOptional(fc.constantFrom('', 'a', 'CAFFE', 'ss', '%', '_', "'", '🎁')),
    from: createOptional(createDayArbitrary({ min: -200, max: 0 })),
    to: createOptional(createDayArbitrary({ min: -30, max: 30 })),
    type: createOptional(fc.constantFrom('expense', 'income')),
    categories: createOptional(fc.subarray([...CATEGORIES])),
    tagIndexes: createOptional(fc.subarray([0, 1, 2, 3])),
  });

  const foldText = (text) => text.toUpperCase().replaceAll('È', 'E');

  function matchesFilter(entry, { searchText = '', from, to, type, categories = [], tagIds }) {
    return (
      foldText(entry.note).includes(foldText(searchText)) &&
      (!from || entry.date >= from) &&
      (!to || entry.date <= to) &&
      (!type || entry.type === type) &&
      (categories.length === 0 || categories.includes(entry.category)) &&
      (tagIds.length === 0 || tagIds.some((tagId) => entry.tagIds.includes(tagId)))
    );
  }

  /** Calls `checkFilter` with the matches of an in-memory filter, newest first. */
  function assertForRandomFilters(checkFilter) {
    const filtersArbitrary = fc.array(filterArbitrary, { minLength: 15, maxLength: 15 });

    return fc.assert(
      fc.asyncProperty(journalContentArbitrary, filtersArbitrary, async (content, filters) => {
        const journal = await openTestJournal();
        const { tags } = await writeJournalContent(journal, content);
        const resolveTags = ({ tagIndexes = [], ...fields }) => ({
          ...fields,
          tagIds: tagIndexes.flatMap((index) => tags[index]?.id ?? []).sort(),
        });
        const entries = content.entries
          .map(resolveTags)
          .sort((first, second) => first.date.localeCompare(second.date))
          .reverse();

        for (const filter of filters.map(resolveTags)) {
          const matches = entries.filter((entry) => matchesFilter(entry, filter));
          await checkFilter({ journal, filter, matches });
        }
      }),
      { numRuns: 6 },
    );
  }

  test('paging returns each match exactly once, in order', () =>
    assertForRandomFilters(async ({ journal, filter, matches }) => {
      const entries = (await readAllPages(journal, filter, 2)).flatMap((page) => page.entries);

      expect(entries.map((entry) => ({ ...entry, tagIds: entry.tagIds.sort() }))).toMatchObject(
        matches,
      );
    }));

  test('each page has the whole-day total of each of its days', () =>
    assertForRandomFilters(async ({ journal, filter, matches }) => {
      for (const { entries, dayTotals } of await readAllPages(journal, filter, 1)) {
        const expected = entries.map(({ date }) => ({
          date,
          ...sumEntriesInMemory(matches.filter((entry) => entry.date === date)),
        }));
        expect(dayTotals).toEqual(expected);
      }
    }));

  test('the count and total cover every match', () =>
    assertForRandomFilters(async ({ journal, filter, matches }) => {
      expect(await getMatchTotals(journal, filter)).toEqual(sumEntriesInMemory(matches));
    }));
});
