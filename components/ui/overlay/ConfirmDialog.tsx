import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/hooks/useConfirm';

import { Button } from '../Button';
import { FigureRow } from '../FigureRow';
import { RowGroup } from '../RowGroup';
import { Typography } from '../Typography';
import { Dialog } from './Dialog';

type Props = { confirmation: Confirmation; onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({ confirmation, onAnswer }: Props) {
  const { t } = useTranslation();
  const { title, details, message, confirmLabel, cancelLabel, isDestructive } = confirmation;

  return (
    <Dialog
      title={title}
      onDismiss={() => onAnswer(false)}
      actions={
        <>
          <Button label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
          <Button
            variant="filled"
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      <RowGroup>
        {details?.map((detail) => (
          <FigureRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
      <Typography color="muted">{message}</Typography>
    </Dialog>
  );
}
