import type { Day } from '../calendar';
import { assertInput } from '../errors';
import type { Denomination } from '../money';
import { listMissingRoles, type ColumnMapping } from './columns';
import { inferFormat, type CsvFormat, type FormatQuestion } from './format';
import { readRecords, type CsvRecord, type RowProblem } from './records';
import type { CsvTable } from './table';

export type ImportContext = { denomination: Denomination; today: Day };

/** A table under one column mapping. A screen needs only `questions`. */
export type CsvAnalysis = ImportContext & {
  questions: FormatQuestion[];
  format: CsvFormat;
  records: CsvRecord[];
  problems: RowProblem[];
  isOwnExport: boolean;
};

export async function analyzeTable(
  table: CsvTable,
  mapping: ColumnMapping,
  context: ImportContext,
): Promise<CsvAnalysis> {
  const missingRoles = listMissingRoles(mapping);
  assertInput(missingRoles.length === 0, `mapping lacks the roles ${missingRoles.join(', ')}`);

  const { isOwnExport } = table;
  const { currencyCode, storedDecimals } = context.denomination;
  const { records, problems } = await readRecords(table, mapping, currencyCode);
  return {
    ...(await inferFormat(records, currencyCode)),
    records,
    problems,
    isOwnExport,
    today: context.today,
    // After a currency change, an export holds fractions even in a currency with no decimals.
    denomination: { currencyCode, storedDecimals: isOwnExport ? 2 : storedDecimals },
  };
}
