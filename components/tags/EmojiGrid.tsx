import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { DEFAULT_TAG_EMOJI } from '@/lib/kakeibo/tag';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

// prettier-ignore
const EMOJI_CHOICES = [
  DEFAULT_TAG_EMOJI, '🛒', '☕', '🍝', '🍷',
  '🎁', '👕', '💊', '🏠', '🐾',
  '🚗', '🚲', '✈️', '👶', '💼',
  '📚', '🎬', '🎵', '⚽', '🌱',
];

type Props = { value: string; onChange: (emoji: string) => void };

export function EmojiGrid({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.card,
    borderColor: colors.accent,
    borderWidth: 2,
  };

  return (
    <View role="radiogroup" aria-label={t('tags.suggestions')} style={styles.grid}>
      {EMOJI_CHOICES.map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === value}
          onPress={() => onChange(emoji)}
          style={[styles.cell, emoji === value && selectedStyle]}
        >
          <Typography variant="title" allowFontScaling={false}>
            {emoji}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexBasis: '19%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
