import { and, between, desc, eq, lt, ne, sql } from 'drizzle-orm';

import type { Month } from '@/lib/kakeibo/calendar';
import { CATEGORIES, mapCategories } from '@/lib/kakeibo/category';
import type { MonthPlan } from '@/lib/kakeibo/plan';
import type { IdGenerator, PlanRepository } from '@/lib/ports';

import { selectRows, type Orm } from '../orm';
import { categoryLimits, monthPlans, PLAN_LINE_KINDS, planLines } from '../schema';

const LINE_FIELDS = { income: 'incomeLines', fixed: 'fixedLines' } as const;

function selectLinesJson(kind: keyof typeof LINE_FIELDS) {
  return sql`json((
    select json_group_array(json_object('label', label, 'amountMinor', amount_minor)) from (
      select label, amount_minor from plan_lines
      where month_id = month_plans.id and kind = ${kind} order by sort_order)))`.inlineParams();
}

/** A whole `MonthPlan`, so that reading plans takes one query instead of one per table. */
const PLAN_JSON = sql`json_object(
  'id', id, 'month', month, 'status', status, 'createdAt', created_at, 'updatedAt', updated_at,
  'savingsGoalMinor', savings_goal_minor, 'savingsPurpose', savings_purpose,
  'promises', json(promises),
  'incomeLines', ${selectLinesJson('income')},
  'fixedLines', ${selectLinesJson('fixed')},
  'limits', json((
    select json_group_object(category, limit_minor) from category_limits
    where month_id = month_plans.id)))`;

function toPlan([json]: [string]): MonthPlan {
  const plan: MonthPlan = JSON.parse(json);
  // A restored file may have no row for a category.
  plan.limits = mapCategories((category) => plan.limits[category] ?? null);
  return plan;
}

export function createPlanQueries(orm: Orm, ids: IdGenerator): PlanRepository {
  const selectPlans = orm
    .select({ json: PLAN_JSON })
    .from(monthPlans)
    .where(between(monthPlans.month, sql.placeholder('firstMonth'), sql.placeholder('lastMonth')))
    .orderBy(monthPlans.month)
    .prepare();
  const selectPreviousPlan = orm
    .select({ json: PLAN_JSON })
    .from(monthPlans)
    .where(and(lt(monthPlans.month, sql.placeholder('month')), ne(monthPlans.status, 'draft')))
    .orderBy(desc(monthPlans.month))
    .limit(1)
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
    return (await selectRows<[string]>(selectPlans, { firstMonth, lastMonth })).map(toPlan);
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
      const [row] = await selectRows<[string]>(selectPreviousPlan, { month });
      return row ? toPlan(row) : null;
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
