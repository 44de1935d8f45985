import { useTranslation } from 'react-i18next';

import { goBack } from '@/hooks/navigation';
import { useColumn } from '@/hooks/useColumn';

import { HeaderButton } from './HeaderButton';

export function BackButton() {
  const { t } = useTranslation();
  const { isCompact } = useColumn();
  return (
    <HeaderButton
      icon="arrow-left"
      label={t('common.back')}
      showsLabel={!isCompact}
      onPress={goBack}
    />
  );
}

export function CloseButton() {
  const { t } = useTranslation();
  return <HeaderButton icon="close" label={t('common.close')} onPress={goBack} />;
}
