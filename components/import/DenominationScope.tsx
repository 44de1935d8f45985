import type { ReactNode } from 'react';

import { FormatsContext, useFormats } from '@/hooks/useFormats';
import { useSettings } from '@/hooks/useSettings';
import { createNumberFormats } from '@/lib/i18n/numberFormats';
import type { Denomination } from '@/lib/kakeibo/money';

type Props = { denomination: Denomination; children: ReactNode };

/** Formats the amounts of `children` in the unit of a file, which may differ from the journal's. */
export function DenominationScope({ denomination, children }: Props) {
  const formats = useFormats();
  const { hideAmounts } = useSettings();
  const numberFormats = createNumberFormats(denomination, formats.locale, hideAmounts);
  return <FormatsContext value={{ ...formats, ...numberFormats }}>{children}</FormatsContext>;
}
