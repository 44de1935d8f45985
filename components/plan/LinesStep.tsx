import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { AmountField } from '@/components/ui/form/AmountField';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { getTextFieldProps, type Form } from '@/hooks/forms/fieldProps';
import {
  appendEmptyLine,
  type LineListName,
  type PlanFormValues,
} from '@/hooks/forms/planFormValues';
import type { AmountOptions } from '@/hooks/forms/useFieldSchemas';
import { useFormats } from '@/hooks/useFormats';

type Props = {
  form: Form<PlanFormValues>;
  listName: LineListName;
  totalMinor: number;
  amountOptions: AmountOptions;
};

export function LinesStep({ form, listName, totalMinor, amountOptions }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const [hasAddedLine, setHasAddedLine] = useState(false);
  const lines = form.values[listName];

  function addLine() {
    setHasAddedLine(true);
    void form.setFieldValue(listName, appendEmptyLine(lines));
  }

  return (
    <>
      {lines.map((line, index) => (
        <RowGroup key={line.key}>
          <TextField
            label={t('plan.label')}
            placeholder={index === 0 ? t(`plan.labelExamples.${listName}`) : undefined}
            autoFocus={hasAddedLine}
            trailing={
              lines.length > 1 && (
                <IconButton
                  icon="close"
                  label={t('plan.removeLine', { number: index + 1 })}
                  onPress={() => form.setFieldValue(listName, lines.toSpliced(index, 1))}
                />
              )
            }
            {...getTextFieldProps(form, `${listName}[${index}].label`)}
          />
          <AmountField
            label={t('common.amount')}
            amountOptions={amountOptions}
            {...getTextFieldProps(form, `${listName}[${index}].amountText`)}
          />
        </RowGroup>
      ))}
      <Button variant="outlined" icon="plus" label={t('plan.addLine')} onPress={addLine} />
      {lines.length > 1 && <FigureRow label={t('figures.total')} value={formatMoney(totalMinor)} />}
    </>
  );
}
