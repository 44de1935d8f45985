import { useTranslation } from 'react-i18next';

import { BusyIndicator } from '@/components/ui/BusyIndicator';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Notice } from '@/components/ui/Notice';
import type { FileProblem } from '@/lib/kakeibo/csv/table';

type Props = { problem?: FileProblem; isBusy: boolean; onPickFile: () => void };

export function FileStep({ problem, isBusy, onPickFile }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyMessage
        icon="file-table-outline"
        title={t('import.fileTitle')}
        message={t('import.fileMessage')}
        action={{ label: t('import.chooseFile'), onPress: onPickFile, disabled: isBusy }}
      />
      {isBusy && <BusyIndicator />}
      {problem && !isBusy && (
        <Notice isWarning message={t(`import.fileProblems.${problem.code}`, problem)} />
      )}
    </>
  );
}
