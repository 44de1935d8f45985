import type { JournalSummary, SqlConnection } from '@/lib/ports';

import { createOrm } from './orm';
import { queryNumber } from './pragmas';
import { createEntryQueries } from './queries/entries';
import { createSettingsQueries } from './queries/settings';

export async function readSummary(connection: SqlConnection): Promise<JournalSummary> {
  const orm = createOrm(connection);
  const { currencyCode } = await createSettingsQueries(orm).getSettings();
  return {
    entryCount: await queryNumber(connection, 'select count(*) from entries'),
    monthCount: await queryNumber(
      connection,
      `select count(*) from (
        select month from month_plans union select substr(date, 1, 7) from entries)`,
    ),
    dateRange: await createEntryQueries(orm).getEntryDateRange(),
    currencyCode,
  };
}
