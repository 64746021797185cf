import findIndex from 'lodash/findIndex';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Figure } from '../../../domain/games/figures';
import { getCellPosition } from '../../../domain/games/getCellPosition';
import type { SpotTheOddRound } from '../../../domain/games/spotTheOdd';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { describeFigure } from './describeFigure';
import { OptionGrid } from './OptionGrid';

const TOTAL_FIGURE_WIDTH_PER_ROW = 170;

export function SpotTheOddBoard(props: BoardProps<SpotTheOddRound, number>): ReactElement {
  const { t } = useTranslation('games');
  const { round, phase, outcome } = props;
  const { columnCount, options, solution } = round;

  function describeCell(figure: Figure, index: number): string {
    return `${describeFigure(figure, t)}. ${t('play.cell', getCellPosition(index, columnCount))}`;
  }

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={t('spotTheOdd.prompt')}
      spokenSolution={describeCell(solution, findIndex(options, solution))}
    >
      <OptionGrid
        {...props}
        columnCount={columnCount}
        getTileProps={(figure, index) => ({
          figure,
          figureWidth: TOTAL_FIGURE_WIDTH_PER_ROW / columnCount,
          label: describeCell(figure, index),
        })}
      />
    </BoardLayout>
  );
}
