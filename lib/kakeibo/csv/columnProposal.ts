import { isCurrencyLabel, splitAmountCell } from './amounts';
import {
  DATA_ROLES,
  isAmountCell,
  listMissingRoles,
  type ColumnMapping,
  type ColumnRole,
  type CsvColumn,
  type DataRole,
} from './columns';
import { isDateCell } from './dates';
import { memoizeByText } from './memoize';
import {
  containsTerm,
  findCategoryByName,
  findEntryType,
  foldLabel,
  HEADER_TERMS,
  QUANTITY_TERMS,
  TOTAL_TERMS,
  TRANSFER_PATTERN,
} from './vocabulary';

type ColumnProposal = CsvColumn & { label: string; role: ColumnRole };
type TermMatcher = (label: string, term: string) => boolean;

/** Expense, income and transfer. */
const MAX_TYPE_VALUE_COUNT = 3;

function matchesMostSamples({ samples }: CsvColumn, predicate: (text: string) => unknown): boolean {
  return (
    samples.length > 0 && samples.filter(memoizeByText(predicate)).length >= samples.length / 2
  );
}

/** Rejects a misleading header: "Valuta" can be a value date, and "income" a boolean. */
function canHaveRole(column: CsvColumn, role: DataRole): boolean {
  const { samples } = column;
  if (samples.length === 0) return role !== 'date';
  switch (role) {
    case 'date':
      return samples.some(isDateCell);
    case 'amount':
    case 'outflow':
    case 'inflow':
      return samples.some(isAmountCell);
    case 'type':
      return !matchesMostSamples(
        column,
        (text) => findCategoryByName(text) && !findEntryType(text),
      );
    case 'currency':
      return samples.some((text) => !/\d/.test(text));
    default:
      return true;
  }
}

/** A short term such as "in" also occurs inside unrelated headers ("Balance in EUR"). */
function matchesPartially(label: string, term: string): boolean {
  return label.startsWith(`${term} `) || (term.length > 3 && containsTerm(label, term));
}

function listHeaderMatches(
  columns: ColumnProposal[],
  role: DataRole,
  matchesTerm: TermMatcher,
): ColumnProposal[] {
  return HEADER_TERMS[role]
    .flatMap((term) => columns.filter((column) => matchesTerm(column.label, term)))
    .filter((column) => column.role === 'ignore' && canHaveRole(column, role));
}

function assignByHeader(columns: ColumnProposal[], matchesTerm: TermMatcher): void {
  for (const role of DATA_ROLES) {
    if (columns.some((column) => column.role === role)) continue;
    const matches = listHeaderMatches(columns, role, matchesTerm);
    for (const column of role === 'note' ? matches : matches.slice(0, 1)) column.role = role;
  }
}

/** Beside a quantity, the total is the amount and the price is per unit. */
function assignLineTotal(columns: ColumnProposal[]): void {
  const total = columns.find(({ label }) => TOTAL_TERMS.includes(label));
  const quantity = columns.find(({ label }) => QUANTITY_TERMS.includes(label));
  // With no price column, "Cantidad" is the amount itself.
  const hasPrice = columns.some(
    (column) => column !== total && column !== quantity && matchesMostSamples(column, isAmountCell),
  );
  if (total && quantity && hasPrice) total.role = 'amount';
}

/** Assigns "Debit amount" and "Credit amount" before either is taken for the only amount. */
function assignFlowPair(columns: ColumnProposal[]): void {
  const matchesTerm: TermMatcher = (label, term) =>
    matchesPartially(label, term) || label.endsWith(` ${term}`);
  const [outflow] = listHeaderMatches(columns, 'outflow', matchesTerm);
  const [inflow] = listHeaderMatches(columns, 'inflow', matchesTerm);
  const hasAmount = !listMissingRoles(columns.map(({ role }) => role)).includes('amount');
  if (hasAmount || !outflow || !inflow || outflow === inflow) return;
  outflow.role = 'outflow';
  inflow.role = 'inflow';
}

/** An unreadable "Amount" column keeps its role, so that "Balance" does not silently replace it. */
function assignUnreadableColumns(columns: ColumnProposal[]): void {
  for (const role of listMissingRoles(columns.map((column) => column.role))) {
    const match = columns.find(({ label }) => HEADER_TERMS[role].includes(label));
    if (match) match.role = role;
  }
}

function assignByContent(columns: ColumnProposal[]): void {
  const hasRole = (role: ColumnRole) => columns.some((column) => column.role === role);
  const hasKnownHeader = DATA_ROLES.filter(hasRole).length >= 2;
  function assignFirstMatch(role: DataRole, predicate: (text: string) => unknown): void {
    if (hasRole(role)) return;
    const match = columns.find(
      (column) => column.role === 'ignore' && matchesMostSamples(column, predicate),
    );
    if (match) match.role = role;
  }

  assignFirstMatch('date', isDateCell);
  if (!hasRole('outflow') && !hasRole('inflow')) {
    // A sign, symbol or separator tells an amount from a row or account number.
    assignFirstMatch('amount', (text) => /\D/.test(text) && isAmountCell(text));
    assignFirstMatch('amount', isAmountCell);
  }
  assignFirstMatch('type', findEntryType);
  if (hasKnownHeader) {
    assignFirstMatch('category', findCategoryByName);
    return;
  }

  assignFirstMatch('currency', isCurrencyLabel);
  const textColumns = columns.filter(
    (column) =>
      column.role === 'ignore' && matchesMostSamples(column, (text) => /\p{L}/u.test(text)),
  );
  // A sole text column is the note, even where its words resemble categories.
  if (textColumns.length > 1) assignFirstMatch('category', findCategoryByName);
  for (const column of textColumns) if (column.role === 'ignore') column.role = 'note';
}

function clearRedundantAmount(columns: ColumnProposal[]): void {
  const [amount, outflow, inflow] = ['amount', 'outflow', 'inflow'].map((role) =>
    columns.find((column) => column.role === role),
  );
  const flow = outflow ?? inflow;
  if (!amount || !flow) return;
  const isRunningTotal =
    containsTerm(amount.label, 'total') &&
    findEntryType(flow.header) !== null &&
    matchesMostSamples(flow, isAmountCell);
  if ((outflow && inflow) || isRunningTotal) amount.role = 'ignore';
  else flow.role = 'ignore';
}

function clearUnrelatedType(columns: ColumnProposal[]): void {
  const type = columns.find(({ role }) => role === 'type');
  if (!type) return;
  const amount = columns.find(({ role }) => role === 'amount');
  const isSigned = amount?.samples.some((text) => splitAmountCell(text)?.isNegative);
  const { samples } = type;

  // Negative amounts need a value that explains them: a lone "credit" may mean a loan.
  const hasKnownValue = isSigned
    ? samples.some((text) => findEntryType(text) === 'expense' || TRANSFER_PATTERN.test(text))
    : samples.some(findEntryType);
  // Unknown values matter only where nothing else tells expenses from income.
  const needsQuestion = amount && !isSigned && new Set(samples).size <= MAX_TYPE_VALUE_COUNT;
  if (!hasKnownValue && !needsQuestion) type.role = 'ignore';
}

/** A repeated date header starts a second table, whose cells belong to other entries. */
function clearAdjacentTable(columns: ColumnProposal[]): void {
  const date = columns.find(({ role }) => role === 'date');
  if (!date?.label) return;
  const startIndex = columns.findIndex(
    ({ label }, index) => index > columns.indexOf(date) && label === date.label,
  );
  if (startIndex === -1) return;
  const firstTableLabels = columns.slice(0, startIndex).map(({ label }) => label);
  for (const column of columns.slice(startIndex)) {
    if (firstTableLabels.includes(column.label)) column.role = 'ignore';
  }
}

export function proposeMapping(csvColumns: readonly CsvColumn[]): ColumnMapping {
  const columns = csvColumns.map((column): ColumnProposal => ({
    ...column,
    label: foldLabel(column.header),
    role: 'ignore',
  }));
  assignLineTotal(columns);
  assignByHeader(columns, (label, term) => label === term);
  assignFlowPair(columns);
  assignByHeader(columns, matchesPartially);
  assignUnreadableColumns(columns);
  assignByContent(columns);
  clearRedundantAmount(columns);
  clearUnrelatedType(columns);
  clearAdjacentTable(columns);
  return columns.map((column) => column.role);
}
