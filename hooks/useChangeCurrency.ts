import { useTranslation } from 'react-i18next';

import { changeCurrency, getExampleHundredths } from '@/lib/journal/currency';
import type { CurrencyCode } from '@/lib/kakeibo/currencies';
import { createMoneyFormatter } from '@/lib/kakeibo/money';

import { goBack } from './navigation';
import { useAction } from './useAction';
import { useRequestConfirmation } from './useConfirm';
import { useFormats } from './useFormats';
import { useJournal } from './useJournal';
import { useSettings } from './useSettings';
import { useShowToast } from './useToast';

/** Shown when the journal has no amount yet, or its amounts are hidden. */
const GENERIC_EXAMPLE_HUNDREDTHS = 10_000;

export function useChangeCurrency(): (currencyCode: CurrencyCode) => void {
  const { t } = useTranslation();
  const journal = useJournal();
  const settings = useSettings();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { locale } = useFormats();
  const { runAction } = useAction();

  async function changeIfConfirmed(newCode: CurrencyCode): Promise<void> {
    if (newCode === settings.currencyCode) return;

    const ownHundredths = settings.hideAmounts ? null : await getExampleHundredths(journal);
    const formatExample = (currencyCode: CurrencyCode) =>
      createMoneyFormatter(
        { currencyCode, storedDecimals: 2 },
        locale.tag,
      )(ownHundredths ?? GENERIC_EXAMPLE_HUNDREDTHS);
    const isConfirmed = await requestConfirmation({
      title: t('currency.changeTitle', { code: newCode }),
      message: t('currency.changeMessage', {
        before: formatExample(settings.currencyCode),
        after: formatExample(newCode),
      }),
      confirmLabel: t('currency.changeConfirm'),
    });
    if (!isConfirmed) return;

    goBack();
    await changeCurrency(journal, newCode);
    showToast({ message: t('currency.changed', { code: newCode }) });
  }

  return (newCode) => runAction(() => changeIfConfirmed(newCode));
}
