import { layoutTrendChart, type TrendData } from './trendChartLayout';

const date = '2027-03-10';

function layoutScores(scores: number[], overrides?: Partial<TrendData>) {
  const results = scores.map((score) => ({ date, score }));
  return layoutTrendChart(
    { results, projection: null, target: null, ...overrides },
    { left: 0, right: 300, top: 0, bottom: 120 },
  );
}

it.each([
  { scores: [70, 80], target: 85, expectedTicks: [60, 70, 80, 90] },
  { scores: [100], target: null, expectedTicks: [90, 100] },
  { scores: [0], target: null, expectedTicks: [0, 10] },
  { scores: [5], target: 98, expectedTicks: [0, 20, 40, 60, 80, 100] },
])(
  'has ticks $expectedTicks for $scores and target $target',
  ({ scores, target, expectedTicks }) => {
    expect(layoutScores(scores, { target }).ticks.map(({ score }) => score)).toEqual(expectedTicks);
  },
);

it('centers a single result', () => {
  expect(layoutScores([75]).markers).toMatchObject([{ x: 150, y: 60 }]);
});

it('draws the projection from the last result', () => {
  expect(layoutScores([70, 80], { projection: { date, score: 85 } })).toMatchObject({
    linePath: 'M28 80L150 40',
    projectionPath: 'M150 40L272 20',
  });
});

it('labels every second of six points, ending with the last', () => {
  const { markers } = layoutScores([70, 71, 72, 73, 74, 75]);

  expect(markers.map(({ hasLabel }) => hasLabel)).toEqual([false, true, false, true, false, true]);
});
