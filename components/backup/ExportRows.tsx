import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedGroup } from '@/components/ui/CaptionedGroup';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { useAction } from '@/hooks/useAction';
import { useJournal } from '@/hooks/useJournal';
import { exportCsv, exportDatabase } from '@/lib/journal/export';

const FORMATS = {
  database: { icon: 'database-outline', exportFile: exportDatabase },
  csv: { icon: 'file-table-outline', exportFile: exportCsv },
} as const;

type FormatName = keyof typeof FORMATS;

type Props = { formats: FormatName[] };

/** Runs one export at a time, because Android rejects a second share sheet. */
export function ExportRows({ formats }: Props) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { runAction, isRunning } = useAction();
  const [lastFormat, setLastFormat] = useState<FormatName>();

  function startExport(format: FormatName) {
    setLastFormat(format);
    runAction(() => FORMATS[format].exportFile(journal));
  }

  return formats.map((format) => (
    <CaptionedGroup key={format} caption={t(`export.${format}Hint`)}>
      <NavigationRow
        icon={FORMATS[format].icon}
        title={t(`export.${format}`)}
        disabled={isRunning}
        isBusy={isRunning && format === lastFormat}
        onPress={() => startExport(format)}
      />
    </CaptionedGroup>
  ));
}
