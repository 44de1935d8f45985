import { between, eq, getTableColumns, sql } from 'drizzle-orm';

import type { ReflectionRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { monthPlans, reflections } from '../schema';

export function createReflectionQueries(orm: Orm): ReflectionRepository {
  const selectReflections = orm
    .select(getTableColumns(reflections))
    .from(monthPlans)
    .innerJoin(reflections, eq(reflections.monthId, monthPlans.id))
    .where(between(monthPlans.month, sql.placeholder('firstMonth'), sql.placeholder('lastMonth')))
    .prepare();
  const selectReflection = orm
    .select()
    .from(reflections)
    .where(eq(reflections.monthId, sql.placeholder('monthId')))
    .prepare();

  return {
    listReflections: (firstMonth, lastMonth) => selectReflections.all({ firstMonth, lastMonth }),

    async getReflection(monthId) {
      return (await selectReflection.get({ monthId })) ?? null;
    },

    async saveReflection(reflection) {
      await orm
        .insert(reflections)
        .values(reflection)
        .onConflictDoUpdate({ target: reflections.monthId, set: reflection });
    },
  };
}
