import { createRandomSource } from '../random/randomSource';
import type { GameLimit } from './gameCatalog';
import type { GameRules } from './gameRules';

export type GamePhase = 'preview' | 'answering' | 'feedback' | 'finished';
export type RoundOutcome = 'correct' | 'incorrect' | 'skipped';

export type GameState<Round = unknown> = {
  limit: GameLimit;
  phase: GamePhase;
  round: Round;
  /** `null` until the current round is answered or skipped. */
  outcome: RoundOutcome | null;
  previousRounds: Round[];
  /** Generates the next round. */
  seed: number;
  level: number;
  score: number;
  elapsedSeconds: number;
};

const FEEDBACK_DURATIONS_MS: Record<RoundOutcome, number> = {
  correct: 600,
  incorrect: 1800,
  skipped: 1800,
};

function startRound<Round, Answer>(
  rules: GameRules<Round, Answer>,
  state: Omit<GameState<Round>, 'phase' | 'round' | 'outcome'>,
): GameState<Round> {
  const { level, previousRounds } = state;
  const random = createRandomSource(state.seed);
  const round = rules.generateRound({ level, random, previousRounds });
  return {
    ...state,
    round,
    phase: rules.getPreviewDurationMs ? 'preview' : 'answering',
    outcome: null,
    seed: random.nextSeed(),
  };
}

export function startGame<Round, Answer>(
  rules: GameRules<Round, Answer>,
  limit: GameLimit,
  seed: number,
): GameState<Round> {
  return startRound(rules, {
    limit,
    seed,
    previousRounds: [],
    level: 0,
    score: 0,
    elapsedSeconds: 0,
  });
}

export function getRoundNumber({ previousRounds }: GameState): number {
  return previousRounds.length + 1;
}

/** The used share of the limit, from 0 to 1. */
export function calculateProgress(state: GameState): number {
  const usedCount = state.limit.unit === 'seconds' ? state.elapsedSeconds : getRoundNumber(state);
  return usedCount / state.limit.count;
}

/** Reaching the limit never interrupts a round: it makes the current round the last. */
export function isLastRound(state: GameState): boolean {
  return calculateProgress(state) >= 1;
}

export function addElapsedSecond<Round>(state: GameState<Round>): GameState<Round> {
  return isLastRound(state) ? state : { ...state, elapsedSeconds: state.elapsedSeconds + 1 };
}

/** Has no effect outside the `answering` phase, so a double tap counts once. */
export function recordOutcome<Round>(
  state: GameState<Round>,
  outcome: RoundOutcome,
): GameState<Round> {
  if (state.phase !== 'answering') return state;
  const isCorrect = outcome === 'correct';
  return {
    ...state,
    phase: 'feedback',
    outcome,
    score: isCorrect ? state.score + 1 : state.score,
    level: isCorrect ? state.level + 1 : Math.max(state.level - 1, 0),
  };
}

/** Ends the `preview` or `feedback` phase. Has no effect in the others. */
export function advancePhase<Round, Answer>(
  rules: GameRules<Round, Answer>,
  state: GameState<Round>,
): GameState<Round> {
  if (state.phase === 'preview') return { ...state, phase: 'answering' };
  if (state.phase !== 'feedback') return state;
  if (isLastRound(state)) return { ...state, phase: 'finished' };
  return startRound(rules, { ...state, previousRounds: [...state.previousRounds, state.round] });
}

/** Returns `null` for a phase that lasts until the player acts. */
export function getPhaseDurationMs<Round, Answer>(
  rules: GameRules<Round, Answer>,
  { limit, phase, round, outcome }: GameState<Round>,
): number | null {
  if (limit.unit === 'rounds') return null;
  if (phase === 'preview') return rules.getPreviewDurationMs?.(round) ?? null;
  return phase === 'feedback' && outcome ? FEEDBACK_DURATIONS_MS[outcome] : null;
}
