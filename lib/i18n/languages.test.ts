import { getLanguage, LANGUAGE_CODES, type LanguageCode } from '.';

type MessageTree = { [key: string]: string | MessageTree };
type Message = { key: string; text: string };

const TRANSLATION_CODES = LANGUAGE_CODES.filter((code) => code !== 'en');

function flattenMessages(tree: MessageTree, keyPrefix = ''): Message[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: keyPrefix + name, text: value }
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function listMessages(code: LanguageCode): Message[] {
  return flattenMessages(getLanguage(code).messages);
}

function listKeys(code: LanguageCode): string[] {
  return listMessages(code)
    .map(({ key }) => key)
    .sort();
}

function listBaseKeys(code: LanguageCode): string[] {
  return listKeys(code).filter((key) => !key.endsWith('_one'));
}

function listSingularKeys(code: LanguageCode): string[] {
  return listKeys(code).filter((key) => key.endsWith('_one'));
}

function getPlaceholdersByKey(code: LanguageCode): Record<string, string[]> {
  return Object.fromEntries(
    listMessages(code).map(({ key, text }) => [key, (text.match(/\{\{.*?\}\}/g) ?? []).sort()]),
  );
}

function hasSingularCategory(code: LanguageCode): boolean {
  // Importing lib/i18n installs the polyfill.
  return new Intl.PluralRules(code).resolvedOptions().pluralCategories.includes('one');
}

describe.each(TRANSLATION_CODES)('the %s translation', (code) => {
  test('has every English key and no other', () => {
    expect(listBaseKeys(code)).toEqual(listBaseKeys('en'));
  });

  test('has the _one keys exactly when the language has that plural category', () => {
    const expectedKeys = hasSingularCategory(code) ? listSingularKeys('en') : [];
    expect(listSingularKeys(code)).toEqual(expectedKeys);
  });

  test('uses the same placeholders as English in each message', () => {
    expect(getPlaceholdersByKey('en')).toMatchObject(getPlaceholdersByKey(code));
  });
});

describe.each(LANGUAGE_CODES)('the %s messages', (code) => {
  const { tabs, categories, reminders } = getLanguage(code).messages;

  test('contain no empty string', () => {
    expect(listMessages(code).filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('have no placeholder in the notification text', () => {
    expect(reminders.notificationTitle).not.toContain('{{');
    expect(reminders.notificationBody).not.toContain('{{');
  });

  test('limit tab labels to 13 characters', () => {
    expect(Object.values(tabs).filter((label) => label.length > 13)).toEqual([]);
  });

  test('limit category names to 12 characters', () => {
    expect(Object.values(categories).filter((name) => name.length > 12)).toEqual([]);
  });
});

describe('French typography', () => {
  function findMessages(pattern: RegExp): Message[] {
    return listMessages('fr').filter(({ text }) => pattern.test(text));
  }

  test('has a no-break space before double punctuation and inside guillemets', () => {
    expect(findMessages(/[^\u00a0][?!:;»]|«[^\u00a0]/)).toEqual([]);
  });

  test('never puts "de" before a month name, where it might need elision', () => {
    expect(findMessages(/\bde \{\{months?\}\}/i)).toEqual([]);
  });
});
