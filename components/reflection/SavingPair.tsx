import { useTranslation } from 'react-i18next';

import { FigurePair } from '@/components/ui/FigurePair';
import { useFormats } from '@/hooks/useFormats';
import type { Saving } from '@/lib/kakeibo/monthRecord';

type Props = { saving: Saving };

export function SavingPair({ saving: { goalMinor, savedMinor } }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return (
    <FigurePair
      first={{ label: t('figures.goal'), value: formatMoney(goalMinor), testID: 'saving-goal' }}
      second={{
        label: t('figures.saved'),
        value: formatMoney(savedMinor),
        color: savedMinor >= goalMinor ? 'positive' : 'text',
        testID: 'saving-actual',
      }}
    />
  );
}
