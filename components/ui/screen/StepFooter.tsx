import { useTranslation } from 'react-i18next';

import { useAndroidBack } from '@/hooks/useAndroidBack';

import { BusyIndicator } from '../BusyIndicator';
import { Button } from '../Button';
import { ScreenFooter } from './ScreenFooter';

type Props = {
  nextLabel: string;
  canAdvance?: boolean;
  isBusy?: boolean;
  onBack?: () => void;
  onNext: () => void;
};

/** Back and Next. Android's back button also steps back. */
export function StepFooter({ nextLabel, canAdvance = true, isBusy, onBack, onNext }: Props) {
  const { t } = useTranslation();
  useAndroidBack(onBack !== undefined && !isBusy, () => onBack?.());

  return (
    <ScreenFooter>
      {onBack && (
        <Button
          label={t('common.back')}
          disabled={isBusy}
          onPress={onBack}
          style={{ marginRight: 'auto' }}
        />
      )}
      {isBusy && <BusyIndicator />}
      <Button
        variant="filled"
        label={nextLabel}
        disabled={!canAdvance || isBusy}
        onPress={onNext}
      />
    </ScreenFooter>
  );
}
