import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import type { RandomSource } from '../random/randomSource';

export const OPTION_COUNT = 4;

export type ChoiceRound<Option> = { options: Option[]; solution: Option };

/** Shuffles `solution` among the first `distractors` that differ from it and from each other. */
export function buildChoices<Option>(
  solution: Option,
  distractors: Option[],
  random: RandomSource,
): ChoiceRound<Option> {
  const options = uniqWith([solution, ...distractors], isEqual).slice(0, OPTION_COUNT);
  return { solution, options: random.shuffleItems(options) };
}

export function isCorrectOption(
  { options, solution }: ChoiceRound<unknown>,
  optionIndex: number,
): boolean {
  return isEqual(options[optionIndex], solution);
}
