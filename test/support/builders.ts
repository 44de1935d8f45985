import { mapCategories } from '@/lib/kakeibo/category';
import type { EntryInput } from '@/lib/kakeibo/entry';
import type { PlanInput } from '@/lib/kakeibo/plan';
import type { ReflectionAnswers } from '@/lib/kakeibo/reflection';

export function buildExpense(overrides: Partial<EntryInput> = {}): EntryInput {
  return {
    type: 'expense',
    amountMinor: 1000,
    category: 'needs',
    date: '2027-01-15',
    note: '',
    tagIds: [],
    ...overrides,
  };
}

export function buildIncome(overrides: Partial<EntryInput> = {}): EntryInput {
  return buildExpense({ type: 'income', category: null, ...overrides });
}

export function buildLimits(overrides: Partial<PlanInput['limits']> = {}): PlanInput['limits'] {
  return { ...mapCategories(() => null), ...overrides };
}

/** Income 2,000, fixed costs 900 and a goal of 300, which leaves 800 available. */
export function buildPlan(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    incomeLines: [{ label: 'Salary', amountMinor: 200_000 }],
    fixedLines: [{ label: 'Rent', amountMinor: 90_000 }],
    savingsGoalMinor: 30_000,
    savingsPurpose: '',
    promises: [],
    limits: buildLimits(),
    ...overrides,
  };
}

export function buildAnswers(overrides: Partial<ReflectionAnswers> = {}): ReflectionAnswers {
  return {
    actualSavedMinor: 30_000,
    promiseKept: 'yes',
    promiseNote: '',
    wentWell: '',
    surprised: '',
    changeNext: '',
    ...overrides,
  };
}
