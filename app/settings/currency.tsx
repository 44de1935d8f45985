import { useTranslation } from 'react-i18next';

import { CurrencyList } from '@/components/settings/CurrencyList';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useChangeCurrency } from '@/hooks/useChangeCurrency';
import { useSettings } from '@/hooks/useSettings';

export default function CurrencyRoute() {
  const { t } = useTranslation();
  const { currencyCode } = useSettings();
  const changeCurrency = useChangeCurrency();

  return (
    <ScrollScreen title={t('currency.title')} headerLeft={<BackButton />}>
      <CurrencyList selectedCode={currencyCode} onSelect={changeCurrency} />
    </ScrollScreen>
  );
}
