import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useActiveColorScheme, useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '@/lib/theme/typography';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();

  return (
    <Card style={styles.field}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={colorScheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: SPACING.rowInset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
});
