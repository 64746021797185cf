import chunk from 'lodash/chunk';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import type { Shape } from '../../domain/games/figures';
import type { GameId } from '../../domain/games/gameCatalog';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { FigureGlyph } from './FigureGlyph';
import { GAME_TINTS } from './gameTints';

type ArtworkProps = { color: string };

const GRID_CELLS = [true, false, false, false, true, true, false, false, false];
const LETTER_ROTATIONS_DEGREES = [-7, 4, -3, 7];

function GridArtwork({ color }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      {chunk(GRID_CELLS, 3).map((cells, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {cells.map((isFilled, index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: isFilled ? color : colors.surface }]}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function LetterArtwork({ color }: ArtworkProps): ReactElement {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  return (
    <Row gap="xxs">
      {LETTER_ROTATIONS_DEGREES.map((degrees, index) => (
        <View
          key={index}
          style={[
            styles.letter,
            { backgroundColor: colors.surface, transform: [{ rotate: `${degrees}deg` }] },
          ]}
        >
          <AppText variant="title" color={color} allowFontScaling={false}>
            {t('wordScramble.coverLetters').charAt(index)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

function SymbolRow({
  shapes,
  text,
  color,
}: ArtworkProps & { shapes?: Shape[]; text?: string }): ReactElement {
  return (
    <Row gap="xs">
      {shapes?.map((shape, index) => (
        <FigureGlyph
          key={index}
          figure={{ shape, fill: 'outline', size: 'large' }}
          width={28}
          color={color}
        />
      ))}
      {text !== undefined && (
        <AppText variant="hero" color={color} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </Row>
  );
}

const ARTWORKS: Record<GameId, ComponentType<ArtworkProps>> = {
  memoryGrid: GridArtwork,
  quickMaths: (props) => <SymbolRow {...props} text="7 × 8" />,
  wordScramble: LetterArtwork,
  pattern: (props) => <SymbolRow {...props} shapes={['circle', 'triangle', 'circle']} text="?" />,
  sequenceRecall: (props) => <SymbolRow {...props} text="3 · 1 · 4" />,
  spotTheOdd: (props) => (
    <Column gap="xs">
      <SymbolRow {...props} shapes={['hexagon', 'hexagon', 'hexagon']} />
      <SymbolRow {...props} shapes={['hexagon', 'pentagon', 'hexagon']} />
    </Column>
  ),
};

export function GameCover({
  gameId,
  size,
}: {
  gameId: GameId;
  size: 'small' | 'large';
}): ReactElement {
  const { container, content } = useTheme().tints[GAME_TINTS[gameId]];
  const Artwork = ARTWORKS[gameId];
  return (
    <View aria-hidden style={[styles.cover, styles[size], { backgroundColor: container }]}>
      <View style={size === 'large' && styles.largeArtwork}>
        <Artwork color={content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  small: { height: 122, borderRadius: radius.control + 2 },
  large: { flexGrow: 1, minHeight: 180, borderRadius: radius.card },
  largeArtwork: { transform: [{ scale: 1.9 }] },
  cell: { width: 23, height: 23, borderRadius: 6 },
  letter: {
    width: 28,
    height: 35,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
