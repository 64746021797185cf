import sortBy from 'lodash/sortBy';
import { toMinuteOfDay } from '../time/localTime';
import { getDurationMinutes, type TimeRange } from '../time/timeRange';

/** A shorter item is laid out at this duration, so that one line of text fits. */
const MIN_BLOCK_MINUTES = 25;

type Interval<Item> = { item: Item; startMinute: number; endMinute: number };

export type LaneAssignment<Item> = Interval<Item> & { laneIndex: number; laneCount: number };

function createInterval<Item extends TimeRange>(item: Item): Interval<Item> {
  const startMinute = toMinuteOfDay(item.startTime);
  const endMinute = startMinute + Math.max(getDurationMinutes(item), MIN_BLOCK_MINUTES);
  return { item, startMinute, endMinute };
}

/** Groups `sortedIntervals` that overlap directly or through another interval. */
function listClusters<Item>(sortedIntervals: Interval<Item>[]): Interval<Item>[][] {
  const clusters: Interval<Item>[][] = [];
  let clusterEndMinute = 0;
  for (const interval of sortedIntervals) {
    if (interval.startMinute >= clusterEndMinute) clusters.push([]);
    clusters.at(-1)?.push(interval);
    clusterEndMinute = Math.max(clusterEndMinute, interval.endMinute);
  }
  return clusters;
}

function assignClusterLanes<Item>(cluster: Interval<Item>[]): LaneAssignment<Item>[] {
  const laneEndMinutes: number[] = [];
  const assignments = cluster.map((interval) => {
    const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= interval.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = interval.endMinute;
    return { ...interval, laneIndex };
  });
  return assignments.map((assignment) => ({ ...assignment, laneCount: laneEndMinutes.length }));
}

/** Puts one day's overlapping `items` side by side in the fewest lanes, in order of start time. */
export function assignLanes<Item extends TimeRange>(items: Item[]): LaneAssignment<Item>[] {
  const intervals = sortBy(items.map(createInterval), [
    ({ startMinute }) => startMinute,
    ({ endMinute }) => -endMinute,
  ]);
  return listClusters(intervals).flatMap(assignClusterLanes);
}
