import { buildAnswers, buildExpense, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { reopenMonth } from './monthStatus';
import { finishPlan, savePlanDraft } from './plans';
import {
  finishReflection,
  getMonthReview,
  getNextMonthToPlan,
  saveReflectionAnswers,
} from './reflections';

const MONTH = '2026-12';
const COMPUTED_SAVING_MINOR = 110_000;

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
  await finishPlan(journal, MONTH, buildPlan());
});

describe('saveReflectionAnswers', () => {
  test('stores partial answers and leaves the month active', async () => {
    const answers = buildAnswers({ actualSavedMinor: 5000, promiseKept: null });

    await saveReflectionAnswers(journal, MONTH, answers);

    expect(await getMonthReview(journal, MONTH)).toMatchObject({
      plan: { status: 'active' },
      reflection: { ...answers, completedAt: null },
    });
  });

  test('does not store an uncorrected saving, which a later entry would outdate', async () => {
    const answers = buildAnswers({ actualSavedMinor: COMPUTED_SAVING_MINOR });

    await saveReflectionAnswers(journal, MONTH, answers);

    expect((await getMonthReview(journal, MONTH)).reflection.actualSavedMinor).toBeNull();
  });
});

describe('finishReflection', () => {
  test.each([COMPUTED_SAVING_MINOR, 0, -2500])(
    'closes the month with a confirmed saving of %i',
    async (actualSavedMinor) => {
      await finishReflection(journal, MONTH, buildAnswers({ actualSavedMinor }));

      expect(await getMonthReview(journal, MONTH)).toMatchObject({
        plan: { status: 'closed' },
        saving: { goalMinor: 30_000, savedMinor: actualSavedMinor },
      });
    },
  );

  test.each([
    ['a missing saving', { actualSavedMinor: null }],
    ['a missing promise outcome', { promiseKept: null }],
    ['an answer of 1,001 characters', { wentWell: 'a'.repeat(1001) }],
  ])('rejects %s', async (_description, overrides) => {
    await expect(finishReflection(journal, MONTH, buildAnswers(overrides))).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('is rejected before the last day of the month', async () => {
    journal.clock.setNow('2026-12-30T23:59:00');

    await expect(finishReflection(journal, MONTH, buildAnswers())).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('is accepted on the last day of the month', async () => {
    journal.clock.setNow('2026-12-31T00:00:00');

    await finishReflection(journal, MONTH, buildAnswers());

    expect((await getMonthReview(journal, MONTH)).plan.status).toBe('closed');
  });

  test('is rejected for a draft', async () => {
    await savePlanDraft(journal, '2026-11', buildPlan());

    await expect(finishReflection(journal, '2026-11', buildAnswers())).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('a reopened month', () => {
  const answers = buildAnswers({ wentWell: '🎁'.repeat(1000), changeNext: 'Fewer taxis' });

  beforeEach(async () => {
    await finishReflection(journal, MONTH, answers);
    await reopenMonth(journal, MONTH);
  });

  test('is active and keeps its answers', async () => {
    expect(await getMonthReview(journal, MONTH)).toMatchObject({
      plan: { status: 'active' },
      reflection: answers,
    });
  });

  test('stores a new correction as a reflection in progress', async () => {
    await saveReflectionAnswers(journal, MONTH, { ...answers, actualSavedMinor: 5000 });

    expect((await getMonthReview(journal, MONTH)).reflection).toMatchObject({
      actualSavedMinor: 5000,
      completedAt: null,
    });
  });

  test('reports the computed saving instead of the confirmed one', async () => {
    await saveEntry(journal, buildExpense({ date: '2026-12-10', amountMinor: 10_000 }));

    expect((await getMonthReview(journal, MONTH)).saving.savedMinor).toBe(100_000);
  });
});

describe('getNextMonthToPlan', () => {
  beforeEach(() => finishReflection(journal, MONTH, buildAnswers()));

  test.each([
    ['2026-12-31T20:00:00', '2027-01'],
    ['2027-01-15T12:00:00', '2027-01'],
    ['2027-03-02T12:00:00', '2027-03'],
  ])('after closing December at %s is %s', async (now, expected) => {
    journal.clock.setNow(now);

    expect(await getNextMonthToPlan(journal, MONTH)).toBe(expected);
  });

  test.each([
    ['is already planned', '2027-01-15T12:00:00'],
    ['awaits its own reflection', '2027-02-15T12:00:00'],
  ])('is null when January %s', async (_description, now) => {
    await finishPlan(journal, '2027-01', buildPlan());
    journal.clock.setNow(now);

    expect(await getNextMonthToPlan(journal, MONTH)).toBeNull();
  });
});
