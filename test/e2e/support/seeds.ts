import { saveEntry } from '@/lib/journal/entries';
import { commitChange, getTimestamp, type Journal } from '@/lib/journal/journal';
import { finishPlan } from '@/lib/journal/plans';
import { finishReflection } from '@/lib/journal/reflections';
import { shiftDay } from '@/lib/kakeibo/calendar';
import type { EntryInput } from '@/lib/kakeibo/entry';
import { buildAnswers, buildExpense, buildPlan } from '@/test/support/builders';

/** Plans January 2027, the current month of the tests, with 800 available. */
export function seedCurrentPlan(journal: Journal): Promise<void> {
  return finishPlan(journal, '2027-01', buildPlan());
}

export async function seedClosedMonth(journal: Journal, month: string, answers = {}) {
  await finishPlan(journal, month, buildPlan());
  await finishReflection(journal, month, buildAnswers(answers));
}

/** Each expense defaults to 10.00 in Needs, dated today. */
export async function seedExpenses(journal: Journal, expenses: Partial<EntryInput>[]) {
  for (const overrides of expenses) await saveEntry(journal, buildExpense(overrides));
}

/** Inserts expenses of 1.00 in one transaction, from "Item 1" today back to "Item `entryCount`". */
export function seedHistory(journal: Journal, { entryCount, entriesPerDay }): Promise<void> {
  const nowMs = Date.parse(getTimestamp(journal));
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const createdAt = new Date(nowMs - index).toISOString();
    return {
      ...buildExpense({
        amountMinor: 100,
        note: `Item ${index + 1}`,
        date: shiftDay('2027-01-15', -Math.floor(index / entriesPerDay)),
      }),
      id: journal.ids.generateId(),
      createdAt,
      updatedAt: createdAt,
    };
  });
  return commitChange(journal, (repository) => repository.insertEntries(entries));
}
