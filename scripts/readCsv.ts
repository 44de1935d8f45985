// Reads a CSV file as the importer would, accepting its proposals. Prints one JSON line per row
// to stdout, and problems and questions to stderr. Exits with 1 if any row could not be read.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toDay } from '@/lib/kakeibo/calendar';
import { DECIMAL_SEPARATORS } from '@/lib/kakeibo/csv/amounts';
import { analyzeTable } from '@/lib/kakeibo/csv/analysis';
import { buildCandidates } from '@/lib/kakeibo/csv/candidates';
import { listMissingRoles } from '@/lib/kakeibo/csv/columns';
import { DATE_ORDERS } from '@/lib/kakeibo/csv/dates';
import {
  EXPENSE_SIGNS,
  listUnansweredQuestions,
  type FormatAnswers,
} from '@/lib/kakeibo/csv/format';
import { MAX_CSV_BYTE_COUNT, readCsvTable } from '@/lib/kakeibo/csv/table';
import { parseValues, type ParsedFile } from '@/lib/kakeibo/csv/values';
import { CURRENCY_CODES, getCurrency, type CurrencyCode } from '@/lib/kakeibo/currencies';
import { rescaleAmount } from '@/lib/kakeibo/money';

const USAGE = `Usage: npm run -s csv:read -- FILE [CURRENCY] [--date-order ${DATE_ORDERS.join('|')}]
  [--decimal-separator ${DECIMAL_SEPARATORS.join('|')}] [--expense-sign ${EXPENSE_SIGNS.join('|')}]`;

function printDiagnostic(kind: 'problem' | 'question' | 'notice', details: object): void {
  console.error(`${kind}: ${JSON.stringify(details)}`);
}

function parseChoice<Choice extends string>(
  text: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === text);
  if (text !== undefined && !choice)
    throw new Error(`"${text}" is not one of ${choices.join(' ')}`);
  return choice;
}

function parseCommandLine() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      'expense-sign': { type: 'string' },
    },
  });
  const [fileName, currency] = positionals;
  if (!fileName) throw new Error(USAGE);
  return {
    // npm runs scripts in the package root, and INIT_CWD is where it was invoked.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    currencyCode: parseChoice(currency?.toUpperCase(), CURRENCY_CODES) ?? 'EUR',
    answers: {
      dateOrder: parseChoice(values['date-order'], DATE_ORDERS),
      decimalSeparator: parseChoice(values['decimal-separator'], DECIMAL_SEPARATORS),
      expenseSign: parseChoice(values['expense-sign'], EXPENSE_SIGNS),
    },
  };
}

function rejectFile(problem: object): null {
  printDiagnostic('problem', problem);
  return null;
}

async function parseFile(
  filePath: string,
  currencyCode: CurrencyCode,
  givenAnswers: FormatAnswers,
): Promise<ParsedFile | null> {
  const byteCount = fs.statSync(filePath).size;
  if (byteCount > MAX_CSV_BYTE_COUNT) return rejectFile({ code: 'fileTooLarge', byteCount });
  const result = await readCsvTable(fs.readFileSync(filePath));
  if (!result.ok) return rejectFile(result.problem);

  const { table } = result;
  const roles = listMissingRoles(table.proposedMapping);
  if (roles.length > 0) return rejectFile({ code: 'missingColumns', roles });
  if (table.columns.every(({ header }) => header === '')) {
    printDiagnostic('notice', { code: 'noHeader', proposal: table.proposedMapping });
  }

  const analysis = await analyzeTable(table, table.proposedMapping, {
    denomination: { currencyCode, storedDecimals: getCurrency(currencyCode).decimals },
    today: toDay(new Date()),
  });
  const answers = { ...givenAnswers };
  for (const question of listUnansweredQuestions(analysis.questions, givenAnswers)) {
    printDiagnostic('question', question);
    if (question.code === 'expenseSign') answers.expenseSign = question.proposal;
  }
  const isAmbiguous = listUnansweredQuestions(analysis.questions, answers).length > 0;
  return isAmbiguous ? null : parseValues(analysis, answers);
}

async function printRows(file: ParsedFile): Promise<void> {
  for (const problem of file.problems) printDiagnostic('problem', problem);
  for (const { name, target } of file.categories.filter(({ isRecognized }) => !isRecognized)) {
    printDiagnostic('notice', { code: 'unknownCategory', text: name, proposal: target });
  }

  const candidates = await buildCandidates(file, file.categories);
  const { currencyCode, storedDecimals } = file.denomination;
  const hasFractions = candidates.some(
    ({ amountMinor }) => amountMinor % 10 ** storedDecimals !== 0,
  );
  const decimals = hasFractions ? storedDecimals : getCurrency(currencyCode).decimals;
  if (decimals !== getCurrency(currencyCode).decimals) {
    printDiagnostic('notice', { code: 'widenedDecimals', decimals });
  }

  for (const candidate of candidates) {
    const { line, date, type, category, tagNames: tags, note, exclusionReason } = candidate;
    const amountMinor = rescaleAmount(candidate.amountMinor, storedDecimals, decimals);
    console.log(JSON.stringify({ date, type, amountMinor, category, tags, note }));
    if (exclusionReason) printDiagnostic('notice', { code: exclusionReason, line });
    if (candidate.isNoteShortened) printDiagnostic('notice', { code: 'noteShortened', line });
    if (candidate.hasShortenedTag) printDiagnostic('notice', { code: 'tagShortened', line });
  }
}

async function main(): Promise<void> {
  const { filePath, currencyCode, answers } = parseCommandLine();
  const file = await parseFile(filePath, currencyCode, answers);
  if (file) await printRows(file);
  if (!file || file.problems.length > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
