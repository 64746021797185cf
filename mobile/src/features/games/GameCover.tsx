import chunk from 'lodash/chunk';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { COVER_RADIUS } from '../../components/CoverTile';
import { Column, Row } from '../../components/Stack';
import type { Shape } from '../../domain/games/figures';
import type { GameId } from '../../domain/games/gameCatalog';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { FigureGlyph } from './FigureGlyph';
import { GAME_TINTS } from './gameTints';

/** `scale` multiplies each dimension, since iOS blurs text and SVG under a scale transform. */
type ArtworkProps = { color: string; scale: number };

const ARTWORK_SCALES = { small: 1, large: 2 };
/** In a narrower window, the artwork shrinks in proportion. */
const REFERENCE_WINDOW_WIDTH = 390;
const GRID_CELLS = [true, false, false, false, true, true, false, false, false];
const LETTER_ROTATIONS_DEGREES = [-7, 4, -3, 7];

function ArtworkText({
  text,
  fontSize,
  color,
}: {
  text: string;
  fontSize: number;
  color: string;
}): ReactElement {
  return (
    <AppText
      variant="hero"
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {text}
    </AppText>
  );
}

function GridArtwork({ color, scale }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  const gapStyle = { gap: spacing.xs * scale };
  const cellStyle = { width: 23 * scale, height: 23 * scale, borderRadius: 6 * scale };
  return (
    <Column style={gapStyle}>
      {chunk(GRID_CELLS, 3).map((cells, rowIndex) => (
        <Row key={rowIndex} style={gapStyle}>
          {cells.map((isFilled, index) => (
            <View
              key={index}
              style={[cellStyle, { backgroundColor: isFilled ? color : colors.surface }]}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function LetterArtwork({ color, scale }: ArtworkProps): ReactElement {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const tileStyle = {
    width: 28 * scale,
    height: 35 * scale,
    borderRadius: radius.small * scale,
    backgroundColor: colors.surface,
  };
  return (
    <Row style={{ gap: spacing.xxs * scale }}>
      {LETTER_ROTATIONS_DEGREES.map((degrees, index) => (
        <View
          key={index}
          style={[styles.centered, tileStyle, { transform: [{ rotate: `${degrees}deg` }] }]}
        >
          <ArtworkText
            text={t('wordScramble.coverLetters').charAt(index)}
            fontSize={20 * scale}
            color={color}
          />
        </View>
      ))}
    </Row>
  );
}

function SymbolRow({
  shapes,
  text,
  color,
  scale,
}: ArtworkProps & { shapes?: Shape[]; text?: string }): ReactElement {
  return (
    <Row style={{ gap: spacing.xs * scale }}>
      {shapes?.map((shape, index) => (
        <FigureGlyph
          key={index}
          figure={{ shape, fill: 'outline', size: 'large' }}
          width={28 * scale}
          color={color}
        />
      ))}
      {text !== undefined && <ArtworkText text={text} fontSize={34 * scale} color={color} />}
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

export const GameCover = memo(function GameCover({
  gameId,
  size,
}: {
  gameId: GameId;
  size: 'small' | 'large';
}): ReactElement {
  const { container, content } = useTheme().tints[GAME_TINTS[gameId]];
  const windowScale = Math.min(useWindowDimensions().width / REFERENCE_WINDOW_WIDTH, 1);
  const Artwork = ARTWORKS[gameId];
  return (
    <View aria-hidden style={[styles.centered, styles[size], { backgroundColor: container }]}>
      <Artwork color={content} scale={ARTWORK_SCALES[size] * windowScale} />
    </View>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  small: { height: 122, borderRadius: COVER_RADIUS },
  large: { flexGrow: 1, minHeight: 180, borderRadius: radius.card },
});
