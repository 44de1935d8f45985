import { useTranslation } from 'react-i18next';

import { FigurePair } from '@/components/ui/FigurePair';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import type { Month } from '@/lib/kakeibo/calendar';
import type { SelectionTotals } from '@/lib/kakeibo/csv/preview';

type Props = {
  totals: SelectionTotals;
  skippedCount: number;
  closedMonths: Month[];
  reopenMonths: boolean;
  onReopenMonthsChange: (reopenMonths: boolean) => void;
};

export function PreviewSummary({
  totals,
  skippedCount,
  closedMonths,
  reopenMonths,
  onReopenMonthsChange,
}: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatMonthName } = useFormats();

  return (
    <Section
      title={t('import.previewTitle', { count: totals.entryCount })}
      caption={joinFacts(
        t('import.previewHint'),
        skippedCount > 0 && t('import.skippedCount', { count: skippedCount }),
      )}
    >
      <FigurePair
        first={{
          label: t('figures.spent'),
          value: formatMoney(totals.spentMinor),
          testID: 'import-spent',
        }}
        second={{
          label: t('figures.income'),
          value: formatMoney(totals.incomeMinor),
          color: 'positive',
          testID: 'import-income',
        }}
      />
      {closedMonths.length > 0 && (
        <>
          <Notice
            message={t('import.closedMonths', {
              months: closedMonths.map(formatMonthName).join(', '),
            })}
          />
          <RowGroup>
            <SwitchRow
              icon="lock-open-variant-outline"
              title={t('import.reopenMonths')}
              isOn={reopenMonths}
              onChange={onReopenMonthsChange}
            />
          </RowGroup>
        </>
      )}
    </Section>
  );
}
