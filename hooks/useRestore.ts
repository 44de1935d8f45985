import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/lib/i18n/facts';
import {
  discardRestorePreview,
  pickRestoreFile,
  previewSnapshot,
  type RestorePreview,
} from '@/lib/journal/restore';
import type { Snapshot } from '@/lib/journal/snapshots';

import { useAction } from './useAction';
import { useRequestConfirmation } from './useConfirm';
import { useFormats } from './useFormats';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

type Options = {
  /** Says what happens to the present journal. */
  consequence: string;
  applyRestore: (preview: RestorePreview) => Promise<void>;
};

/** Validates a file or a snapshot, shows what it holds, and restores it once confirmed. */
export function useRestore({ consequence, applyRestore }: Options) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { formatDateRange, formatInteger } = useFormats();
  const { runAction, isRunning } = useAction();

  async function restoreIfConfirmed(preview: RestorePreview | null): Promise<void> {
    if (!preview) return;
    const { entryCount, monthCount, dateRange, currencyCode } = preview;
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmTitle'),
      details: [
        { label: t('tabs.entries'), value: formatInteger(entryCount) },
        { label: t('restore.months'), value: formatInteger(monthCount) },
        ...(dateRange ? [{ label: t('filters.dates'), value: formatDateRange(dateRange) }] : []),
        {
          label: t('currency.title'),
          value: joinFacts(t(`currencies.${currencyCode}`), currencyCode),
        },
      ],
      message: consequence,
      confirmLabel: t('restore.confirm'),
    });
    if (!isConfirmed) return discardRestorePreview(services, preview);

    await applyRestore(preview);
    showToast({ message: t('restore.done') });
  }

  return {
    isRestoring: isRunning,
    restoreFromFile: () =>
      runAction(async () => restoreIfConfirmed(await pickRestoreFile(services))),
    restoreSnapshot: (snapshot: Snapshot) =>
      runAction(async () => restoreIfConfirmed(await previewSnapshot(services, snapshot))),
  };
}
