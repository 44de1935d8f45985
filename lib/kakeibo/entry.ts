import { isValidDay, shiftDayByYears, type Day } from './calendar';
import type { Category } from './category';
import { assertInput } from './errors';
import { validateAmount, type Denomination } from './money';
import { validateText } from './text';

export const ENTRY_TYPES = ['expense', 'income'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const MAX_NOTE_LENGTH = 200;

/** The fields of an entry that the user edits. */
export type EntryInput = {
  type: EntryType;
  amountMinor: number;
  /** Required for an expense, null for income. */
  category: Category | null;
  date: Day;
  note: string;
  tagIds: string[];
};

export type Entry = EntryInput & { id: string; createdAt: string; updatedAt: string };

export function getLatestEntryDate(today: Day): Day {
  return shiftDayByYears(today, 1);
}

export type EntryDateIssue = 'invalid' | 'tooFarAhead';

export function findEntryDateIssue(date: string, today: Day): EntryDateIssue | null {
  if (!isValidDay(date)) return 'invalid';
  return date > getLatestEntryDate(today) ? 'tooFarAhead' : null;
}

export function isCategoryMissing({ type, category }: Pick<EntryInput, 'type' | 'category'>) {
  return type === 'expense' && category === null;
}

type EntryContext = { denomination: Denomination; today: Day; existingEntry: Entry | null };

/** Returns `input` in its stored form, or throws `invalidInput`. */
export function validateEntry(input: EntryInput, context: EntryContext): EntryInput {
  const { denomination, today, existingEntry } = context;
  const { type, date } = input;
  const bounds = {
    denomination,
    existingAmountsMinor: existingEntry ? [existingEntry.amountMinor] : [],
  };
  assertInput(!isCategoryMissing(input), 'category is required when type is "expense"');
  assertInput(findEntryDateIssue(date, today) === null, `date "${date}" is invalid on ${today}`);

  return {
    type,
    amountMinor: validateAmount('amountMinor', input.amountMinor, bounds),
    category: type === 'expense' ? input.category : null,
    date,
    note: validateText('note', input.note, MAX_NOTE_LENGTH),
    tagIds: [...new Set(input.tagIds)],
  };
}
