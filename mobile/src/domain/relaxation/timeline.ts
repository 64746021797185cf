import sum from 'lodash/sum';

/** The duration of each segment in seconds, by id, in playback order. */
export type Timeline<Id extends string = string> = Partial<Record<Id, number>>;

/** `startSeconds` is inclusive and `endSeconds` is exclusive. */
export type Segment<Id extends string = string> = {
  id: Id;
  startSeconds: number;
  endSeconds: number;
};

export function calculateTimelineSeconds(timeline: Timeline): number {
  return sum(Object.values(timeline));
}

export function listSegments<Id extends string>(timeline: Timeline<Id>): Segment<Id>[] {
  const segments: Segment<Id>[] = [];
  for (const [id, durationSeconds] of Object.entries(timeline) as [Id, number][]) {
    const startSeconds = segments.at(-1)?.endSeconds ?? 0;
    segments.push({ id, startSeconds, endSeconds: startSeconds + durationSeconds });
  }
  return segments;
}

export function getSegmentAt<Id extends string>(
  timeline: Timeline<Id>,
  offsetSeconds: number,
): Segment<Id> {
  const segment = listSegments(timeline).find(({ endSeconds }) => offsetSeconds < endSeconds);
  if (!segment) {
    throw new RangeError(
      `offsetSeconds must be below ${calculateTimelineSeconds(timeline)}, received ${offsetSeconds}`,
    );
  }
  return segment;
}
