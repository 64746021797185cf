import times from 'lodash/times';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCellPosition } from '../../../domain/games/getCellPosition';
import type { MemoryGridRound } from '../../../domain/games/memoryGrid';
import { BoardGrid } from './BoardGrid';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { BoardTile, getFeedbackVariant, type BoardTileProps } from './BoardTile';

export function MemoryGridBoard({
  round: { columnCount, targetIndexes },
  phase,
  outcome,
  onAnswer,
}: BoardProps<MemoryGridRound, number[]>): ReactElement {
  const { t } = useTranslation('games');
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const isPreview = phase === 'preview';
  const describeCell = (index: number): string =>
    t('play.cell', getCellPosition(index, columnCount));
  const spokenTargets = targetIndexes.map(describeCell).join('. ');

  function toggleCell(index: number): void {
    const nextIndexes = xor(selectedIndexes, [index]);
    setSelectedIndexes(nextIndexes);
    if (nextIndexes.length === targetIndexes.length) onAnswer(nextIndexes);
  }

  function getVariant(index: number): BoardTileProps['variant'] {
    const isTarget = targetIndexes.includes(index);
    const isSelected = selectedIndexes.includes(index);
    if (outcome) return getFeedbackVariant(isTarget, isSelected);
    return isSelected || (isPreview && isTarget) ? 'selected' : 'idle';
  }

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={
        isPreview
          ? t('memoryGrid.preview')
          : t('memoryGrid.prompt', { count: targetIndexes.length })
      }
      spokenContent={isPreview ? spokenTargets : undefined}
      spokenSolution={spokenTargets}
    >
      <BoardGrid columnCount={columnCount}>
        {times(columnCount ** 2, (index) => (
          <BoardTile
            key={index}
            role="checkbox"
            aria-checked={selectedIndexes.includes(index)}
            label={describeCell(index)}
            variant={getVariant(index)}
            disabled={phase !== 'answering'}
            onPress={() => toggleCell(index)}
          />
        ))}
      </BoardGrid>
    </BoardLayout>
  );
}
