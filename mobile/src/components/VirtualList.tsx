import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  startTransition,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useContentPadding } from './layout/ScreenScrollView';

const DRAW_DISTANCE = 250;

/** FlashList throws if a layout event reaches the handler of an index that no longer exists. */
function ListCell({
  ref,
  style,
  children,
  onLayout,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}

/**
 * A `FlashList` that fills a screen with `isScrollable={false}`. It renders its off-screen rows
 * after its first frame.
 */
export function VirtualList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const [drawDistance, setDrawDistance] = useState(0);
  const contentPadding = useContentPadding();

  function extendDrawDistance(): void {
    requestAnimationFrame(() => startTransition(() => setDrawDistance(DRAW_DISTANCE)));
  }

  return (
    <FlashList
      {...listProps}
      CellRendererComponent={ListCell}
      // When `data` shrinks, a pooled cell can keep an index past its end, and rendering it throws:
      // https://github.com/Shopify/flash-list/issues/2440
      maxItemsInRecyclePool={0}
      drawDistance={drawDistance}
      onLoad={extendDrawDistance}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
}
