import { between, eq, getTableColumns } from 'drizzle-orm';

import type { ReflectionRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { monthPlans, reflections } from '../schema';

export function createReflectionQueries(orm: Orm): ReflectionRepository {
  return {
    listReflections: (firstMonth, lastMonth) =>
      orm
        .select(getTableColumns(reflections))
        .from(monthPlans)
        .innerJoin(reflections, eq(reflections.monthId, monthPlans.id))
        .where(between(monthPlans.month, firstMonth, lastMonth))
        .all(),

    async getReflection(monthId) {
      const row = await orm
        .select()
        .from(reflections)
        .where(eq(reflections.monthId, monthId))
        .get();
      return row ?? null;
    },

    async saveReflection(reflection) {
      await orm
        .insert(reflections)
        .values(reflection)
        .onConflictDoUpdate({ target: reflections.monthId, set: reflection });
    },
  };
}
