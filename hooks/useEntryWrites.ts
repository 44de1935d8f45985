import { useTranslation } from 'react-i18next';

import { deleteEntry, saveEntry, undoEntryChange, type EntryChange } from '@/lib/journal/entries';
import type { ReopenOption } from '@/lib/journal/monthStatus';
import type { EntryInput } from '@/lib/kakeibo/entry';

import { useRequestConfirmation } from './useConfirm';
import { useJournal } from './useJournal';
import { useReopenPrompt } from './useReopenPrompt';
import { useShowError, useShowToast } from './useToast';

/** Writes that ask what they need to and offer Undo. Each resolves to whether it was committed. */
export function useEntryWrites() {
  const { t } = useTranslation();
  const journal = useJournal();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestConfirmation = useRequestConfirmation();
  const { runWithReopenPrompt } = useReopenPrompt();

  function undoChange(change: EntryChange): void {
    undoEntryChange(journal, change).then(
      () => showToast({ message: t('entry.undone') }),
      showError,
    );
  }

  async function writeWithUndo(
    message: string,
    write: (option: ReopenOption) => Promise<EntryChange>,
  ): Promise<boolean> {
    const change = await runWithReopenPrompt(write);
    if (!change) return false;
    showToast({ message, action: { label: t('entry.undo'), onPress: () => undoChange(change) } });
    return true;
  }

  function saveWithUndo(input: EntryInput, entryId?: string): Promise<boolean> {
    return writeWithUndo(t('entry.saved'), (option) =>
      saveEntry(journal, input, { ...option, entryId }),
    );
  }

  async function deleteWithConfirmation(entryId: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return writeWithUndo(t('entry.deleted'), (option) => deleteEntry(journal, entryId, option));
  }

  return { saveWithUndo, deleteWithConfirmation };
}
