import type { RandomSource } from '../random/randomSource';

export type RoundContext<Round> = {
  /** The difficulty, from 0 and unbounded. Each game caps what it derives from it. */
  level: number;
  random: RandomSource;
  previousRounds: Round[];
};

export type GameRules<Round, Answer> = {
  generateRound(context: RoundContext<Round>): Round;
  isCorrectAnswer(round: Round, answer: Answer): boolean;
  /** Defined by the games whose rounds open with something to memorize. */
  getPreviewDurationMs?(round: Round): number;
};
