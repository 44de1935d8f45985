import { assertInput } from './errors';

// Native SQLite bindings truncate at NUL and cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Characters with no Unicode decomposition, and the apostrophe that iOS keyboards substitute.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  œ: 'oe',
  æ: 'ae',
  '’': "'",
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, maxLength: number): boolean {
  return countCharacters(text) <= maxLength;
}

/** Returns `text` in its stored form, or throws `invalidInput`. */
export function validateText(fieldName: string, text: string, maxLength: number): string {
  const storedText = sanitizeText(text).trim();
  assertInput(fitsLength(storedText, maxLength), `${fieldName} exceeds ${maxLength} characters`);
  return storedText;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function abbreviateText(text: string, maxLength: number): string {
  return fitsLength(text, maxLength) ? text : `${truncateText(text, maxLength)}…`;
}

/** The pass through upper case equates ß with ss. */
function foldLetters(text: string): string {
  return text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Folds case in any script. Case mapping detaches the accents of İ and ΐ, which this undoes. */
export function foldCase(text: string): string {
  return foldLetters(text).replaceAll('i\u0307', 'i').normalize('NFC');
}

/** Folds case and accents. Its output is stored, so changing it requires a migration. */
export function foldForSearch(text: string): string {
  return foldLetters(text.normalize('NFKD').replace(COMBINING_ACCENTS, '')).replace(
    SEARCH_EQUIVALENT_PATTERN,
    (character) => SEARCH_EQUIVALENTS[character] ?? character,
  );
}
