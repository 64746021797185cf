import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { moveToDate, moveToTime, type Placement } from '../../domain/revision/placement';
import { listSurroundingDates } from '../../domain/revision/planWeek';
import type { RevisionInput } from '../../domain/revision/revisionInput';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { useServices } from '../../services/ServicesContext';
import { useDateHitTest } from './DateDropTargets';
import { useAutoScroll, type AutoScroll } from './useAutoScroll';
import { useBlockMove } from './useBlockMove';

/** The finger's window position, and the start minute that the agenda shows at the card. */
export type DragPosition = { x: number; y: number; startMinute: number };

/** `date` is set while the finger is over a date target. */
type DropTarget = { placement: Placement; date?: LocalDate };

export type BlockDrag = {
  activeDrag: (DropTarget & { block: StudyBlockWithDeadline }) | null;
  targetDates: LocalDate[];
  autoScroll: AutoScroll;
  updateDrag: (block: StudyBlockWithDeadline, position: DragPosition) => void;
  /** `position` is `null` for a cancelled gesture. Resolves with whether the block moved. */
  endDrag: (block: StudyBlockWithDeadline, position: DragPosition | null) => Promise<boolean>;
};

export function useBlockDrag(input: RevisionInput, selectedDate: LocalDate): BlockDrag {
  const { haptics } = useServices();
  const moveBlock = useBlockMove();
  const targetDates = listSurroundingDates(selectedDate, getDatePart(input.now));
  const findTargetDate = useDateHitTest(targetDates);
  const [activeDrag, setActiveDrag] = useState<BlockDrag['activeDrag']>(null);
  const autoScroll = useAutoScroll(activeDrag !== null);
  // Several gesture events can arrive between two renders.
  const lastTarget = useRef<DropTarget | null>(null);

  function resolveTarget(
    block: StudyBlockWithDeadline,
    { x, y, startMinute }: DragPosition,
  ): DropTarget {
    const date = findTargetDate(x, y);
    const placement = date ? moveToDate(input, block, date) : moveToTime(input, block, startMinute);
    return { date, placement };
  }

  return {
    activeDrag,
    targetDates,
    autoScroll,
    updateDrag: (block, position) => {
      const target = resolveTarget(block, position);
      if (isEqual(target, lastTarget.current)) return;
      haptics.playEffect(lastTarget.current ? 'selection' : 'impact');
      lastTarget.current = target;
      setActiveDrag({ ...target, block });
    },
    endDrag: async (block, position) => {
      const isMoved =
        position !== null && (await moveBlock(block, resolveTarget(block, position).placement));
      lastTarget.current = null;
      setActiveDrag(null);
      return isMoved;
    },
  };
}
