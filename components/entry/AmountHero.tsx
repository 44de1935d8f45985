import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useFittedTextStyle } from '@/components/ui/FittedAmount';
import { AmountField } from '@/components/ui/form/AmountField';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AmountOptions } from '@/hooks/forms/useFieldSchemas';
import { useColumn } from '@/hooks/useColumn';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import { TEXT_STYLES } from '@/lib/theme/typography';

const TRAILING_OPERATOR = /[\s+−-]+$/;
const INPUT_HEIGHT = 60;

type Props = {
  inputRef: RefObject<TextInput | null>;
  value: string;
  error?: string;
  amountOptions: AmountOptions;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
};

/** The editor's amount, with the plus and minus keys that number pads lack. */
export function AmountHero({ inputRef, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const inputWidth = useColumn().width - 2 * (MIN_TOUCH_SIZE + SPACING.section);
  const { fontSize } = useFittedTextStyle(fieldProps.value, 'hero', inputWidth);

  function appendOperator(operator: '+' | '−') {
    const operand = fieldProps.value.replace(TRAILING_OPERATOR, '');
    if (operand !== '') fieldProps.onChangeText(`${operand} ${operator} `);
    inputRef.current?.focus();
  }

  return (
    <RowGroup>
      <AmountField
        ref={inputRef}
        label={t('common.amount')}
        allowFontScaling={false}
        style={{
          fontFamily: TEXT_STYLES.hero.fontFamily,
          fontSize: Math.max(fontSize, TEXT_STYLES.heading.fontSize),
          minHeight: INPUT_HEIGHT,
        }}
        trailing={
          <>
            <IconButton
              isOutlined
              icon="plus"
              label={t('entry.plus')}
              onPress={() => appendOperator('+')}
            />
            <IconButton
              isOutlined
              icon="minus"
              label={t('entry.minus')}
              onPress={() => appendOperator('−')}
            />
          </>
        }
        {...fieldProps}
      />
    </RowGroup>
  );
}
