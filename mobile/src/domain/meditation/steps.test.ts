import { GUIDE_IDS, GUIDES } from './guides';
import {
  calculateGuideMinutes,
  calculateResumeSeconds,
  findStepAt,
  MIN_STEP_SECONDS,
} from './steps';

it('has eight guides of 2 to 10 whole minutes', () => {
  expect(GUIDE_IDS.map(calculateGuideMinutes)).toEqual([2, 3, 4, 5, 3, 6, 7, 10]);
});

it.each(GUIDE_IDS)('%s has no step shorter than MIN_STEP_SECONDS', (guideId) => {
  expect(Math.min(...Object.values(GUIDES[guideId].steps))).toBeGreaterThanOrEqual(
    MIN_STEP_SECONDS,
  );
});

it.each([
  [-1, undefined],
  [0, 'guides.beforeExam.steps.opening'],
  [15, 'guides.beforeExam.steps.feet'],
  [179, 'guides.beforeExam.steps.closing'],
  [180, undefined],
])('at second %i finds the text key %s', (offsetSeconds, expectedKey) => {
  expect(findStepAt('beforeExam', offsetSeconds)?.textKey).toBe(expectedKey);
});

it.each([
  [110, 110],
  [138, 125],
])('resumes a step of seconds 100 to 140 from %i at %i', (elapsedSeconds, expectedSeconds) => {
  const step = { id: 'silence', startSeconds: 100, endSeconds: 140 };

  expect(calculateResumeSeconds(step, elapsedSeconds)).toBe(expectedSeconds);
});
