import { assignLanes } from './assignLanes';
import {
  createTimeScale,
  getBlockFrame,
  getBlockHitSlop,
  getSlotTime,
  getTimeOffset,
} from './timeScale';

const options = { viewportHeight: 0, minHourHeight: 60 };
const scale = { startHour: 8, endHour: 18, hourHeight: 60 };

describe('createTimeScale', () => {
  it('covers 08:00 to 18:00 without items', () => {
    expect(createTimeScale([], options)).toEqual(scale);
  });

  it.each([
    ['06:45', '07:30', { startHour: 6, endHour: 18 }],
    ['17:00', '19:00', { startHour: 8, endHour: 19 }],
    ['00:00', '23:59', { startHour: 0, endHour: 24 }],
  ])('extends to whole hours around %s-%s', (startTime, endTime, expected) => {
    expect(createTimeScale([{ startTime, endTime }], options)).toMatchObject(expected);
  });

  it('stretches the hours to fill a tall viewport', () => {
    expect(createTimeScale([], { ...options, viewportHeight: 900 }).hourHeight).toBe(90);
  });

  it('extends the end to include currentHour', () => {
    expect(createTimeScale([], { ...options, currentHour: 21 }).endHour).toBe(22);
  });

  it('keeps the start when currentHour is before it', () => {
    expect(createTimeScale([], { ...options, currentHour: 2 }).startHour).toBe(8);
  });
});

describe('getTimeOffset', () => {
  it('measures from startHour', () => {
    expect(getTimeOffset(scale, '10:20')).toBe(140);
  });
});

describe('getSlotTime', () => {
  it.each([
    [0, '08:00'],
    [89, '09:00'],
    [90, '09:30'],
    [-5, '08:00'],
    [600, '17:30'],
  ])('maps offset %i to %s', (offset, expected) => {
    expect(getSlotTime(scale, offset)).toBe(expected);
  });
});

describe('getBlockFrame', () => {
  it('positions an item by its time and lane', () => {
    const [, assignment] = assignLanes([
      { startTime: '09:00', endTime: '10:00' },
      { startTime: '09:30', endTime: '10:15' },
    ]);

    expect(getBlockFrame(scale, assignment, 100)).toEqual({
      top: 90,
      left: 50,
      width: 50,
      height: 45,
    });
  });
});

describe('getBlockHitSlop', () => {
  const frame = { top: 100, left: 0, width: 30, height: 24 };

  it.each([
    ['extends a lone block equally', [], { top: 10, bottom: 10 }],
    ['extends away from an adjacent block', [{ top: 76 }], { top: 0, bottom: 20 }],
    ['takes half of each narrow gap', [{ top: 68 }, { top: 130 }], { top: 4, bottom: 3 }],
    ['ignores a block in another lane', [{ top: 90, left: 30 }], { top: 10, bottom: 10 }],
  ])('%s', (_title, otherPositions, expected) => {
    const frames = [frame, ...otherPositions.map((position) => ({ ...frame, ...position }))];

    expect(getBlockHitSlop(frame, frames, 44)).toEqual(expected);
  });

  it('is zero for a block of minHeight', () => {
    expect(getBlockHitSlop(frame, [frame], 24)).toEqual({ top: 0, bottom: 0 });
  });
});
