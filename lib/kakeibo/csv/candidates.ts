import { MAX_NOTE_LENGTH, type EntryInput } from '../entry';
import { assertInput } from '../errors';
import { getTagNameKey, MAX_TAG_NAME_LENGTH, normalizeTagName, TAG_SEPARATOR } from '../tag';
import { sanitizeText, truncateText } from '../text';
import { forEachInBatches } from './batches';
import type { FileCategory } from './categories';
import { memoizeByText } from './memoize';
import type { ParsedFile, ParsedRow } from './values';
import { OPENING_BALANCE_PATTERN, TRANSFER_PATTERN } from './vocabulary';

export type ExclusionReason =
  'duplicate' | 'transfer' | 'openingBalance' | 'plannedIncome' | 'fixedCost' | 'unexpectedSign';

/** A row in the form in which it would be stored. */
export type ImportCandidate = Omit<EntryInput, 'tagIds'> & {
  /** The index among the file's candidates. `line` is not unique: a row may hold several amounts. */
  id: number;
  line: number;
  tagNames: string[];
  isNoteShortened: boolean;
  hasShortenedTag: boolean;
  /** Why the row starts unselected; null when it starts selected. */
  exclusionReason: ExclusionReason | null;
};

type TagList = Pick<ImportCandidate, 'tagNames' | 'hasShortenedTag'>;

/** Our own tag names may contain these, so they separate tags only in other apps' files. */
const OTHER_TAG_SEPARATORS = /[|,]/g;

function shortenText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : truncateText(text, maxLength).trimEnd();
}

function parseTagList(text: string): TagList {
  const namesByKey = new Map<string, string>();
  let hasShortenedTag = false;
  for (const fullName of text.split(TAG_SEPARATOR).map(normalizeTagName)) {
    const name = shortenText(fullName, MAX_TAG_NAME_LENGTH);
    const key = getTagNameKey(name);
    if (name !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
    hasShortenedTag ||= name !== fullName;
  }
  return { tagNames: [...namesByKey.values()], hasShortenedTag };
}

function joinTagSources(tagsText: string, category: FileCategory, isOwnExport: boolean): string {
  const text = isOwnExport ? tagsText : tagsText.replace(OTHER_TAG_SEPARATORS, TAG_SEPARATOR);
  if (!category.keepAsTag) return text;
  return text + TAG_SEPARATOR + category.name.replaceAll(TAG_SEPARATOR, ',');
}

function findReasonInText({ record }: ParsedRow): ExclusionReason | null {
  const texts = [record.typeText, record.categoryText, record.note];
  if (texts.some((text) => OPENING_BALANCE_PATTERN.test(text))) return 'openingBalance';
  return texts.some((text) => TRANSFER_PATTERN.test(text)) ? 'transfer' : null;
}

function findReasonInSign(
  { type, typeEvidence }: ParsedRow,
  { target }: FileCategory,
): ExclusionReason | null {
  const isOutgoingIncome = target === 'income' && type === 'expense' && typeEvidence === 'stated';
  return isOutgoingIncome || typeEvidence === 'contradicted' ? 'unexpectedSign' : null;
}

/** Applies the category assignments. Rows of a skipped category yield no candidate. */
export async function buildCandidates(
  { rows, isOwnExport }: ParsedFile,
  categories: readonly FileCategory[],
): Promise<ImportCandidate[]> {
  const categoriesByName = new Map(categories.map((category) => [category.name, category]));
  const getTagList = memoizeByText(parseTagList);
  const candidates: ImportCandidate[] = [];

  await forEachInBatches(rows, (row) => {
    const { record } = row;
    const fileCategory = categoriesByName.get(record.categoryText);
    assertInput(fileCategory !== undefined, `categories lacks "${record.categoryText}"`);
    const { target } = fileCategory;
    if (target === 'skip') return;

    const category = target === 'income' || row.type === 'income' ? null : target;
    const fullNote = sanitizeText(record.note).trim();
    const note = shortenText(fullNote, MAX_NOTE_LENGTH);
    const tagList = getTagList(joinTagSources(record.tagsText, fileCategory, isOwnExport));
    const reasonInText = isOwnExport ? null : findReasonInText(row);
    candidates.push({
      id: candidates.length,
      line: record.line,
      date: row.date,
      type: category ? 'expense' : 'income',
      amountMinor: row.amountMinor,
      category,
      note,
      isNoteShortened: note !== fullNote,
      tagNames: tagList.tagNames,
      hasShortenedTag: tagList.hasShortenedTag,
      exclusionReason: reasonInText ?? findReasonInSign(row, fileCategory),
    });
  });
  return candidates;
}
