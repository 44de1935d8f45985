import type { IdGenerator, Repository, SqlConnection } from '@/lib/ports';

import { createOrm } from './orm';
import { createAmountQueries } from './queries/amounts';
import { createEntryQueries } from './queries/entries';
import { createPlanQueries } from './queries/plans';
import { createReflectionQueries } from './queries/reflections';
import { createSettingsQueries } from './queries/settings';
import { createTagQueries } from './queries/tags';
import { createTotalsQueries } from './queries/totals';

export function createRepository(connection: SqlConnection, ids: IdGenerator): Repository {
  const orm = createOrm(connection);
  return {
    ...createSettingsQueries(orm),
    ...createPlanQueries(orm, ids),
    ...createReflectionQueries(orm),
    ...createTagQueries(orm),
    ...createEntryQueries(orm),
    ...createTotalsQueries(orm),
    ...createAmountQueries(orm),
  };
}
