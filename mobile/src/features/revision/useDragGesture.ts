import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StudyBlock } from '../../domain/records/records';
import { useTimingConfig } from '../../theme/useTimingConfig';
import { useDropTargetsTop } from './DateDropTargets';
import type { AutoScroll, DragEvent } from './useAutoScroll';

/** Below a scroll view's threshold, so that a drag on the handle wins over scrolling. */
const ACTIVATION_DISTANCE = 2;

/** The card stops this far above the date targets, so that its preview stays readable. */
const CARD_CLEARANCE = 36;

/** The `translationY` of an event includes the distance that was scrolled during the drag. */
export type DragHandlers = {
  onDrag: (event: DragEvent) => void;
  /** Receives `null` for a cancelled gesture. Resolves with whether the block moved. */
  onDrop: (event: DragEvent | null) => Promise<boolean>;
};

/** Makes the card of `block` follow the finger on the UI thread, and return unless it was moved. */
export function useDragGesture(
  block: StudyBlock,
  { pointer, scrollOffset }: AutoScroll,
  { onDrag, onDrop }: DragHandlers,
): { gesture: PanGesture; dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
  const timingConfig = useTimingConfig();
  const maxY = useDropTargetsTop() - CARD_CLEARANCE;
  const offsetY = useSharedValue(0);
  // `null` unless this card is being dragged.
  const initialScrollOffset = useSharedValue<number | null>(null);

  // A moved card is laid out at its new time, where it needs no offset.
  useLayoutEffect(() => offsetY.set(0), [block.start, offsetY]);

  async function dropCard(event: DragEvent | null): Promise<void> {
    if (!(await onDrop(event))) offsetY.set(withTiming(0, timingConfig));
  }

  function addScrollDistance({ absoluteX, absoluteY, translationY }: DragEvent): DragEvent {
    'worklet';
    const scrollDistance = scrollOffset.get() - (initialScrollOffset.get() ?? 0);
    return { absoluteX, absoluteY, translationY: translationY + scrollDistance };
  }

  function moveCard(pointerEvent: DragEvent): void {
    'worklet';
    const event = addScrollDistance(pointerEvent);
    offsetY.set(event.translationY - Math.max(0, event.absoluteY - maxY));
    scheduleOnRN(onDrag, event);
  }

  useAnimatedReaction(
    () => scrollOffset.get(),
    () => {
      const pointerEvent = pointer.get();
      if (pointerEvent && initialScrollOffset.get() !== null) moveCard(pointerEvent);
    },
  );

  const gesture = Gesture.Pan()
    .withTestId(`drag-${block.id}`)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => initialScrollOffset.set(scrollOffset.get()))
    .onUpdate(({ absoluteX, absoluteY, translationY }) => {
      const pointerEvent = { absoluteX, absoluteY, translationY };
      pointer.set(pointerEvent);
      moveCard(pointerEvent);
    })
    .onEnd((event, isCompleted) => {
      scheduleOnRN(dropCard, isCompleted ? addScrollDistance(event) : null);
      pointer.set(null);
      initialScrollOffset.set(null);
    });

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  return { gesture, dragStyle };
}
