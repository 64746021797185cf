import times from 'lodash/times';
import type { RandomSource } from '../random/randomSource';
import { isCorrectOption, type ChoiceRound } from './choices';
import { FILLS, listVariants, SHAPES, type Figure } from './figures';
import type { GameRules } from './gameRules';

/** `options` fills a square grid, in which `solution` is the only figure that occurs once. */
export type SpotTheOddRound = ChoiceRound<Figure> & { columnCount: number };

const LEVELS_PER_DISTRACTOR = 4;

function getColumnCount(level: number): number {
  if (level < 2) return 3;
  return level < 10 ? 4 : 5;
}

/** From the second distractor on, neither the shape nor the fill alone identifies `solution`. */
function generateDistractors(solution: Figure, level: number, random: RandomSource): Figure[] {
  const shapeVariant = random.pickItem(listVariants(solution, 'shape'));
  const fillVariants = random.shuffleItems(listVariants(solution, 'fill'));
  const distractors = [
    shapeVariant,
    ...fillVariants.flatMap((variant) => [variant, { ...variant, shape: shapeVariant.shape }]),
  ];
  return distractors.slice(0, 1 + Math.floor(level / LEVELS_PER_DISTRACTOR));
}

export const spotTheOddRules: GameRules<SpotTheOddRound, number> = {
  generateRound({ level, random }) {
    const columnCount = getColumnCount(level);
    const solution: Figure = {
      shape: random.pickItem(SHAPES),
      fill: random.pickItem(FILLS),
      size: 'large',
    };
    const distractors = generateDistractors(solution, level, random);
    const requiredFigures = [solution, ...distractors, ...distractors];
    const remainingFigures = times(columnCount ** 2 - requiredFigures.length, () =>
      random.pickItem(distractors),
    );
    return {
      columnCount,
      solution,
      options: random.shuffleItems([...requiredFigures, ...remainingFigures]),
    };
  },
  isCorrectAnswer: isCorrectOption,
};
