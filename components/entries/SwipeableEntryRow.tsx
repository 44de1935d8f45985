import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SwipeAction } from '@/components/ui/SwipeAction';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { openEntry } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import type { Entry } from '@/lib/kakeibo/entry';
import type { Tag } from '@/lib/kakeibo/tag';

import { EntryRow } from './EntryRow';

type Props = { entry: Entry; allTags: Tag[]; onDelete: (entryId: string) => void };

/** Swiping left, or a screen reader's action, offers Delete. */
export function SwipeableEntryRow({ entry, allTags, onDelete }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  // Resets when the list recycles this row for another entry.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [entry.id]);

  function requestDelete() {
    setIsRevealed(false);
    onDelete(entry.id);
  }

  function handlePress() {
    if (!isRevealed) openEntry(entry.id);
  }

  const deleteButton = (
    <Touchable
      aria-label={t('common.delete')}
      onPress={requestDelete}
      style={[styles.deleteButton, { backgroundColor: colors.negative }]}
    >
      <Icon name="trash-can-outline" color="onAccent" />
      <Typography variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
        {t('common.delete')}
      </Typography>
    </Touchable>
  );

  return (
    <SwipeAction action={deleteButton} isRevealed={isRevealed} onRevealedChange={setIsRevealed}>
      <EntryRow
        entry={entry}
        allTags={allTags}
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
      />
    </SwipeAction>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
