import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/ui/screen/HeaderButton';
import { useSettings } from '@/hooks/useSettings';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

export function HideAmountsButton() {
  const { t } = useTranslation();
  const { hideAmounts } = useSettings();
  const updatePreferences = useUpdatePreferences();

  return (
    <HeaderButton
      icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
      label={hideAmounts ? t('settings.showAmounts') : t('settings.hideAmounts')}
      onPress={() => updatePreferences({ hideAmounts: !hideAmounts })}
    />
  );
}
