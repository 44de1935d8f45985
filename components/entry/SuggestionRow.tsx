import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useColumn } from '@/hooks/useColumn';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { joinFacts } from '@/lib/i18n/facts';
import { listEntrySuggestions } from '@/lib/journal/suggestions';
import type { Entry } from '@/lib/kakeibo/entry';
import { abbreviateText } from '@/lib/kakeibo/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { CATEGORY_ICONS } from './CategoryIcon';
import { useDescribeEntry } from './useDescribeEntry';

const MAX_TITLE_LENGTH = 24;

type Props = { noteText: string; onSelect: (entry: Entry) => void };

/** Recent entries as chips, narrowed to those whose note contains `noteText`. */
export function SuggestionRow({ noteText, onSelect }: Props) {
  const { t } = useTranslation();
  const suggestions = useJournalQuery(listEntrySuggestions, noteText);
  const describeEntry = useDescribeEntry();
  // On a phone the row scrolls to the edges of the screen.
  const bleed = useColumn().margin === SPACING.section ? SPACING.section : 0;
  if (suggestions?.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('entry.recent')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -bleed }}
      contentContainerStyle={[styles.chips, { paddingHorizontal: bleed }]}
    >
      {suggestions?.map((entry) => {
        const { title, amountText } = describeEntry(entry);
        return (
          <Chip
            key={entry.id}
            icon={entry.category ? CATEGORY_ICONS[entry.category] : undefined}
            label={joinFacts(abbreviateText(title, MAX_TITLE_LENGTH), amountText)}
            onPress={() => onSelect(entry)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.inner, minHeight: MIN_TOUCH_SIZE },
});
