import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../theme/metrics';

interface VirtualListProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item, index: number) => string;
  /** Items of one type share recycled views. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  itemGap?: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** Extra space after the last item, for a floating button. */
  bottomClearance?: number;
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: string;
}

/** New items are inserted at the top and must come into view, so the position is not anchored. */
const UNANCHORED_POSITION = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { renderItem, itemGap = 12, bottomClearance = 0 } = props;
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN + bottomClearance;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [props.scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      data={props.items}
      keyExtractor={props.getItemKey}
      getItemType={props.getItemType}
      renderItem={({ item, index }) => (
        <View style={[CONTENT_COLUMN, { paddingBottom: itemGap }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<View style={[styles.section, styles.header]}>{props.header}</View>}
      ListFooterComponent={<View style={[styles.section, { paddingBottom }]}>{props.footer}</View>}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  section: { ...CONTENT_COLUMN, gap: 12 },
  header: { paddingTop: 12 },
});
