import Papa from 'papaparse';

import type { Entry } from '../entry';
import { formatPlainAmount, type Denomination } from '../money';
import { TAG_SEPARATOR, type Tag } from '../tag';
import { forEachBatch } from './batches';

export const EXPORT_HEADER = ['date', 'type', 'category', 'amount', 'currency', 'tags', 'note'];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// Text that already looks escaped ("'=1") is escaped again, which keeps the escape reversible.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}

function formatRows(rows: string[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PREFIX }) + LINE_END;
}

export async function formatEntriesCsv(
  entries: readonly Entry[],
  tags: readonly Tag[],
  denomination: Denomination,
): Promise<string> {
  const tagNamesById = new Map(tags.map((tag) => [tag.id, tag.name]));
  const listFields = (entry: Entry) => [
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

  const chunks = [BYTE_ORDER_MARK, formatRows([EXPORT_HEADER])];
  await forEachBatch(entries, (batch) => {
    chunks.push(formatRows(batch.map(listFields)));
  });
  return chunks.join('');
}
