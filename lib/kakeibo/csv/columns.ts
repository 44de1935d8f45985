import { splitAmountCell } from './amounts';
import { isDateCell } from './dates';
import { containsTerm, foldLabel, HEADER_TERMS } from './vocabulary';

export const COLUMN_ROLES = [
  'date',
  'amount',
  'outflow',
  'inflow',
  'type',
  'category',
  'currency',
  'tags',
  'note',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The role of each column, by index. Only `note` and `ignore` may occur more than once. */
export type ColumnMapping = readonly ColumnRole[];

export type CsvColumn = {
  /** Empty in a file with no header. */
  header: string;
  /** The non-empty values of the first rows. */
  samples: string[];
};

export type DataRole = Exclude<ColumnRole, 'ignore'>;

export const DATA_ROLES = COLUMN_ROLES.filter((role) => role !== 'ignore');

export function isAmountCell(text: string): boolean {
  return splitAmountCell(text) !== null && !isDateCell(text);
}

export function isDateHeader(text: string): boolean {
  const label = foldLabel(text);
  return HEADER_TERMS.date.some((term) => containsTerm(label, term));
}

/** Counts the distinct roles that `cells` name, to tell a header from a title. */
export function countHeaderRoles(cells: readonly string[]): number {
  const labels = cells.map(foldLabel);
  return DATA_ROLES.filter((role) => labels.some((label) => HEADER_TERMS[role].includes(label)))
    .length;
}

function listConflictingRoles(role: ColumnRole): ColumnRole[] {
  if (role === 'note') return [];
  if (role === 'amount') return ['amount', 'outflow', 'inflow'];
  return role === 'outflow' || role === 'inflow' ? [role, 'amount'] : [role];
}

/** Gives `role` to one column, and sets any column with a conflicting role to `ignore`. */
export function assignColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole,
): ColumnMapping {
  const conflictingRoles = listConflictingRoles(role);
  return mapping.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return conflictingRoles.includes(currentRole) ? 'ignore' : currentRole;
  });
}

export function listMissingRoles(mapping: ColumnMapping): ('date' | 'amount')[] {
  return (['date', 'amount'] as const).filter(
    (requiredRole) => !listConflictingRoles(requiredRole).some((role) => mapping.includes(role)),
  );
}
