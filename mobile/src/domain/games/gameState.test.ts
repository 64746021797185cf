import {
  addElapsedSecond,
  advancePhase,
  getPhaseDurationMs,
  recordOutcome,
  startGame,
} from './gameState';
import { memoryGridRules } from './memoryGrid';
import { patternRules } from './pattern';

const ONE_SECOND = { unit: 'seconds', count: 1 } as const;
const TWO_ROUNDS = { unit: 'rounds', count: 2 } as const;

function skipRound(state) {
  return advancePhase(patternRules, recordOutcome(state, 'skipped'));
}

it('generates the same rounds from the same seed', () => {
  const expectedState = skipRound(startGame(patternRules, TWO_ROUNDS, 7));

  expect(skipRound(startGame(patternRules, TWO_ROUNDS, 7))).toEqual(expectedState);
});

it('generates a different round at an unchanged level', () => {
  const state = startGame(patternRules, TWO_ROUNDS, 7);

  expect(skipRound(state).round).not.toEqual(state.round);
});

it.each([
  ['correct', 3, { score: 1, level: 4 }],
  ['incorrect', 3, { score: 0, level: 2 }],
  ['skipped', 3, { score: 0, level: 2 }],
  ['incorrect', 0, { score: 0, level: 0 }],
] as const)('applies outcome %s at level %i', (outcome, level, expectedFields) => {
  const state = { ...startGame(patternRules, TWO_ROUNDS, 1), level };

  expect(recordOutcome(state, outcome)).toMatchObject(expectedFields);
});

it('ignores a second outcome for the same round', () => {
  const state = recordOutcome(startGame(patternRules, TWO_ROUNDS, 1), 'correct');

  expect(recordOutcome(state, 'correct').score).toBe(1);
});

it('scores the open round after the time limit, then finishes', () => {
  const state = addElapsedSecond(startGame(patternRules, ONE_SECOND, 1));

  const nextState = advancePhase(patternRules, recordOutcome(state, 'correct'));

  expect(nextState).toMatchObject({ phase: 'finished', score: 1 });
});

it('finishes after the last round of a round limit', () => {
  const state = skipRound(startGame(patternRules, TWO_ROUNDS, 1));

  expect([state.phase, skipRound(state).phase]).toEqual(['answering', 'finished']);
});

it.each([
  [ONE_SECOND, 1750],
  [TWO_ROUNDS, null],
])('under limit %j, returns a preview duration of %s', (limit, expectedDurationMs) => {
  const state = startGame(memoryGridRules, limit, 1);

  expect(getPhaseDurationMs(memoryGridRules, state)).toBe(expectedDurationMs);
});
