import { and, between, desc, eq, getTableColumns, lt, ne, sql } from 'drizzle-orm';

import type { Month } from '@/lib/kakeibo/calendar';
import { CATEGORIES, mapCategories } from '@/lib/kakeibo/category';
import type { MonthPlan } from '@/lib/kakeibo/plan';
import type { IdGenerator, PlanRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { categoryLimits, monthPlans, PLAN_LINE_KINDS, planLines } from '../schema';

const LINE_FIELDS = { income: 'incomeLines', fixed: 'fixedLines' } as const;

export function createPlanQueries(orm: Orm, ids: IdGenerator): PlanRepository {
  const isInMonths = between(
    monthPlans.month,
    sql.placeholder('firstMonth'),
    sql.placeholder('lastMonth'),
  );
  const selectPlans = orm
    .select()
    .from(monthPlans)
    .where(isInMonths)
    .orderBy(monthPlans.month)
    .prepare();
  const selectLines = orm
    .select(getTableColumns(planLines))
    .from(monthPlans)
    .innerJoin(planLines, eq(planLines.monthId, monthPlans.id))
    .where(isInMonths)
    .orderBy(monthPlans.month, planLines.sortOrder)
    .prepare();
  const selectLimits = orm
    .select(getTableColumns(categoryLimits))
    .from(monthPlans)
    .innerJoin(categoryLimits, eq(categoryLimits.monthId, monthPlans.id))
    .where(isInMonths)
    .prepare();
  const selectStatus = orm
    .select({ status: monthPlans.status })
    .from(monthPlans)
    .where(eq(monthPlans.month, sql.placeholder('month')))
    .prepare();
  const selectMonthsByStatus = orm
    .select({ month: monthPlans.month })
    .from(monthPlans)
    .where(eq(monthPlans.status, sql.placeholder('status')))
    .orderBy(monthPlans.month)
    .prepare();

  async function listPlans(firstMonth: Month, lastMonth: Month): Promise<MonthPlan[]> {
    const months = { firstMonth, lastMonth };
    const plansById = new Map<string, MonthPlan>();
    for (const row of await selectPlans.all(months)) {
      const limits = mapCategories(() => null);
      plansById.set(row.id, { ...row, incomeLines: [], fixedLines: [], limits });
    }
    for (const { monthId, kind, label, amountMinor } of await selectLines.all(months)) {
      plansById.get(monthId)?.[LINE_FIELDS[kind]].push({ label, amountMinor });
    }
    for (const { monthId, category, limitMinor } of await selectLimits.all(months)) {
      const plan = plansById.get(monthId);
      if (plan) plan.limits[category] = limitMinor;
    }
    return [...plansById.values()];
  }

  async function getPlan(month: Month): Promise<MonthPlan | null> {
    const [plan] = await listPlans(month, month);
    return plan ?? null;
  }

  return {
    listPlans,
    getPlan,

    async listMonthsByStatus(status) {
      const rows = await selectMonthsByStatus.all({ status });
      return rows.map((row) => row.month);
    },

    async getMonthStatus(month) {
      const row = await selectStatus.get({ month });
      return row?.status ?? null;
    },

    async getPreviousPlan(month) {
      const row = await orm
        .select({ month: monthPlans.month })
        .from(monthPlans)
        .where(and(lt(monthPlans.month, month), ne(monthPlans.status, 'draft')))
        .orderBy(desc(monthPlans.month))
        .limit(1)
        .get();
      return row ? getPlan(row.month) : null;
    },

    async savePlan(plan) {
      const { incomeLines, fixedLines, limits, ...planRow } = plan;
      const monthId = plan.id;
      await orm
        .insert(monthPlans)
        .values(planRow)
        .onConflictDoUpdate({ target: monthPlans.id, set: planRow });

      const lineRows = PLAN_LINE_KINDS.flatMap((kind) =>
        plan[LINE_FIELDS[kind]].map((line, sortOrder) => ({
          ...line,
          id: ids.generateId(),
          monthId,
          kind,
          sortOrder,
        })),
      );
      await orm.delete(planLines).where(eq(planLines.monthId, monthId));
      if (lineRows.length > 0) await orm.insert(planLines).values(lineRows);

      await orm.delete(categoryLimits).where(eq(categoryLimits.monthId, monthId));
      await orm
        .insert(categoryLimits)
        .values(
          CATEGORIES.map((category) => ({ monthId, category, limitMinor: limits[category] })),
        );
    },

    async saveMonthStatus(month, status, updatedAt) {
      await orm.update(monthPlans).set({ status, updatedAt }).where(eq(monthPlans.month, month));
    },
  };
}
