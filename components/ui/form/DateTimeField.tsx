import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveColorScheme, useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useToast';
import type { DateTimeInputProps } from '@/lib/ports';
import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../Icon';
import { sharedStyles } from '../sharedStyles';
import { Typography } from '../Typography';
import { FieldError } from './FieldError';

type Props = Pick<
  DateTimeInputProps,
  'mode' | 'label' | 'value' | 'valueText' | 'fallbackValue' | 'maximumDay' | 'onChange'
> & { error?: string };

export function DateTimeField({ error, ...inputProps }: Props) {
  const { i18n } = useTranslation();
  const { DateTimeInput } = useServices();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const showError = useShowError();

  return (
    <View>
      <DateTimeInput
        {...inputProps}
        language={i18n.language}
        colorScheme={colorScheme}
        accentColor={colors.accent}
        pressedColor={colors.pressed}
        onError={showError}
      >
        <View style={[sharedStyles.row, sharedStyles.rowPadding]}>
          <View style={styles.text}>
            <Typography variant="caption">{inputProps.label}</Typography>
            <Typography variant="heading" color={inputProps.value === null ? 'muted' : 'text'}>
              {inputProps.valueText}
            </Typography>
          </View>
          <Icon
            name={inputProps.mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            color="muted"
          />
        </View>
      </DateTimeInput>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.tight },
  error: { paddingHorizontal: SPACING.rowInset, paddingBottom: SPACING.item },
});
