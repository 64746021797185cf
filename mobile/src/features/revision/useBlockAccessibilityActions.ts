import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { moveToAdjacentTime, moveToDate, type Placement } from '../../domain/revision/placement';
import type { RevisionInput } from '../../domain/revision/revisionInput';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { addDaysToDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { useBlockMove } from './useBlockMove';

const ACTION_NAMES = ['earlier', 'later', 'previousDay', 'nextDay'] as const;

/** The screen reader's equivalent of dragging `block`. */
export function useBlockAccessibilityActions(
  input: RevisionInput,
  block: StudyBlockWithDeadline,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { t } = useTranslation('revision');
  const moveBlock = useBlockMove();
  const date = getDatePart(block.start);
  const placementGetters: Record<(typeof ACTION_NAMES)[number], () => Placement> = {
    earlier: () => moveToAdjacentTime(input, block, -1),
    later: () => moveToAdjacentTime(input, block, 1),
    previousDay: () => moveToDate(input, block, addDaysToDate(date, -1)),
    nextDay: () => moveToDate(input, block, addDaysToDate(date, 1)),
  };

  return {
    accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`move.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const actionName = ACTION_NAMES.find((name) => name === nativeEvent.actionName);
      if (actionName) void moveBlock(block, placementGetters[actionName]());
    },
  };
}
