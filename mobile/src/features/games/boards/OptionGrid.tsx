import { useState, type ReactElement } from 'react';
import { isCorrectOption, type ChoiceRound } from '../../../domain/games/choices';
import { BoardGrid } from './BoardGrid';
import type { BoardProps } from './boardProps';
import { BoardTile, getFeedbackVariant, type BoardTileProps } from './BoardTile';

type OptionGridProps<Option> = BoardProps<ChoiceRound<Option>, number> & {
  columnCount: number;
  cellHeight?: number;
  getTileProps: (option: Option, index: number) => Omit<BoardTileProps, 'onPress'>;
};

/** The options of a multiple-choice round. One tap answers with the option's index. */
export function OptionGrid<Option>({
  round,
  outcome,
  onAnswer,
  columnCount,
  cellHeight,
  getTileProps,
}: OptionGridProps<Option>): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function selectOption(index: number): void {
    setSelectedIndex(index);
    onAnswer(index);
  }

  return (
    <BoardGrid columnCount={columnCount} cellHeight={cellHeight}>
      {round.options.map((option, index) => (
        <BoardTile
          key={index}
          {...getTileProps(option, index)}
          variant={
            outcome
              ? getFeedbackVariant(isCorrectOption(round, index), index === selectedIndex)
              : 'idle'
          }
          disabled={outcome !== null}
          onPress={() => selectOption(index)}
        />
      ))}
    </BoardGrid>
  );
}
