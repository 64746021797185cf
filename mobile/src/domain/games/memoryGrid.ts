import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { GameRules } from './gameRules';

/** The grid is square. `targetIndexes` ascend in reading order. */
export type MemoryGridRound = { columnCount: number; targetIndexes: number[] };

const MIN_TARGET_COUNT = 3;
const MAX_TARGET_COUNT = 11;
const BASE_PREVIEW_MS = 1000;
const PREVIEW_MS_PER_TARGET = 250;

function getColumnCount(level: number): number {
  if (level < 3) return 3;
  return level < 7 ? 4 : 5;
}

export const memoryGridRules: GameRules<MemoryGridRound, number[]> = {
  generateRound({ level, random }) {
    const columnCount = getColumnCount(level);
    const targetCount = Math.min(MIN_TARGET_COUNT + Math.floor(level / 2), MAX_TARGET_COUNT);
    const cellIndexes = random.shuffleItems(range(columnCount ** 2));
    return { columnCount, targetIndexes: sortBy(cellIndexes.slice(0, targetCount)) };
  },
  isCorrectAnswer: ({ targetIndexes }, cellIndexes) => xor(targetIndexes, cellIndexes).length === 0,
  getPreviewDurationMs: ({ targetIndexes }) =>
    BASE_PREVIEW_MS + PREVIEW_MS_PER_TARGET * targetIndexes.length,
};
