import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useContentPadding } from './layout/ScreenScrollView';

/** The rows that fill a screen below its header. */
const INITIAL_ROW_COUNT = 12;
/** In viewport heights: the visible one, and two on either side. */
const WINDOW_SIZE = 5;

/** A `FlatList` that fills a screen with `isScrollable={false}`. */
export function VirtualList<Item>(
  listProps: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactElement {
  return (
    <FlatList
      {...listProps}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
    />
  );
}
