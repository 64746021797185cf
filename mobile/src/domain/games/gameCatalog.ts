export const GAME_IDS = [
  'memoryGrid',
  'quickMaths',
  'wordScramble',
  'pattern',
  'sequenceRecall',
  'spotTheOdd',
] as const;

export type GameId = (typeof GAME_IDS)[number];

export type GameLimit = { unit: 'seconds' | 'rounds'; count: number };

type GameSettings = { requiresPlus: boolean; durationSeconds: number; selfPacedRoundCount: number };

export const GAME_SETTINGS: Record<GameId, GameSettings> = {
  memoryGrid: { requiresPlus: false, durationSeconds: 90, selfPacedRoundCount: 12 },
  quickMaths: { requiresPlus: false, durationSeconds: 60, selfPacedRoundCount: 20 },
  wordScramble: { requiresPlus: false, durationSeconds: 90, selfPacedRoundCount: 10 },
  pattern: { requiresPlus: false, durationSeconds: 75, selfPacedRoundCount: 12 },
  sequenceRecall: { requiresPlus: true, durationSeconds: 90, selfPacedRoundCount: 10 },
  spotTheOdd: { requiresPlus: true, durationSeconds: 60, selfPacedRoundCount: 12 },
};

export function getGameLimit(gameId: GameId, isSelfPaced: boolean): GameLimit {
  const { durationSeconds, selfPacedRoundCount } = GAME_SETTINGS[gameId];
  return isSelfPaced
    ? { unit: 'rounds', count: selfPacedRoundCount }
    : { unit: 'seconds', count: durationSeconds };
}
