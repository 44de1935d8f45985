import { createContext } from 'react';

import type { DateFormats } from '@/lib/i18n/dateFormats';
import type { NumberFormats } from '@/lib/i18n/numberFormats';

import { useRequiredContext } from './useRequiredContext';

export type Formats = DateFormats &
  NumberFormats & {
    /** Replaces each amount mask in `text` with a word that a screen reader can speak. */
    toSpokenText: (text: string) => string;
  };

export const FormatsContext = createContext<Formats | null>(null);

/** Dates follow the app's language, and numbers follow the device's locale. */
export function useFormats(): Formats {
  return useRequiredContext(FormatsContext, 'FormatsContext');
}
