import Papa from 'papaparse';

import type { EntryInput } from '../entry';
import { formatPlainAmount, type Denomination } from '../money';
import { TAG_SEPARATOR, type Tag } from '../tag';

export const EXPORT_HEADER = ['date', 'type', 'category', 'amount', 'currency', 'tags', 'note'];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// Text that already looks escaped ("'=1") is escaped again, which keeps the escape reversible.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}

function formatRows(rows: string[][]): string {
  const text = Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PREFIX });
  // Unlike +, join returns a flat string, so the fragments that Papa concatenated can be freed.
  return [text, LINE_END].join('');
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatRows([EXPORT_HEADER]);
}

/** Returns a function that formats one or more entries as CSV lines. */
export function createEntryFormatter(
  tags: readonly Tag[],
  denomination: Denomination,
): (entries: readonly EntryInput[]) => string {
  const tagNamesById = new Map(tags.map((tag) => [tag.id, tag.name]));
  const listFields = (entry: EntryInput) => [
    entry.date,
    entry.type,
    entry.category ?? '',
    formatPlainAmount(entry.amountMinor, denomination),
    denomination.currencyCode,
    entry.tagIds
      .map((tagId) => tagNamesById.get(tagId))
      .sort()
      .join(TAG_SEPARATOR),
    entry.note,
  ];

  return (entries) => formatRows(entries.map(listFields));
}
