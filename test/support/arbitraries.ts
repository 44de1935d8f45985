import fc from 'fast-check';

import { saveEntry } from '@/lib/journal/entries';
import type { Journal } from '@/lib/journal/journal';
import { finishPlan, savePlanDraft } from '@/lib/journal/plans';
import { finishReflection, saveReflectionAnswers } from '@/lib/journal/reflections';
import { saveTag } from '@/lib/journal/tags';
import { getMonthOf, shiftDay, shiftMonth, toDay } from '@/lib/kakeibo/calendar';
import { CATEGORIES, mapCategories } from '@/lib/kakeibo/category';
import { MAX_NOTE_LENGTH } from '@/lib/kakeibo/entry';
import { MAX_LINE_LABEL_LENGTH, MAX_PROMISE_COUNT, MONTH_STATUSES } from '@/lib/kakeibo/plan';
import { PROMISE_OUTCOMES } from '@/lib/kakeibo/reflection';
import { findTagNameIssue, getTagNameKey, MAX_TAG_NAME_LENGTH } from '@/lib/kakeibo/tag';
import { truncateText } from '@/lib/kakeibo/text';

import { DEFAULT_NOW } from './nodeServices';

const TODAY = toDay(new Date(DEFAULT_NOW));
const CURRENT_MONTH = getMonthOf(TODAY);
const MAX_TAG_COUNT = 4;

// Includes the characters that SQL, JSON, CSV and spreadsheets treat specially.
const TEXT_FRAGMENTS = [
  ...['a', 'Z', '7', ' ', 'caffè', 'CAFFÈ', 'ß', '家計簿', '🎁', '👨‍👩‍👧'],
  ...[',', ';', '"', "'", '\\', '%', '_', '=', '+', '-', '@', '\t', '\n', '\r\n'],
];

/** Generates text in its stored form: trimmed and at most `maxLength` code points. */
function createTextArbitrary(maxLength: number) {
  return fc
    .array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: 8 })
    .map((fragments) => truncateText(fragments.join(''), maxLength).trim());
}

const shortTextArbitrary = createTextArbitrary(MAX_LINE_LABEL_LENGTH);
const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 50_000 }),
  fc.integer({ min: 1, max: 999_999_999 }),
);

const tagArbitrary = fc.record({
  name: createTextArbitrary(MAX_TAG_NAME_LENGTH).filter((name) => !findTagNameIssue(name, [])),
  emoji: fc.constantFrom('🎁', '☕', '👨‍👩‍👧', '🇮🇹', '👍🏽'),
});

const linesArbitrary = fc.array(
  fc.record({ label: shortTextArbitrary, amountMinor: amountArbitrary }),
  { maxLength: 3 },
);

const planArbitrary = fc
  .record({
    month: fc.integer({ min: -14, max: 2 }).map((offset) => shiftMonth(CURRENT_MONTH, offset)),
    status: fc.constantFrom(...MONTH_STATUSES),
    input: fc.record({
      incomeLines: linesArbitrary,
      fixedLines: linesArbitrary,
      savingsGoalMinor: fc.oneof(fc.constant(0), amountArbitrary),
      savingsPurpose: shortTextArbitrary,
      promises: fc.array(shortTextArbitrary.filter(Boolean), { maxLength: MAX_PROMISE_COUNT }),
      limits: fc.record(mapCategories(() => fc.oneof(fc.constantFrom(null, 0), amountArbitrary))),
    }),
    /** Completes a closed month, and is an unfinished reflection on a past active month. */
    answers: fc.record({
      actualSavedMinor: fc.integer({ min: -999_999_999, max: 999_999_999 }),
      promiseKept: fc.constantFrom(...PROMISE_OUTCOMES),
      promiseNote: shortTextArbitrary,
      wentWell: shortTextArbitrary,
      surprised: shortTextArbitrary,
      changeNext: shortTextArbitrary,
    }),
  })
  .filter(({ month, status }) => status !== 'closed' || month < CURRENT_MONTH);

const entryArbitrary = fc
  .record({
    amountMinor: amountArbitrary,
    category: fc.constantFrom(...CATEGORIES, null),
    date: fc
      .oneof(fc.integer({ min: -45, max: 20 }), fc.integer({ min: -430, max: 60 }))
      .map((offset) => shiftDay(TODAY, offset)),
    note: createTextArbitrary(MAX_NOTE_LENGTH),
    /** Indexes into the content's `tags`. */
    tagIndexes: fc.uniqueArray(fc.nat(MAX_TAG_COUNT - 1), { maxLength: 3 }),
  })
  .map((entry) => ({ ...entry, type: entry.category ? 'expense' : 'income' }) as const);

/** The content of a journal whose clock is at DEFAULT_NOW. */
export const journalContentArbitrary = fc
  .record({
    tags: fc.uniqueArray(tagArbitrary, {
      maxLength: MAX_TAG_COUNT,
      selector: (tag) => getTagNameKey(tag.name),
    }),
    plans: fc.uniqueArray(planArbitrary, { maxLength: 5, selector: (plan) => plan.month }),
    entries: fc.array(entryArbitrary, { maxLength: 20, size: 'max' }),
  })
  .map(({ tags, plans, entries }) => ({
    tags,
    plans,
    entries: entries.map((entry) => ({
      ...entry,
      tagIndexes: entry.tagIndexes.filter((index) => index < tags.length),
    })),
  }));

export type JournalContent =
  typeof journalContentArbitrary extends fc.Arbitrary<infer Content> ? Content : never;

/** Writes `content` through the use cases. Returns the saved tags in the order of `content.tags`. */
export async function writeJournalContent(journal: Journal, content: JournalContent) {
  const tags = [];
  for (const input of content.tags) tags.push(await saveTag(journal, input));

  // Entries precede plans, because a closed month rejects them.
  for (const { tagIndexes, ...input } of content.entries) {
    await saveEntry(journal, { ...input, tagIds: tagIndexes.map((index) => tags[index].id) });
  }

  for (const { month, status, input, answers } of content.plans) {
    if (status === 'draft') {
      await savePlanDraft(journal, month, input);
      continue;
    }
    await finishPlan(journal, month, input);
    if (status === 'closed') await finishReflection(journal, month, answers);
    else if (month < CURRENT_MONTH) await saveReflectionAnswers(journal, month, answers);
  }
  return { tags };
}
