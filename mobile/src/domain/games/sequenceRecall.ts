import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import type { GameRules } from './gameRules';

export type SequenceRecallRound = { digits: number[]; direction: 'forward' | 'backward' };

const DIGITS = range(10);
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 9;
const BACKWARD_MIN_LEVEL = 3;
const BACKWARD_PROBABILITY = 0.35;
const BASE_PREVIEW_MS = 600;
const PREVIEW_MS_PER_DIGIT = 450;

export function listExpectedDigits({ digits, direction }: SequenceRecallRound): number[] {
  return direction === 'forward' ? digits : [...digits].reverse();
}

export const sequenceRecallRules: GameRules<SequenceRecallRound, number[]> = {
  generateRound({ level, random }) {
    const digitCount = Math.min(MIN_DIGIT_COUNT + Math.ceil(level / 2), MAX_DIGIT_COUNT);
    const isBackward = level >= BACKWARD_MIN_LEVEL && random.nextBoolean(BACKWARD_PROBABILITY);
    return {
      digits: random.shuffleItems(DIGITS).slice(0, digitCount),
      direction: isBackward ? 'backward' : 'forward',
    };
  },
  isCorrectAnswer: (round, digits) => isEqual(digits, listExpectedDigits(round)),
  getPreviewDurationMs: ({ digits }) => BASE_PREVIEW_MS + PREVIEW_MS_PER_DIGIT * digits.length,
};
