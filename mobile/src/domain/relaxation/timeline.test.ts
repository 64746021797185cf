import { getSegmentAt } from './timeline';

const timeline = { first: 4, second: 6 };

it.each([
  [0, { id: 'first', startSeconds: 0, endSeconds: 4 }],
  [3, { id: 'first', startSeconds: 0, endSeconds: 4 }],
  [4, { id: 'second', startSeconds: 4, endSeconds: 10 }],
])('returns the segment that contains second %i', (offsetSeconds, expectedSegment) => {
  expect(getSegmentAt(timeline, offsetSeconds)).toEqual(expectedSegment);
});

it('throws for an offset at the end of the timeline', () => {
  expect(() => getSegmentAt(timeline, 10)).toThrow('offsetSeconds must be below 10, received 10');
});
