import type { Locale } from 'date-fns';

import type { en } from './languages/en';

type SingularKey = `${string}_one`;

/** Requires every English key. A language with no singular form omits the `_one` keys. */
type Translated<Section> = {
  [Key in Exclude<keyof Section, SingularKey>]: Section[Key] extends string
    ? string
    : Translated<Section[Key]>;
} & { [Key in Extract<keyof Section, SingularKey>]?: string };

export type DatePatternName = keyof typeof en.datePatterns;

export type Language = {
  /** The language's name for itself. */
  name: string;
  dateLocale: Locale;
  /** date-fns format strings. */
  datePatterns: Record<DatePatternName, string>;
  messages: Translated<typeof en.messages>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en.messages };
  }
}
