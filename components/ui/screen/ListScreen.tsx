import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SPACING } from '@/lib/theme/metrics';

import { ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { useContentPadding } from './ScrollScreen';

/** Rows are recycled among items of the same `kind`. */
type ListItem = { kind: string; key: string };

type Props<Item> = Pick<FlashListProps<Item>, 'stickyHeaderIndices' | 'onEndReached' | 'testID'> & {
  title: string;
  slots: ScreenSlots;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** Shown under the title, and scrolls with it. */
  header?: ReactNode;
  emptyContent?: ReactNode;
  /** The list scrolls back to the top when this changes. */
  pageKey?: string;
};

/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 250;
/** How many screens before the end of the list `onEndReached` is called. */
const END_REACHED_THRESHOLD = 3;
// Anchoring to the first visible row would hide a row added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A screen for long lists, which mounts only the rows near the viewport. */
export function ListScreen<Item extends ListItem>(props: Props<Item>) {
  const { title, slots, items, renderItem, header, emptyContent, pageKey, ...listProps } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffset = useSharedValue(0);
  const { paddingHorizontal, paddingBottom } = useContentPadding(slots);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pageKey]);

  return (
    <ScreenFrame scrollOffset={scrollOffset} {...slots}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item, target }) => (
          // A sticky header is a second copy of a row.
          <View aria-hidden={target === 'StickyHeader'} style={{ paddingHorizontal }}>
            {renderItem(item)}
          </View>
        )}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={END_REACHED_THRESHOLD}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View style={{ paddingHorizontal, gap: SPACING.tight }}>
            <ScreenTitle>{title}</ScreenTitle>
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={{ paddingHorizontal, paddingTop: SPACING.section }}>{emptyContent}</View>
        }
        {...listProps}
      />
    </ScreenFrame>
  );
}
