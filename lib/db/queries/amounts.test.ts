import { getLatestConnection, openTestJournal } from '@/test/support/testJournal';

import { AMOUNT_COLUMNS } from './amounts';

test('AMOUNT_COLUMNS lists every _minor column, so a currency change rescales them all', async () => {
  await openTestJournal();

  const schemaColumns = await getLatestConnection().executeQuery(`
    select tables.name || '.' || columns.name
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and columns.name glob '*_minor'`);

  expect(AMOUNT_COLUMNS.map(({ table, column }) => `${table}.${column}`).sort()).toEqual(
    schemaColumns.flat().sort(),
  );
});
