import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { eraseEverything } from '@/lib/journal/erase';

import { replaceFilter } from './store/entryFilterSlice';
import { useAction } from './useAction';
import { useRequestConfirmation } from './useConfirm';
import { useJournal } from './useJournal';
import { useShowToast } from './useToast';

export function useEraseJournal(): () => void {
  const { t } = useTranslation();
  const journal = useJournal();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { runAction } = useAction();

  async function eraseIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('erase.confirmTitle'),
      message: t('erase.confirmMessage'),
      confirmLabel: t('erase.title'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseEverything(journal);
    // The search text may quote a note.
    dispatch(replaceFilter({}));
    showToast({ message: t('erase.done') });
  }

  return () => runAction(eraseIfConfirmed);
}
