import type { GameState } from '../../../domain/games/gameState';

/** A board is mounted anew for each round, so its state is the input of that round only. */
export type BoardProps<Round, Answer> = Pick<GameState<Round>, 'round' | 'phase' | 'outcome'> & {
  onAnswer: (answer: Answer) => void;
};
