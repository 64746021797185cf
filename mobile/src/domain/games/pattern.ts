import times from 'lodash/times';
import type { RandomSource } from '../random/randomSource';
import { buildChoices, isCorrectOption, type ChoiceRound } from './choices';
import { FILLS, listVariants, SHAPES, SIZES, type Figure } from './figures';
import type { GameRules } from './gameRules';

export type PatternRound = ChoiceRound<Figure> & { sequence: Figure[] };

/** Twice the longest motif, so that only one continuation fits. */
const SEQUENCE_LENGTH = 8;

/** A motif is one period of an attribute. Each digit indexes the attribute's shuffled values. */
const SHORT_MOTIFS = ['01', '001', '011', '012'];
const ALL_MOTIFS = [...SHORT_MOTIFS, '0011', '0001', '0110', '0102', '0121', '0012', '0123'];

const MIN_LEVELS = { fillCycle: 3, longMotifs: 6, sizeCycle: 10 };

/** Returns the attribute's value as a function of the index in the sequence. */
function generateCycle<Value>(
  values: readonly Value[],
  level: number,
  random: RandomSource,
): (index: number) => Value {
  const motif = random.pickItem(level < MIN_LEVELS.longMotifs ? SHORT_MOTIFS : ALL_MOTIFS);
  const shuffledValues = random.shuffleItems(values);
  return (index) => shuffledValues[Number(motif[index % motif.length]) % values.length] as Value;
}

export const patternRules: GameRules<PatternRound, number> = {
  generateRound({ level, random }) {
    const getShape = generateCycle(SHAPES, level, random);
    const getFill = generateCycle(FILLS, level, random);
    const getSize = generateCycle(SIZES, level, random);
    const getFigure = (index: number): Figure => ({
      shape: getShape(index),
      fill: level < MIN_LEVELS.fillCycle ? 'outline' : getFill(index),
      size: level < MIN_LEVELS.sizeCycle ? 'large' : getSize(index),
    });

    const sequence = times(SEQUENCE_LENGTH, getFigure);
    const solution = getFigure(SEQUENCE_LENGTH);
    // The plausible distractors replace one attribute with a value that occurs in the sequence.
    const plausibleDistractors = sequence.flatMap(({ shape, fill, size }) => [
      { ...solution, shape },
      { ...solution, fill },
      { ...solution, size },
    ]);
    const distractors = [
      ...random.shuffleItems(plausibleDistractors),
      ...random.shuffleItems(listVariants(solution, 'shape')),
    ];
    return { sequence, ...buildChoices(solution, distractors, random) };
  },
  isCorrectAnswer: isCorrectOption,
};
