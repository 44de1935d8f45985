import createEmojiRegex from 'emoji-regex';

import { assertInput, JournalError } from './errors';
import { fitsLength, foldCase, sanitizeText } from './text';

export const MAX_TAG_NAME_LENGTH = 24;
export const DEFAULT_TAG_EMOJI = '🏷️';

/** Joins tag names in a CSV field, so no name may contain it. */
export const TAG_SEPARATOR = ';';

export type TagInput = { name: string; emoji: string };

export type Tag = TagInput & { id: string; createdAt: string };

export function normalizeTagName(name: string): string {
  return sanitizeText(name).replace(/\s+/g, ' ').trim();
}

/** Two names denote the same tag when their keys are equal. */
export function getTagNameKey(name: string): string {
  return foldCase(normalizeTagName(name));
}

export type TagNameIssue = 'empty' | 'tooLong' | 'containsSeparator' | 'duplicate';

export function findTagNameIssue(name: string, otherTags: readonly Tag[]): TagNameIssue | null {
  const normalizedName = normalizeTagName(name);
  if (normalizedName === '') return 'empty';
  if (!fitsLength(normalizedName, MAX_TAG_NAME_LENGTH)) return 'tooLong';
  if (normalizedName.includes(TAG_SEPARATOR)) return 'containsSeparator';
  const nameKey = getTagNameKey(name);
  return otherTags.some((tag) => getTagNameKey(tag.name) === nameKey) ? 'duplicate' : null;
}

/** A joined sequence, flag, keycap or skin-tone variant counts as one emoji. */
export function isSingleEmoji(text: string): boolean {
  const emoji = createEmojiRegex().exec(text)?.[0];
  // The iOS keyboard appends a redundant variation selector to some emoji.
  return emoji !== undefined && (text === emoji || text === `${emoji}\uFE0F`);
}

/** Returns `input` in its stored form, or throws `duplicateTagName` or `invalidInput`. */
export function validateTag({ name, emoji }: TagInput, otherTags: readonly Tag[]): TagInput {
  const nameIssue = findTagNameIssue(name, otherTags);
  if (nameIssue === 'duplicate') {
    throw new JournalError('duplicateTagName', `name "${name}" belongs to another tag`);
  }
  assertInput(nameIssue === null, `name "${name}" is invalid: ${nameIssue}`);
  assertInput(isSingleEmoji(emoji), `emoji "${emoji}" is not exactly one emoji`);
  return { name: normalizeTagName(name), emoji };
}
