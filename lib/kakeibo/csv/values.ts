import type { Day } from '../calendar';
import { getLatestEntryDate, type EntryType } from '../entry';
import { assertInput } from '../errors';
import { getMaxNewAmountMinor, MAX_STORED_AMOUNT_MINOR, type Denomination } from '../money';
import { parseMagnitude } from './amounts';
import type { CsvAnalysis } from './analysis';
import { filterInBatches, forEachInBatches } from './batches';
import { listFileCategories, type FileCategory } from './categories';
import { parseDateCell } from './dates';
import {
  applyAnswers,
  findTypeAnswer,
  listUnansweredQuestions,
  type CsvFormat,
  type FormatAnswers,
} from './format';
import { memoizeByText } from './memoize';
import type { CsvRecord, RowProblem } from './records';
import { findEntryType } from './vocabulary';

/**
 * `stated`: a column or the sign gives the type. `assumed`: nothing does, so the category may.
 * `contradicted`: a column gives it and the sign disagrees, as on a refund.
 */
type TypeEvidence = 'stated' | 'assumed' | 'contradicted';

type RowType = { type: EntryType; typeEvidence: TypeEvidence };

export type ParsedRow = RowType & { record: CsvRecord; date: Day; amountMinor: number };

/** A file with its dates, amounts and types parsed. A screen needs only `categories`. */
export type ParsedFile = {
  categories: FileCategory[];
  rows: ParsedRow[];
  problems: RowProblem[];
  denomination: Denomination;
  isOwnExport: boolean;
};

async function createTypeReader(
  records: CsvRecord[],
  format: CsvFormat,
): Promise<(record: CsvRecord) => RowType> {
  const parseType = memoizeByText((text) => findTypeAnswer(format, text) ?? findEntryType(text));
  const findStatedType = (record: CsvRecord) => record.columnType ?? parseType(record.typeText);
  const isSigned = records.some(({ amount }) => amount.isNegative);
  const expenses = await filterInBatches(records, (record) => findStatedType(record) === 'expense');
  const areExpensesNegative =
    expenses.filter(({ amount }) => amount.isNegative).length > expenses.length / 2;

  return (record) => {
    const { isNegative } = record.amount;
    const statedType = findStatedType(record);
    if (statedType) {
      const expectsNegative = statedType === 'expense' && areExpensesNegative;
      return {
        type: statedType,
        typeEvidence: isNegative === expectsNegative ? 'stated' : 'contradicted',
      };
    }
    const isExpense = isNegative === (format.expenseSign === 'negative');
    return {
      type: isExpense ? 'expense' : 'income',
      typeEvidence: isSigned ? 'stated' : 'assumed',
    };
  };
}

/** Throws `invalidInput` while a question of `analysis` has no answer. */
export async function parseValues(
  analysis: CsvAnalysis,
  answers: FormatAnswers = {},
): Promise<ParsedFile> {
  const { records, denomination, isOwnExport } = analysis;
  const unansweredCodes = listUnansweredQuestions(analysis.questions, answers).map(
    ({ code }) => code,
  );
  assertInput(unansweredCodes.length === 0, `answers lacks ${unansweredCodes.join(', ')}`);

  const format = applyAnswers(analysis.format, answers);
  const parseDate = memoizeByText((text) => parseDateCell(text, format.dateOrder));
  const parseAmount = memoizeByText((text) =>
    parseMagnitude(text, format.decimalSeparator, denomination),
  );
  const readType = await createTypeReader(records, format);
  const latestDate = getLatestEntryDate(analysis.today);
  const maxAmountMinor = isOwnExport ? MAX_STORED_AMOUNT_MINOR : getMaxNewAmountMinor(denomination);

  function parseRecord(record: CsvRecord): ParsedRow | RowProblem {
    const { line, dateText } = record;
    const date = parseDate(dateText);
    if (date === null) return { code: 'invalidDate', line, text: dateText };
    if (date > latestDate) return { code: 'dateTooFarAhead', line, text: dateText };

    const { text, numberText } = record.amount;
    const amountMinor = parseAmount(numberText);
    if (typeof amountMinor === 'string') return { code: amountMinor, line, text };
    if (amountMinor === 0) return { code: 'zeroAmount', line, text };
    if (amountMinor > maxAmountMinor) return { code: 'amountTooLarge', line, text };
    const { type, typeEvidence } = readType(record);
    return { record, date, amountMinor, type, typeEvidence };
  }

  const rows: ParsedRow[] = [];
  const problems = [...analysis.problems];
  await forEachInBatches(records, (record) => {
    const result = parseRecord(record);
    if ('code' in result) problems.push(result);
    else rows.push(result);
  });
  const categories = await listFileCategories(rows);
  return { categories, rows, problems: listDistinctProblems(problems), denomination, isOwnExport };
}

/** Sorts by line. A row with several amounts would otherwise repeat a problem such as its date. */
function listDistinctProblems(problems: RowProblem[]): RowProblem[] {
  const sortedProblems = [...problems].sort((first, second) => first.line - second.line);
  return sortedProblems.filter(({ code, line, text }, index) => {
    const previous = sortedProblems[index - 1];
    return previous?.line !== line || previous.code !== code || previous.text !== text;
  });
}
