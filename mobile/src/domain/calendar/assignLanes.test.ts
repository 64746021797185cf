import fc from 'fast-check';
import { fromMinuteOfDay } from '../time/localTime';
import { createTimeRange, doTimeRangesOverlap } from '../time/timeRange';
import { assignLanes } from './assignLanes';

/** Formats the lane of each of `ranges`, `09:00-10:00`, as `laneIndex/laneCount`. */
function formatLanes(...ranges: string[]) {
  const items = ranges.map((range) => ({ startTime: range.slice(0, 5), endTime: range.slice(6) }));
  return assignLanes(items).map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`);
}

it('gives back-to-back items the full width', () => {
  expect(formatLanes('09:00-10:00', '10:00-11:00')).toEqual(['0/1', '0/1']);
});

it('puts overlapping items side by side', () => {
  expect(formatLanes('09:00-10:30', '10:00-11:00')).toEqual(['0/2', '1/2']);
});

it('reuses a lane after its item ends', () => {
  expect(formatLanes('09:00-10:00', '09:30-11:00', '10:00-12:00')).toEqual(['0/2', '1/2', '0/2']);
});

it('does not narrow an item outside the overlap', () => {
  expect(formatLanes('09:00-10:00', '09:00-10:00', '14:00-15:00')[2]).toBe('0/1');
});

it('separates short items that would overlap at the minimum height', () => {
  expect(formatLanes('09:00-09:05', '09:10-09:15')).toEqual(['0/2', '1/2']);
});

it('lays out an item that starts at midnight', () => {
  expect(formatLanes('00:00-01:00')).toEqual(['0/1']);
});

it('never gives two overlapping items the same horizontal space', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(1400), fc.integer({ min: 1, max: 240 }))
    .map(([startMinute, minutes]) => createTimeRange(fromMinuteOfDay(startMinute), minutes));

  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 20 }), (items) => {
      const assignments = assignLanes(items);
      const collisions = assignments.filter((first, index) =>
        assignments
          .slice(index + 1)
          .filter((second) => doTimeRangesOverlap(first.item, second.item))
          .some(
            (second) =>
              first.laneIndex === second.laneIndex || first.laneCount !== second.laneCount,
          ),
      );
      expect(collisions).toEqual([]);
    }),
    { seed: 20270310 },
  );
});
