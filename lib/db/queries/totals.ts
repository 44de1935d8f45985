import { between, eq, sql, type SQL } from 'drizzle-orm';

import type { DayTotals, EntryTotals } from '@/lib/kakeibo/totals';
import type { TotalsRepository } from '@/lib/ports';

import { selectRows, type Orm } from '../orm';
import { entries, entryTags } from '../schema';
import { createFilterResolver, prepareFilteredList } from './entryConditions';

function sumAmountsWhere(condition: SQL) {
  return sql`coalesce(sum(${entries.amountMinor}) filter (where ${condition}), 0)`;
}

// Filtered sums read the index once, where GROUP BY category would sort every row.
const TOTALS_COLUMNS = sql`count(*),
  ${sumAmountsWhere(eq(entries.type, 'income'))},
  ${sumAmountsWhere(eq(entries.category, 'needs'))},
  ${sumAmountsWhere(eq(entries.category, 'wants'))},
  ${sumAmountsWhere(eq(entries.category, 'culture'))},
  ${sumAmountsWhere(eq(entries.category, 'unexpected'))}`.inlineParams();

type TotalsRow = [
  entryCount: number,
  incomeMinor: number,
  needs: number,
  wants: number,
  culture: number,
  unexpected: number,
];
type DayTotalsRow = [...TotalsRow, date: string];

function toTotals(row: TotalsRow | DayTotalsRow): EntryTotals {
  return {
    entryCount: row[0],
    incomeMinor: row[1],
    spentByCategory: { needs: row[2], wants: row[3], culture: row[4], unexpected: row[5] },
  };
}

function toDayTotals(row: DayTotalsRow): DayTotals {
  const { entryCount, incomeMinor, spentByCategory } = toTotals(row);
  return { date: row[6], entryCount, incomeMinor, spentByCategory };
}

export function createTotalsQueries(orm: Orm): TotalsRepository {
  const resolveFilter = createFilterResolver(orm);
  const selectTotals = prepareFilteredList<TotalsRow>(
    orm,
    (condition) =>
      sql`select json_array(${TOTALS_COLUMNS}) as item from ${entries} where ${condition}`,
  );
  const selectDayTotals = prepareFilteredList<DayTotalsRow>(
    orm,
    (condition) => sql`select json_array(${TOTALS_COLUMNS}, ${entries.date}) as item from ${entries}
        where ${condition} group by ${entries.date} order by ${entries.date}`,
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
      const parameters = await resolveFilter(filter);
      const [row] = await selectTotals(parameters);
      if (!row) throw new Error('An aggregate query without GROUP BY returned no row');
      return toTotals(row);
    },

    async sumEntriesByDay(filter) {
      const parameters = await resolveFilter(filter);
      const rows = await selectDayTotals(parameters);
      return rows.map(toDayTotals);
    },

    async sumExpensesByTag(range) {
      const rows = await selectRows<[tagId: string, spentMinor: number]>(selectTagTotals, range);
      return rows.map(([tagId, spentMinor]) => ({ tagId, spentMinor }));
    },
  };
}
