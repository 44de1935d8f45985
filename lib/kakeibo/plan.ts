import { getMonthRange, type Day, type Month } from './calendar';
import { mapCategories, type ByCategory } from './category';
import { assertInput } from './errors';
import { validateAmount, type Denomination } from './money';
import { validateText } from './text';

export const MONTH_STATUSES = ['draft', 'active', 'closed'] as const;
export type MonthStatus = (typeof MONTH_STATUSES)[number];

export const MAX_LINE_LABEL_LENGTH = 40;
export const MAX_SAVINGS_PURPOSE_LENGTH = 80;
export const MAX_PROMISE_COUNT = 3;
/** Equal to the limit on a reflection answer, so any resolution can become a promise uncut. */
export const MAX_PROMISE_LENGTH = 1000;

export type PlanLine = { label: string; amountMinor: number };

/** The fields of a plan that the user edits. */
export type PlanInput = {
  incomeLines: PlanLine[];
  fixedLines: PlanLine[];
  savingsGoalMinor: number;
  savingsPurpose: string;
  promises: string[];
  /** null is no limit, which differs from a limit of 0. */
  limits: ByCategory<number | null>;
};

export type MonthPlan = PlanInput & {
  id: string;
  month: Month;
  status: MonthStatus;
  createdAt: string;
  updatedAt: string;
};

/** A draft counts in no figure. */
export function isPlanFinished(plan: MonthPlan): boolean {
  return plan.status !== 'draft';
}

/** An active month can be reflected on from its last day. */
export function canReflectOn(plan: MonthPlan, today: Day): boolean {
  return plan.status === 'active' && today >= getMonthRange(plan.month).to;
}

export function listPlanAmounts(plan: PlanInput): number[] {
  return [
    ...[...plan.incomeLines, ...plan.fixedLines].map((line) => line.amountMinor),
    plan.savingsGoalMinor,
    ...Object.values(plan.limits).filter((limitMinor) => limitMinor !== null),
  ];
}

type PlanContext = { denomination: Denomination; existingAmountsMinor: number[] };

/** Returns `input` in its stored form, or throws `invalidInput`. */
export function validatePlan(input: PlanInput, context: PlanContext): PlanInput {
  const boundsWithZero = { ...context, allowZero: true };
  const validateLine = (line: PlanLine) => ({
    label: validateText('label', line.label, MAX_LINE_LABEL_LENGTH),
    amountMinor: validateAmount('amountMinor', line.amountMinor, context),
  });
  const promises = input.promises
    .map((promise) => validateText('promise', promise, MAX_PROMISE_LENGTH))
    .filter((promise) => promise !== '');
  assertInput(
    promises.length <= MAX_PROMISE_COUNT,
    `promises has ${promises.length} items; the maximum is ${MAX_PROMISE_COUNT}`,
  );

  return {
    incomeLines: input.incomeLines.map(validateLine),
    fixedLines: input.fixedLines.map(validateLine),
    savingsGoalMinor: validateAmount('savingsGoalMinor', input.savingsGoalMinor, boundsWithZero),
    savingsPurpose: validateText(
      'savingsPurpose',
      input.savingsPurpose,
      MAX_SAVINGS_PURPOSE_LENGTH,
    ),
    promises,
    limits: mapCategories((category) => {
      const limitMinor = input.limits[category];
      return limitMinor === null ? null : validateAmount('limitMinor', limitMinor, boundsWithZero);
    }),
  };
}
