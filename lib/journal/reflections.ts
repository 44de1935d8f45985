import { getMonthOf, getMonthRange, shiftMonth, type Month } from '@/lib/kakeibo/calendar';
import { assertInput, JournalError } from '@/lib/kakeibo/errors';
import {
  calculateCategoryFigures,
  calculateMonthFigures,
  type CategoryFigures,
  type MonthFigures,
} from '@/lib/kakeibo/figures';
import { getRecordedSaving, type Saving } from '@/lib/kakeibo/monthRecord';
import { canReflectOn, isPlanFinished, type MonthPlan } from '@/lib/kakeibo/plan';
import { validateAnswers, type Reflection, type ReflectionAnswers } from '@/lib/kakeibo/reflection';
import type { Repository } from '@/lib/ports';

import { commitChange, getTimestamp, getToday, type Journal } from './journal';

export type MonthReview = {
  plan: MonthPlan;
  figures: MonthFigures;
  categories: CategoryFigures[];
  reflection: Reflection | null;
  saving: Saving;
  /** The computed and the stored saving, which stay valid even above the cap on new amounts. */
  existingAmountsMinor: number[];
};

async function readMonthReview(repository: Repository, month: Month): Promise<MonthReview | null> {
  const plan = await repository.getPlan(month);
  if (!plan || !isPlanFinished(plan)) return null;

  const totals = await repository.sumEntries(getMonthRange(month));
  const figures = calculateMonthFigures(plan, totals);
  const reflection = await repository.getReflection(plan.id);
  return {
    plan,
    figures,
    categories: calculateCategoryFigures(totals, plan.limits),
    reflection,
    saving: getRecordedSaving(plan, totals, reflection),
    existingAmountsMinor: [figures.savedMinor, reflection?.actualSavedMinor ?? 0],
  };
}

/** Resolves to null for a month with no finished plan. */
export function getMonthReview(journal: Journal, month: Month): Promise<MonthReview | null> {
  return journal.database.runRead((repository) => readMonthReview(repository, month));
}

type ReflectionWrite = { month: Month; answers: ReflectionAnswers; completedAt?: string };

async function writeReflection(
  journal: Journal,
  repository: Repository,
  write: ReflectionWrite,
): Promise<void> {
  const review = await readMonthReview(repository, write.month);
  if (!review) throw new JournalError('notFound', `Month ${write.month} has no finished plan`);

  const { plan, figures, existingAmountsMinor } = review;
  const today = getToday(journal);
  assertInput(
    canReflectOn(plan, today),
    `Month ${plan.month} with status "${plan.status}" cannot be reflected on as of ${today}`,
  );
  const denomination = await repository.getSettings();
  const answers = validateAnswers(write.answers, { denomination, existingAmountsMinor });
  const completedAt = write.completedAt ?? null;
  // Until the month is closed only a correction is stored, so the computed saving stays current.
  const isUncorrected = !completedAt && answers.actualSavedMinor === figures.savedMinor;
  await repository.saveReflection({
    ...answers,
    actualSavedMinor: isUncorrected ? null : answers.actualSavedMinor,
    monthId: plan.id,
    completedAt,
  });
}

/** Stores the answers given so far and leaves the month active. */
export function saveReflectionAnswers(
  journal: Journal,
  month: Month,
  answers: ReflectionAnswers,
): Promise<void> {
  return commitChange(journal, (repository) =>
    writeReflection(journal, repository, { month, answers }),
  );
}

export function finishReflection(
  journal: Journal,
  month: Month,
  answers: ReflectionAnswers,
): Promise<void> {
  return commitChange(journal, async (repository) => {
    assertInput(answers.actualSavedMinor !== null, 'actualSavedMinor is required to close a month');
    assertInput(answers.promiseKept !== null, 'promiseKept is required to close a month');
    const completedAt = getTimestamp(journal);
    await writeReflection(journal, repository, { month, answers, completedAt });
    await repository.saveMonthStatus(month, 'closed', completedAt);
  });
}

/**
 * Returns the month to plan after closing `closedMonth`. Returns null if it is already planned, or
 * if another reflection is due, because the plan should start from the latest resolution.
 */
export function getNextMonthToPlan(journal: Journal, closedMonth: Month): Promise<Month | null> {
  return journal.database.runRead(async (repository) => {
    const currentMonth = getMonthOf(getToday(journal));
    const activeMonths = await repository.listMonthsByStatus('active');
    if (activeMonths.some((month) => closedMonth < month && month < currentMonth)) return null;

    const nextMonth = closedMonth < currentMonth ? currentMonth : shiftMonth(closedMonth, 1);
    const plan = await repository.getPlan(nextMonth);
    return plan && isPlanFinished(plan) ? null : nextMonth;
  });
}
