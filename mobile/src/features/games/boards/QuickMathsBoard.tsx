import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import type { Operator, QuickMathsRound } from '../../../domain/games/quickMaths';
import { useGameTint } from '../gameTints';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { OptionGrid } from './OptionGrid';

const OPERATOR_SYMBOLS: Record<Operator, string> = {
  add: '+',
  subtract: '−',
  multiply: '×',
  divide: '÷',
};

export function QuickMathsBoard(props: BoardProps<QuickMathsRound, number>): ReactElement {
  const { t } = useTranslation('games');
  const { content } = useGameTint();
  const { round, phase, outcome } = props;
  const { equation, unknownTerm, solution } = round;
  const maskedEquation = { ...equation, [unknownTerm]: '?' };
  const { left, operator, right, result } = outcome ? equation : maskedEquation;

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={t('quickMaths.prompt')}
      spokenContent={t('quickMaths.equation', {
        ...equation,
        operator: t(`quickMaths.${operator}`),
        [unknownTerm]: t('quickMaths.unknown'),
      })}
      spokenSolution={String(solution)}
      controls={
        <OptionGrid
          {...props}
          columnCount={2}
          cellHeight={76}
          getTileProps={(value) => ({ label: String(value), text: String(value) })}
        />
      }
    >
      <AppText aria-hidden variant="display" align="center" color={content}>
        {`${left} ${OPERATOR_SYMBOLS[operator]} ${right}\n= ${result}`}
      </AppText>
    </BoardLayout>
  );
}
