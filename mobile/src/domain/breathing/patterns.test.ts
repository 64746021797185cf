import { calculateBreathStartSeconds, calculateExerciseSeconds, getPhaseAt } from './patterns';

it.each([
  ['even', 0, 'inhale', 5],
  ['even', 4, 'inhale', 1],
  ['even', 5, 'exhale', 5],
  ['even', 10, 'inhale', 5],
  ['box', 4, 'hold', 4],
  ['box', 15, 'rest', 1],
  ['longExhale', 6, 'exhale', 6],
])(
  '%s at second %i is in phase %s with %i s remaining',
  (patternId, elapsedSeconds, id, remainingSeconds) => {
    expect(getPhaseAt(patternId, elapsedSeconds)).toMatchObject({ id, remainingSeconds });
  },
);

it.each([
  ['even', 1, 60],
  ['longExhale', 5, 300],
  ['box', 1, 64],
  ['box', 2, 128],
  ['box', 3, 176],
])('rounds %s for %i min to whole breaths, %i s', (patternId, minutes, expectedSeconds) => {
  expect(calculateExerciseSeconds(patternId, minutes)).toBe(expectedSeconds);
});

it('returns the start of the current breath', () => {
  expect(calculateBreathStartSeconds('box', 27)).toBe(16);
});
