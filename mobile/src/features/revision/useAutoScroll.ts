import { useCallback, useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { calculateAutoScrollOffset } from '../../domain/revision/autoScroll';
import { useDropTargetsTop } from './DateDropTargets';

export type DragEvent = { absoluteX: number; absoluteY: number; translationY: number };

export type AutoScroll = {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The latest event of the drag in progress, which the dragged card sets. */
  pointer: SharedValue<DragEvent | null>;
  handleScroll: ScrollHandlerProcessed;
  measureViewport: (event: LayoutChangeEvent) => void;
  /** For a direct child of the scroll view. */
  measureDropArea: (event: LayoutChangeEvent) => void;
};

/** Scrolls the plan on the UI thread while a block is dragged near its top or bottom edge. */
export function useAutoScroll(isDragging: boolean): AutoScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  const pointer = useSharedValue<DragEvent | null>(null);
  const viewportHeight = useSharedValue(0);
  const dropArea = useSharedValue({ top: 0, bottom: 0 });
  const viewportBottom = useDropTargetsTop();

  // A new function would be registered again, and its first frame has no elapsed time.
  const scrollOneFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const currentPointer = pointer.get();
      if (!currentPointer) return;
      const nextOffset = calculateAutoScrollOffset({
        scrollOffset: scrollOffset.get(),
        pointer: currentPointer,
        viewport: { top: viewportBottom - viewportHeight.get(), bottom: viewportBottom },
        dropArea: dropArea.get(),
        elapsedMs: timeSincePreviousFrame ?? 0,
      });
      if (nextOffset !== scrollOffset.get()) scrollTo(scrollViewRef, 0, nextOffset, false);
    },
    [dropArea, pointer, scrollOffset, scrollViewRef, viewportBottom, viewportHeight],
  );
  const { setActive } = useFrameCallback(scrollOneFrame, false);
  useEffect(() => setActive(isDragging), [isDragging, setActive]);

  return {
    scrollViewRef,
    scrollOffset,
    pointer,
    handleScroll,
    measureViewport: ({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height),
    measureDropArea: ({ nativeEvent: { layout } }) =>
      dropArea.set({ top: layout.y, bottom: layout.y + layout.height }),
  };
}
