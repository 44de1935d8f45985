// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './language';
import * as languages from './languages';

export type LanguageCode = keyof typeof languages;

export const LANGUAGE_CODES = Object.keys(languages) as LanguageCode[];

export function getLanguage(code: LanguageCode): Language {
  return languages[code];
}

function isLanguageCode(code: string | null): code is LanguageCode {
  return LANGUAGE_CODES.some((supportedCode) => supportedCode === code);
}

/** Returns the first supported code in `preferredCodes`, or English. */
export function resolveLanguageCode(preferredCodes: (string | null)[]): LanguageCode {
  return preferredCodes.find(isLanguageCode) ?? 'en';
}

export function createI18n(code: LanguageCode, numberLocaleTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: code,
    resources: { [code]: { translation: getLanguage(code).messages } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only garble them.
    interpolation: { escapeValue: false },
  });

  // The built-in `number` format follows the app's language, and numbers follow the device's locale.
  const numberFormat = new Intl.NumberFormat(numberLocaleTag);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
