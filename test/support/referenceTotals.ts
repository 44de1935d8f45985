import { mapCategories } from '@/lib/kakeibo/category';

export function sumField(items, fieldName: string): number {
  return items.reduce((total, item) => total + item[fieldName], 0);
}

/** The reference implementation of the totals that the repository computes in SQL. */
export function sumEntriesInMemory(entries) {
  const sumWhere = (predicate) => sumField(entries.filter(predicate), 'amountMinor');
  return {
    entryCount: entries.length,
    incomeMinor: sumWhere((entry) => entry.type === 'income'),
    spentByCategory: mapCategories((category) => sumWhere((entry) => entry.category === category)),
  };
}
