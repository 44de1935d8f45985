import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/lib/i18n/facts';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { NavigationRow } from '../NavigationRow';
import { Dialog } from '../overlay/Dialog';
import { RadioList, type RadioOption } from './RadioList';

type Props<Value> = {
  icon: IconName;
  title: string;
  hint?: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the chosen option and opens a dialog to choose another. */
export function SelectRow<Value>({ icon, title, hint, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const closeDialog = () => setIsOpen(false);

  function selectValue(newValue: Value) {
    closeDialog();
    onChange(newValue);
  }

  return (
    <>
      <NavigationRow
        icon={icon}
        title={title}
        caption={joinFacts(selectedOption?.label, hint)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={<Button label={t('common.cancel')} onPress={closeDialog} />}
        >
          <RadioList label={title} options={options} value={value} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}
