import { between, count, eq, sql, type SQL } from 'drizzle-orm';

import { mapCategories } from '@/lib/kakeibo/category';
import type { TotalsRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { entries, entryTags } from '../schema';
import { cacheByConditions, getFilterParameters } from './entryConditions';

function sumAmountsWhere(condition: SQL) {
  return sql<number>`coalesce(sum(${entries.amountMinor}) filter (where ${condition}), 0)`;
}

// Filtered sums read the index once, where GROUP BY category would sort every row.
const TOTALS_COLUMNS = {
  entryCount: count(),
  incomeMinor: sumAmountsWhere(eq(entries.type, 'income')),
  spentByCategory: mapCategories((category) => sumAmountsWhere(eq(entries.category, category))),
};

export function createTotalsQueries(orm: Orm): TotalsRepository {
  const getTotalsQuery = cacheByConditions((condition) =>
    orm.select(TOTALS_COLUMNS).from(entries).where(condition).prepare(),
  );
  const getDayTotalsQuery = cacheByConditions((condition) =>
    orm
      .select({ date: entries.date, ...TOTALS_COLUMNS })
      .from(entries)
      .where(condition)
      .groupBy(entries.date)
      .orderBy(entries.date)
      .prepare(),
  );
  const selectTagTotals = orm
    .select({ tagId: entryTags.tagId, spentMinor: sql<number>`sum(${entries.amountMinor})` })
    .from(entries)
    .innerJoin(entryTags, eq(entryTags.entryId, entries.id))
    .where(
      sql`${between(entries.date, sql.placeholder('from'), sql.placeholder('to'))}
        and ${eq(entries.type, 'expense')}`,
    )
    .groupBy(entryTags.tagId)
    .prepare();

  return {
    async sumEntries(filter) {
      const parameters = getFilterParameters(filter);
      const totals = await getTotalsQuery(parameters).get(parameters);
      if (!totals) throw new Error('An aggregate query without GROUP BY returned no row');
      return totals;
    },

    sumEntriesByDay(filter) {
      const parameters = getFilterParameters(filter);
      return getDayTotalsQuery(parameters).all(parameters);
    },

    sumExpensesByTag: (range) => selectTagTotals.all(range),
  };
}
