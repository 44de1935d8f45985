import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/form/SelectRow';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import type { ColumnsStage } from '@/lib/journal/importStages';
import {
  assignColumnRole,
  COLUMN_ROLES,
  isAmountCell,
  listMissingRoles,
  type ColumnRole,
} from '@/lib/kakeibo/csv/columns';
import { abbreviateText } from '@/lib/kakeibo/text';

const MAX_SAMPLE_LENGTH = 40;

const ROLE_ICONS: Record<ColumnRole, IconName> = {
  date: 'calendar-blank-outline',
  amount: 'cash',
  outflow: 'arrow-top-right',
  inflow: 'arrow-bottom-left',
  type: 'swap-vertical',
  category: 'shape-outline',
  currency: 'currency-sign',
  tags: 'tag-outline',
  note: 'text',
  ignore: 'minus',
};

type Props = { stage: ColumnsStage; onChange: (stage: ColumnsStage) => void };

export function ColumnsStep({ stage, onChange }: Props) {
  const { t } = useTranslation();
  const { maskAmountText } = useFormats();
  const options = COLUMN_ROLES.map((value) => ({ value, label: t(`import.roles.${value}`) }));

  function describeSample(sample: string): string {
    const text = isAmountCell(sample)
      ? maskAmountText(sample)
      : abbreviateText(sample, MAX_SAMPLE_LENGTH);
    return t('import.sample', { text });
  }

  return (
    <Section title={t('import.columnsTitle')} caption={t('import.columnsHint')}>
      {listMissingRoles(stage.mapping).length > 0 && (
        <Notice isWarning message={t('import.missingColumns')} />
      )}
      <RowGroup>
        {stage.table.columns.map(({ header, samples: [sample] }, index) => {
          const role = stage.mapping[index] ?? 'ignore';
          return (
            <SelectRow
              key={index}
              icon={ROLE_ICONS[role]}
              title={header || t('import.column', { number: index + 1 })}
              hint={sample && describeSample(sample)}
              options={options}
              value={role}
              onChange={(newRole) =>
                onChange({ ...stage, mapping: assignColumnRole(stage.mapping, index, newRole) })
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
