import {
  calculateAverage,
  calculateOverallAverage,
  calculateScoreChange,
  sumGrades,
} from './averages';

it('weights each score in the average', () => {
  const totals = sumGrades([
    { score: 60, weight: 1 },
    { score: 90, weight: 2 },
  ]);

  expect(calculateAverage(totals)).toBe(80);
});

it('has no average when the only grade has weight 0', () => {
  expect(calculateAverage(sumGrades([{ score: 70, weight: 0 }]))).toBeNull();
});

it('counts each subject that has an average equally in the overall average', () => {
  const subjectTotals = [
    sumGrades([{ score: 0, weight: 1 }]),
    sumGrades([{ score: 90, weight: 50 }]),
    sumGrades([{ score: 10, weight: 0 }]),
  ];

  expect(calculateOverallAverage(subjectTotals)).toBe(45);
});

it.each([
  [[50, 70, 80], 10],
  [[80.1, 80], -0.1],
  [[80], null],
])('calculates the last change of %j as %s', (scores, expectedChange) => {
  expect(calculateScoreChange(scores.map((score) => ({ score })))).toBe(expectedChange);
});
