export const CATEGORIES = ['needs', 'wants', 'culture', 'unexpected'] as const;

export type Category = (typeof CATEGORIES)[number];

export type ByCategory<Value> = Record<Category, Value>;

export function mapCategories<Value>(getValue: (category: Category) => Value): ByCategory<Value> {
  return {
    needs: getValue('needs'),
    wants: getValue('wants'),
    culture: getValue('culture'),
    unexpected: getValue('unexpected'),
  };
}
