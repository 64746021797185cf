import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StudyBlock } from '../../domain/records/records';
import { useTimingConfig } from '../../theme/useTimingConfig';
import { useDropTargetsTop } from './DateDropTargets';

/** Below a scroll view's threshold, so that a drag on the handle wins over scrolling. */
const ACTIVATION_DISTANCE = 2;

/** The card stops this far above the date targets, so that its preview stays readable. */
const CARD_CLEARANCE = 36;

export type DragEvent = { absoluteX: number; absoluteY: number; translationY: number };

export type DragHandlers = {
  onDrag: (event: DragEvent) => void;
  /** Receives `null` for a cancelled gesture. Resolves with whether the block moved. */
  onDrop: (event: DragEvent | null) => Promise<boolean>;
};

/** Makes the card of `block` follow the finger on the UI thread, and return unless it was moved. */
export function useDragGesture(
  block: StudyBlock,
  { onDrag, onDrop }: DragHandlers,
): { gesture: PanGesture; dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
  const timingConfig = useTimingConfig();
  const maxY = useDropTargetsTop() - CARD_CLEARANCE;
  const offsetY = useSharedValue(0);

  // A moved card is laid out at its new time, where it needs no offset.
  useLayoutEffect(() => offsetY.set(0), [block.start, offsetY]);

  async function dropCard(event: DragEvent | null): Promise<void> {
    if (!(await onDrop(event))) offsetY.set(withTiming(0, timingConfig));
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${block.id}`)
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ absoluteX, absoluteY, translationY }) => {
      offsetY.set(translationY - Math.max(0, absoluteY - maxY));
      scheduleOnRN(onDrag, { absoluteX, absoluteY, translationY });
    })
    .onEnd(({ absoluteX, absoluteY, translationY }, isCompleted) => {
      scheduleOnRN(dropCard, isCompleted ? { absoluteX, absoluteY, translationY } : null);
    });

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  return { gesture, dragStyle };
}
