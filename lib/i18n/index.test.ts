import { createI18n, resolveLanguageCode, type LanguageCode } from '.';

describe('resolveLanguageCode', () => {
  test('prefers the earliest supported code', () => {
    expect(resolveLanguageCode(['ja', 'de', 'en'])).toBe('ja');
  });

  test('skips null and unsupported codes', () => {
    expect(resolveLanguageCode([null, 'ca', 'es'])).toBe('es');
  });

  test('falls back to English when no code is supported', () => {
    expect(resolveLanguageCode([null, 'pt', 'ko'])).toBe('en');
  });
});

describe('plural forms', () => {
  function formatEntryCount(code: LanguageCode, count: number): string {
    return createI18n(code, 'en-US').t('common.entryCount', { count });
  }

  test.each<[LanguageCode, string[]]>([
    ['en', ['0 entries', '1 entry', '2 entries']],
    ['it', ['0 voci', '1 voce', '2 voci']],
    ['es', ['0 apuntes', '1 apunte', '2 apuntes']],
    ['fr', ['0 opération', '1 opération', '2 opérations']],
    ['de', ['0 Einträge', '1 Eintrag', '2 Einträge']],
    ['ja', ['0件', '1件', '2件']],
  ])('%s formats the counts 0, 1 and 2', (code, expected) => {
    expect([0, 1, 2].map((count) => formatEntryCount(code, count))).toEqual(expected);
  });

  test.each<[LanguageCode, string]>([
    ['it', '1,000,000 voci'],
    ['es', '1,000,000 apuntes'],
    ['fr', '1,000,000 opérations'],
  ])('%s uses the base key for a million, whose plural category is "many"', (code, expected) => {
    expect(formatEntryCount(code, 1_000_000)).toBe(expected);
  });
});

describe('numbers in messages', () => {
  test.each<[LanguageCode, string, string]>([
    ['en', 'de-DE', '123.456 entries'],
    ['de', 'en-US', '123,456 Einträge'],
    ['ja', 'en-IN', '1,23,456件'],
  ])('in %s follow the device locale %s', (code, localeTag, expected) => {
    expect(createI18n(code, localeTag).t('common.entryCount', { count: 123_456 })).toBe(expected);
  });
});
