import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [entry.id]);

  // The list recycles rows, so a row left open must not appear open for another entry.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (!isSwiped) return;
    return () => {
      swipeable?.reset();
      // `reset` leaves the tap-to-close gesture enabled, which would swallow presses.
      swipeable?.close();
    };
  }, [isSwiped]);

  function requestDelete() {
    swipeableRef.current?.close();
    onDelete(entry.id);
  }

  function renderDeleteAction() {
    return (
      <View style={styles.action}>
        {isSwiped && (
          <Touchable
            onPress={requestDelete}
            style={[styles.deleteButton, { backgroundColor: colors.negative }]}
          >
            <Icon name="trash-can-outline" color="onAccent" />
            <Typography variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
              {t('common.delete')}
            </Typography>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      <EntryRow
        entry={entry}
        allTags={allTags}
        onPress={() => {
          if (!isSwiped) openEntry(entry.id);
        }}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 96 },
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
