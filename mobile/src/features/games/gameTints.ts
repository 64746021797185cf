import { createContext, useContext } from 'react';
import type { GameId } from '../../domain/games/gameCatalog';
import { useTheme } from '../../theme/ThemeProvider';
import type { Tint, TintName } from '../../theme/tints';

export const GAME_TINTS: Record<GameId, TintName> = {
  memoryGrid: 'green',
  quickMaths: 'blue',
  wordScramble: 'orange',
  pattern: 'purple',
  sequenceRecall: 'teal',
  spotTheOdd: 'pink',
};

export const GameTintContext = createContext<TintName>('gray');

/** The colors of the game in play. */
export function useGameTint(): Tint {
  return useTheme().tints[useContext(GameTintContext)];
}
