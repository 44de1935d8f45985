import { sql } from 'drizzle-orm';

import { RESCALE_FACTOR } from '@/lib/kakeibo/money';
import type { AmountRepository } from '@/lib/ports';

import type { Orm } from '../orm';

export const AMOUNT_COLUMNS = [
  { table: 'category_limits', column: 'limit_minor' },
  { table: 'entries', column: 'amount_minor' },
  { table: 'month_plans', column: 'savings_goal_minor' },
  { table: 'plan_lines', column: 'amount_minor' },
  { table: 'reflections', column: 'actual_saved_minor' },
];

// RESCALE_FACTOR is inlined: iOS binds numbers as REAL, which would make the arithmetic inexact.
export function createAmountQueries(orm: Orm): AmountRepository {
  return {
    async hasFractionalAmounts() {
      for (const { table, column } of AMOUNT_COLUMNS) {
        const rows = await orm.all(
          sql.raw(`select 1 from ${table} where ${column} % ${RESCALE_FACTOR} <> 0 limit 1`),
        );
        if (rows.length > 0) return true;
      }
      return false;
    },

    async rescaleAmounts(targetDecimals) {
      const operator = targetDecimals === 0 ? '/' : '*';
      for (const { table, column } of AMOUNT_COLUMNS) {
        await orm.run(
          sql.raw(`update ${table} set ${column} = ${column} ${operator} ${RESCALE_FACTOR}`),
        );
      }
    },
  };
}
