/** Minutes of a day. The start is inclusive and the end exclusive. */
export type Interval = { start: number; end: number };

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function padInterval({ start, end }: Interval, minutes: number): Interval {
  return { start: start - minutes, end: end + minutes };
}

/** Returns the parts of `intervals` that none of `removedIntervals` covers, in the same order. */
export function subtractIntervals(intervals: Interval[], removedIntervals: Interval[]): Interval[] {
  return removedIntervals.reduce(subtractInterval, intervals);
}

function subtractInterval(intervals: Interval[], removed: Interval): Interval[] {
  const parts: Interval[] = [];
  for (const interval of intervals) {
    const { start, end } = interval;
    if (end <= removed.start || start >= removed.end) {
      parts.push(interval);
      continue;
    }
    if (start < removed.start) parts.push({ start, end: removed.start });
    if (end > removed.end) parts.push({ start: removed.end, end });
  }
  return parts;
}
