import range from 'lodash/range';
import type { Grade } from '../records/records';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/localTime';
import { MAX_SCORE, type Forecast } from './neededScore';

const MAX_RESULT_COUNT = 10;
const MAX_DATE_LABEL_COUNT = 4;
const MAX_SPAN_FOR_SMALL_STEP = 40;

/** Leaves room for half of a date label on each side. */
const HORIZONTAL_INSET = 28;

type DatedScore = Pick<Grade, 'date' | 'score'>;
type Point = { x: number; y: number };
type Bounds = { left: number; right: number; top: number; bottom: number };

export type TrendData = {
  /** At least one, oldest first. */
  results: DatedScore[];
  /** The score that the next exam needs. */
  projection: DatedScore | null;
  target: number | null;
};

type TrendChartLayout = {
  ticks: { score: number; y: number }[];
  markers: (Point & { date: LocalDate; isProjected: boolean; hasLabel: boolean })[];
  targetY: number | null;
  linePath: string;
  areaPath: string;
  projectionPath: string | null;
};

function buildProjection({ nextExam, nextTest: { neededScore } }: Forecast): DatedScore | null {
  if (!nextExam || neededScore.status !== 'needed') return null;
  return { date: getDatePart(nextExam.dueAt), score: neededScore.score };
}

export function buildTrendData(grades: Grade[], forecast: Forecast | null): TrendData {
  return {
    results: grades.slice(-MAX_RESULT_COUNT),
    projection: forecast && buildProjection(forecast),
    target: forecast && forecast.target,
  };
}

/** The nearest round bounds that leave room around `scores`, within 0 to 100. */
function buildScoreAxis(scores: number[]): { minimum: number; maximum: number; step: number } {
  const lowestScore = Math.min(...scores);
  const highestScore = Math.max(...scores);
  const step = highestScore - lowestScore > MAX_SPAN_FOR_SMALL_STEP ? 20 : 10;
  return {
    minimum: Math.max(0, Math.ceil(lowestScore / step - 1) * step),
    maximum: Math.min(MAX_SCORE, Math.floor(highestScore / step + 1) * step),
    step,
  };
}

function buildPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Points are evenly spaced, whatever their dates, so that results of one day do not overlap. */
export function layoutTrendChart(
  { results, projection, target }: TrendData,
  { left, right, top, bottom }: Bounds,
): TrendChartLayout {
  const points = projection ? [...results, projection] : results;
  const scores = points.map(({ score }) => score);
  const { minimum, maximum, step } = buildScoreAxis(target === null ? scores : [...scores, target]);
  const lastIndex = points.length - 1;
  const labelStride = Math.ceil(points.length / MAX_DATE_LABEL_COUNT);

  function getX(index: number): number {
    const fraction = lastIndex === 0 ? 0.5 : index / lastIndex;
    return left + HORIZONTAL_INSET + fraction * (right - left - 2 * HORIZONTAL_INSET);
  }

  function getY(score: number): number {
    return bottom - ((score - minimum) * (bottom - top)) / (maximum - minimum);
  }

  const markers = points.map(({ date, score }, index) => ({
    x: getX(index),
    y: getY(score),
    date,
    isProjected: index === results.length,
    hasLabel: (lastIndex - index) % labelStride === 0,
  }));
  const linePath = buildPath(markers.slice(0, results.length));

  return {
    ticks: range(minimum, maximum + 1, step).map((score) => ({ score, y: getY(score) })),
    markers,
    targetY: target === null ? null : getY(target),
    linePath,
    areaPath: `${linePath}V${bottom}H${getX(0)}Z`,
    projectionPath: projection && buildPath(markers.slice(-2)),
  };
}
