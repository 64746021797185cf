import fc from 'fast-check';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { calculateAverage, sumGrades } from './averages';
import { buildForecast, calculateNeededScore, isReachableOnlyByAllRemaining } from './neededScore';

describe('calculateNeededScore', () => {
  it('is 85 after 70 and 80 of weight 1, for target 80 and next weight 2', () => {
    const totals = sumGrades([
      { score: 70, weight: 1 },
      { score: 80, weight: 1 },
    ]);

    expect(calculateNeededScore(totals, 80, 2)).toEqual({ status: 'needed', score: 85 });
  });

  it.each([
    { score: 60, target: 80, expected: { status: 'needed', score: 100 } },
    { score: 59.9, target: 80, expected: { status: 'outOfReach' } },
    { score: 80, target: 40, expected: { status: 'alreadyReached' } },
    { score: 79.9, target: 40, expected: { status: 'needed', score: 1 } },
  ])(
    'applies the thresholds before rounding: $score, target $target',
    ({ score, target, expected }) => {
      expect(calculateNeededScore(sumGrades([{ score, weight: 1 }]), target, 1)).toEqual(expected);
    },
  );

  it('does not round a floating-point error up', () => {
    const totals = sumGrades([{ score: 80, weight: 0.1 }]);

    expect(calculateNeededScore(totals, 80, 0.2)).toEqual({ status: 'needed', score: 80 });
  });

  it('is the target when there are no grades', () => {
    expect(calculateNeededScore(sumGrades([]), 80, 20)).toEqual({ status: 'needed', score: 80 });
  });

  it('reports a next weight of 0 as missing', () => {
    expect(calculateNeededScore(sumGrades([]), 80, 0)).toEqual({ status: 'missingWeight' });
  });

  it('is the lowest whole score that brings the average to the target', () => {
    const score = fc.integer({ min: 0, max: 100 });
    const weight = fc.integer({ min: 1, max: 100 });
    const property = fc.property(
      fc.array(fc.record({ score, weight }), { maxLength: 4 }),
      score,
      weight,
      (grades, target, nextWeight) => {
        const neededScore = calculateNeededScore(sumGrades(grades), target, nextWeight);
        fc.pre(neededScore.status === 'needed');
        const calculateAverageWith = (nextScore: number) =>
          calculateAverage(sumGrades([...grades, { score: nextScore, weight: nextWeight }]));

        expect(calculateAverageWith(neededScore.score)).toBeGreaterThanOrEqual(target);
        expect(calculateAverageWith(neededScore.score - 1)).toBeLessThan(target);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('buildForecast', () => {
  const exam = buildEntity('deadline', { id: 'exam', weight: 10 });
  const assignment = buildEntity('deadline', { id: 'essay', kind: 'assignment', weight: 70 });
  const input = {
    totals: sumGrades([{ score: 40, weight: 20 }]),
    target: 65,
    deadlines: [assignment, exam],
  };

  it('is out of reach by the next exam and needs 72 over all remaining', () => {
    expect(buildForecast(input)).toMatchObject({
      nextTest: { weight: 10, neededScore: { status: 'outOfReach' } },
      allRemaining: { weight: 80, neededScore: { status: 'needed', score: 72 } },
    });
  });

  it.each([
    [45, false],
    [65, true],
    [95, false],
  ])('with target %i is reachable only by all remaining: %s', (target, expected) => {
    expect(isReachableOnlyByAllRemaining(buildForecast({ ...input, target }))).toBe(expected);
  });

  it('applies a weight override to both scopes', () => {
    expect(buildForecast({ ...input, weightOverride: 30 })).toMatchObject({
      nextTest: { weight: 30 },
      allRemaining: { weight: 100 },
    });
  });

  it('has one scope when only one remaining deadline has a weight', () => {
    const deadlines = [exam, { ...assignment, weight: 0 }];

    expect(buildForecast({ ...input, deadlines }).allRemaining).toBeNull();
  });
});
