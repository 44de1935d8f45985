import { ALL_DATES, getMonthOf } from '@/lib/kakeibo/calendar';
import { CURRENCY_CODES, getCurrency } from '@/lib/kakeibo/currencies';
import { JournalError } from '@/lib/kakeibo/errors';
import { MAX_PROMISE_LENGTH } from '@/lib/kakeibo/plan';
import { findTagNameIssue, getTagNameKey, isSingleEmoji } from '@/lib/kakeibo/tag';
import { foldForSearch } from '@/lib/kakeibo/text';
import type { SqlConnection } from '@/lib/ports';

import { assertForeignKeys } from './migrate';
import { queryNumber, queryText } from './pragmas';

const NOTE_BATCH_SIZE = 1000;

/** Far above any real count, and low enough to stay a safe integer when incremented. */
const MAX_REVISION = 2 ** 52;

/** `condition` is an SQL expression that no row of `table` may evaluate to false. */
type RowRule = { table: string; condition: string };

const ZERO_DECIMAL_CODES = CURRENCY_CODES.filter((code) => getCurrency(code).decimals === 0);

/** Invariants that the use cases maintain and the CHECK constraints do not. */
const DOMAIN_RULES: RowRule[] = [
  {
    table: 'settings',
    condition: `stored_decimals = 2 or currency_code in ('${ZERO_DECIMAL_CODES.join("', '")}')`,
  },
  { table: 'settings', condition: `revision between 0 and ${MAX_REVISION}` },
  { table: 'settings', condition: "language glob '[a-z][a-z]' or language glob '[a-z][a-z]-??*'" },
  { table: 'entries', condition: `date between '${ALL_DATES.from}' and '${ALL_DATES.to}'` },
  {
    table: 'month_plans',
    condition: `month between '${getMonthOf(ALL_DATES.from)}' and '${getMonthOf(ALL_DATES.to)}'`,
  },
  // Precedes every other use of `promises`: the JSON functions throw on malformed input.
  { table: 'month_plans', condition: 'json_valid(promises)' },
  {
    table: 'month_plans',
    condition: `not exists (
      select 1 from json_each(promises)
      where type <> 'text' or length(value) not between 1 and ${MAX_PROMISE_LENGTH})`,
  },
  {
    table: 'month_plans',
    condition: `status <> 'closed'
      or id in (select month_id from reflections where completed_at is not null)`,
  },
];

function assertRows(isValid: boolean, message: string): void {
  if (!isValid) throw new JournalError('invalidRows', message);
}

function listColumnConditions(column: string, type: string): string[] {
  // SQLite stores a value of any type in any column.
  const conditions = [`typeof(${column}) in ('${type}', 'null')`];
  // length() and the native bindings stop at a NUL.
  if (type === 'text') conditions.push(`instr(cast(${column} as blob), x'00') = 0`);
  if (column === 'id') conditions.push("id <> ''", "id not glob '*[^ -~]*'");
  if (column.endsWith('_at')) {
    conditions.push(
      `${column} glob '????-??-??T??:??:??*'`,
      `(${column} is null or julianday(${column}) is not null)`,
    );
  }
  return conditions;
}

/** Derived from the schema, so the columns that a migration adds are covered too. */
async function listColumnRules(connection: SqlConnection): Promise<RowRule[]> {
  const columns = await connection.executeQuery(`
    select tables.name, columns.name, lower(columns.type)
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table'`);
  return columns.map(([table, column, type]) => ({
    table: String(table),
    condition: listColumnConditions(String(column), String(type)).join(' and '),
  }));
}

async function assertValidTags(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeQuery('select id, name, name_key, emoji from tags');
  for (const [id, name, nameKey, emoji] of rows) {
    assertRows(findTagNameIssue(String(name), []) === null, `Tag "${id}" has an invalid name`);
    assertRows(nameKey === getTagNameKey(String(name)), `Tag "${id}" has an incorrect name_key`);
    assertRows(isSingleEmoji(String(emoji)), `Tag "${id}" does not have exactly one emoji`);
  }
}

async function assertFoldedNotes(connection: SqlConnection): Promise<void> {
  let cursor = '';
  let rowCount: number;
  do {
    // lower() equals foldForSearch on printable ASCII, so only the other rows are read into JS.
    const rows = await connection.executeQuery(
      `select id, note, folded_note from entries
       where id > ? and (note glob '*[^ -~]*' or folded_note <> lower(note))
       order by id limit ${NOTE_BATCH_SIZE}`,
      [cursor],
    );
    for (const [id, note, foldedNote] of rows) {
      assertRows(
        foldedNote === foldForSearch(String(note)),
        `Entry "${id}" has an incorrect folded_note`,
      );
      cursor = String(id);
    }
    rowCount = rows.length;
  } while (rowCount === NOTE_BATCH_SIZE);
}

/** Throws `invalidRows`. Requires a structurally intact database with the current schema. */
export async function assertValidRows(connection: SqlConnection): Promise<void> {
  const settingsCount = await queryNumber(connection, 'select count(*) from settings');
  assertRows(settingsCount === 1, `settings has ${settingsCount} rows; expected 1`);

  for (const { table, condition } of [...(await listColumnRules(connection)), ...DOMAIN_RULES]) {
    const violationCount = await queryNumber(
      connection,
      `select count(*) from ${table} where not (${condition})`,
    );
    assertRows(violationCount === 0, `${violationCount} rows of ${table} violate: ${condition}`);
  }

  const constraintResult = await queryText(connection, 'pragma quick_check(1)');
  assertRows(constraintResult === 'ok', `quick_check returned "${constraintResult}"`);
  await assertForeignKeys(connection);
  await assertValidTags(connection);
  await assertFoldedNotes(connection);
}
