import type { Day } from '../calendar';
import { CATEGORIES } from '../category';
import { getCurrency, type CurrencyCode } from '../currencies';
import type { EntryType } from '../entry';
import { findDecimalSeparator, isAmbiguousNumber, type DecimalSeparator } from './amounts';
import { filterInBatches, forEachInBatches } from './batches';
import { inferDateOrder, parseDateCell, type DateOrder } from './dates';
import { memoizeByText } from './memoize';
import type { CsvRecord } from './records';
import { findEntryType, TRANSFER_PATTERN } from './vocabulary';

export const EXPENSE_SIGNS = ['negative', 'positive'] as const;
export type ExpenseSign = (typeof EXPENSE_SIGNS)[number];

/** How a file spells its values. */
export type CsvFormat = {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** Applies to rows whose type no column states. */
  expenseSign: ExpenseSign;
  /** The meaning of unrecognized values of the type column, keyed by the question's `text`. */
  typeValues: Record<string, EntryType>;
};

export type FormatAnswers = Partial<CsvFormat>;

/** What the file does not settle. `line` and `text` give an example from it. */
export type FormatQuestion = { line: number; text: string } & (
  | { code: 'dateOrder'; options: { order: DateOrder; day: Day | null }[] }
  | { code: 'decimalSeparator' }
  | { code: 'expenseSign'; proposal: ExpenseSign }
  | { code: 'typeValue' }
);

/** Where there is a question, its answer replaces `value`. */
type Inference<Value> = { value: Value; question?: FormatQuestion };

async function inferDates(records: CsvRecord[]): Promise<Inference<DateOrder>> {
  const linesByText = new Map<string, number>();
  await forEachInBatches(records, ({ dateText, line }) => {
    if (!linesByText.has(dateText)) linesByText.set(dateText, line);
  });

  const { orders, ambiguousText: text } = await inferDateOrder([...linesByText.keys()]);
  const [value = 'dayFirst'] = orders;
  if (text === null) return { value };
  const options = orders.map((order) => ({ order, day: parseDateCell(text, order) }));
  return {
    value,
    question: { code: 'dateOrder', line: linesByText.get(text) ?? 0, text, options },
  };
}

async function inferDecimalSeparator(
  records: CsvRecord[],
  currencyCode: CurrencyCode,
): Promise<Inference<DecimalSeparator>> {
  const separators = new Set<DecimalSeparator>();
  const ambiguousRecords: CsvRecord[] = [];
  await forEachInBatches(records, (record) => {
    const separator = findDecimalSeparator(record.amount.numberText);
    if (separator) separators.add(separator);
    else if (isAmbiguousNumber(record.amount.numberText)) ambiguousRecords.push(record);
  });

  const [value = '.'] = separators;
  const [example] = ambiguousRecords;
  if (!example || separators.size === 1) return { value };
  const { line, amount } = example;
  // In a currency with no decimals, the mark in "1,200" is grouping.
  if (separators.size === 0 && getCurrency(currencyCode).decimals === 0) {
    const usesMark = (mark: string) =>
      ambiguousRecords.some((record) => record.amount.numberText.includes(mark));
    if (!usesMark('.')) return { value: '.' };
    if (!usesMark(',')) return { value: ',' };
  }
  return { value, question: { code: 'decimalSeparator', line, text: amount.text } };
}

function hasOwnCategory({ categoryText }: CsvRecord): boolean {
  return CATEGORIES.some((category) => category === categoryText.toLowerCase());
}

/** Mostly positive amounts could be a list of spending, a card statement or a list of income. */
function inferExpenseSign(
  records: CsvRecord[],
  untypedRecords: CsvRecord[],
): Inference<ExpenseSign> {
  const negativeCount = records.filter(({ amount }) => amount.isNegative).length;
  const value = negativeCount > 0 ? 'negative' : 'positive';
  const example = untypedRecords.find(({ amount }) => !amount.isNegative);
  const isSettled =
    negativeCount > records.length / 2 ||
    (negativeCount === 0 && untypedRecords.every(hasOwnCategory));
  if (!example || isSettled) return { value };
  const { line, amount } = example;
  return { value, question: { code: 'expenseSign', line, text: amount.text, proposal: value } };
}

function listTypeQuestions(untypedRecords: CsvRecord[]): FormatQuestion[] {
  const questions = new Map<string, FormatQuestion>();
  for (const { line, typeText: text } of untypedRecords) {
    if (text !== '' && !questions.has(text)) questions.set(text, { code: 'typeValue', line, text });
  }
  return [...questions.values()];
}

export async function inferFormat(
  records: CsvRecord[],
  currencyCode: CurrencyCode,
): Promise<{ format: CsvFormat; questions: FormatQuestion[] }> {
  const dates = await inferDates(records);
  const decimals = await inferDecimalSeparator(records, currencyCode);

  const isKnownType = memoizeByText(
    (text) => findEntryType(text) !== null || TRANSFER_PATTERN.test(text),
  );
  const untypedRecords = await filterInBatches(
    records,
    ({ columnType, typeText }) => !columnType && !isKnownType(typeText),
  );
  // Signed amounts make the meaning of an unrecognized type value irrelevant.
  const isSigned = records.some(({ amount }) => amount.isNegative);
  const typeQuestions = isSigned ? [] : listTypeQuestions(untypedRecords);
  const sign = inferExpenseSign(
    records,
    untypedRecords.filter(({ typeText }) => isSigned || typeText === ''),
  );

  return {
    format: {
      dateOrder: dates.value,
      decimalSeparator: decimals.value,
      expenseSign: sign.value,
      typeValues: {},
    },
    questions: [dates.question, decimals.question, sign.question, ...typeQuestions].filter(
      (question) => question !== undefined,
    ),
  };
}

export function findTypeAnswer({ typeValues = {} }: FormatAnswers, text: string): EntryType | null {
  return Object.hasOwn(typeValues, text) ? (typeValues[text] ?? null) : null;
}

export function listUnansweredQuestions(
  questions: readonly FormatQuestion[],
  answers: FormatAnswers,
): FormatQuestion[] {
  return questions.filter(({ code, text }) =>
    code === 'typeValue' ? !findTypeAnswer(answers, text) : !answers[code],
  );
}

export function applyAnswers(format: CsvFormat, answers: FormatAnswers): CsvFormat {
  return {
    dateOrder: answers.dateOrder ?? format.dateOrder,
    decimalSeparator: answers.decimalSeparator ?? format.decimalSeparator,
    expenseSign: answers.expenseSign ?? format.expenseSign,
    typeValues: answers.typeValues ?? format.typeValues,
  };
}
