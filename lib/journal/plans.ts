import type { Month } from '@/lib/kakeibo/calendar';
import {
  isPlanFinished,
  listPlanAmounts,
  validatePlan,
  type MonthPlan,
  type PlanInput,
} from '@/lib/kakeibo/plan';
import type { Repository } from '@/lib/ports';

import { commitChange, getTimestamp, type Journal } from './journal';
import { ensureMonthsOpen, type ReopenOption } from './monthStatus';

export type PlanningContext = {
  month: Month;
  plan: MonthPlan | null;
  /** The latest finished plan before this month, which the wizard offers to copy. */
  previousPlan: MonthPlan | null;
  /** What the user resolved to change when reflecting on `previousPlan`; empty if nothing. */
  previousResolution: string;
  /** The amounts of both plans, which stay valid even above the cap on new amounts. */
  existingAmountsMinor: number[];
};

async function readPlanningContext(repository: Repository, month: Month): Promise<PlanningContext> {
  const plan = await repository.getPlan(month);
  const previousPlan = await repository.getPreviousPlan(month);
  const previousReflection = previousPlan && (await repository.getReflection(previousPlan.id));
  return {
    month,
    plan,
    previousPlan,
    previousResolution: previousReflection?.changeNext ?? '',
    existingAmountsMinor: [plan, previousPlan]
      .filter((item) => item !== null)
      .flatMap(listPlanAmounts),
  };
}

export function getPlanningContext(journal: Journal, month: Month): Promise<PlanningContext> {
  return journal.database.runRead((repository) => readPlanningContext(repository, month));
}

type PlanWrite = { month: Month; input: PlanInput; status: 'draft' | 'active' };

async function writePlan(
  journal: Journal,
  repository: Repository,
  write: PlanWrite,
): Promise<void> {
  const { plan, existingAmountsMinor } = await readPlanningContext(repository, write.month);
  const denomination = await repository.getSettings();
  const timestamp = getTimestamp(journal);
  await repository.savePlan({
    ...validatePlan(write.input, { denomination, existingAmountsMinor }),
    id: plan?.id ?? journal.ids.generateId(),
    month: write.month,
    status: write.status,
    createdAt: plan?.createdAt ?? timestamp,
    updatedAt: timestamp,
  });
}

/** Does nothing to a finished plan, whose edits apply only through `finishPlan`. */
export function savePlanDraft(journal: Journal, month: Month, input: PlanInput): Promise<void> {
  return commitChange(journal, async (repository) => {
    const plan = await repository.getPlan(month);
    if (plan && isPlanFinished(plan)) return;
    await writePlan(journal, repository, { month, input, status: 'draft' });
  });
}

export function finishPlan(
  journal: Journal,
  month: Month,
  input: PlanInput,
  { reopenMonths }: ReopenOption = {},
): Promise<void> {
  return commitChange(journal, async (repository) => {
    await ensureMonthsOpen(repository, [month], { reopenMonths, timestamp: getTimestamp(journal) });
    await writePlan(journal, repository, { month, input, status: 'active' });
  });
}
