import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { PatternRound } from '../../../domain/games/pattern';
import { radius } from '../../../theme/tokens';
import { FigureGlyph } from '../FigureGlyph';
import { useGameTint } from '../gameTints';
import { ScaleIn } from '../ScaleIn';
import { BoardGrid } from './BoardGrid';
import { BoardLayout } from './BoardLayout';
import type { BoardProps } from './boardProps';
import { describeFigure } from './describeFigure';
import { OptionGrid } from './OptionGrid';

/** Not a multiple of any motif's length, so the figure above the gap does not give it away. */
const SEQUENCE_COLUMN_COUNT = 5;
const FIGURE_WIDTH = 44;

export function PatternBoard(props: BoardProps<PatternRound, number>): ReactElement {
  const { t } = useTranslation('games');
  const { content } = useGameTint();
  const { round, phase, outcome } = props;

  return (
    <BoardLayout
      phase={phase}
      outcome={outcome}
      prompt={t('pattern.prompt')}
      spokenContent={round.sequence.map((figure) => describeFigure(figure, t)).join('. ')}
      spokenSolution={describeFigure(round.solution, t)}
      controls={
        <OptionGrid
          {...props}
          columnCount={2}
          cellHeight={76}
          getTileProps={(figure) => ({
            figure,
            figureWidth: FIGURE_WIDTH,
            label: describeFigure(figure, t),
          })}
        />
      }
    >
      <BoardGrid columnCount={SEQUENCE_COLUMN_COUNT} cellHeight={60}>
        {round.sequence.map((figure, index) => (
          <FigureGlyph key={index} figure={figure} width={FIGURE_WIDTH} color={content} />
        ))}
        <View aria-hidden style={[styles.placeholder, { borderColor: content }]}>
          {outcome ? (
            <ScaleIn>
              <FigureGlyph figure={round.solution} width={FIGURE_WIDTH} color={content} />
            </ScaleIn>
          ) : (
            <AppText variant="headline" color={content}>
              ?
            </AppText>
          )}
        </View>
      </BoardGrid>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
