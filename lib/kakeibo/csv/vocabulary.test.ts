import * as languages from '@/lib/i18n/languages';

import { findCategoryByName, findEntryType } from './vocabulary';

describe.each(Object.entries(languages))('in language %s', (_, { messages }) => {
  test.each(Object.entries(messages.categories))(
    'recognizes category %s as %s',
    (category, name) => {
      expect(findCategoryByName(name)).toBe(category);
    },
  );

  test.each(Object.entries(messages.entryTypes))('recognizes entry type %s as %s', (type, name) => {
    expect(findEntryType(name)).toBe(type);
  });

  test('recognizes income as a category', () => {
    expect(findCategoryByName(messages.entryTypes.income)).toBe('income');
  });
});
