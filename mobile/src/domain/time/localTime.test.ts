import {
  addMinutesToDateTime,
  countMinutesBetween,
  fromMinuteOfDay,
  parseLocalDateTime,
  toLocalDateTime,
  toMinuteOfDay,
} from './localTime';

describe.each([
  ['00:00', 0],
  ['09:05', 545],
  ['23:59', 1439],
])('%s', (time, minuteOfDay) => {
  it(`converts to minute ${minuteOfDay}`, () => {
    expect(toMinuteOfDay(time)).toBe(minuteOfDay);
  });

  it(`converts from minute ${minuteOfDay}`, () => {
    expect(fromMinuteOfDay(minuteOfDay)).toBe(time);
  });
});

it('parses and formats a wall-clock time in the same zone', () => {
  expect(toLocalDateTime(parseLocalDateTime('2027-03-10T00:05'))).toBe('2027-03-10T00:05');
});

describe.each([
  ['midnight', '2027-03-10T23:30', 45, '2027-03-11T00:15'],
  ['midnight backwards', '2027-03-10T00:15', -30, '2027-03-09T23:45'],
  ['daylight saving in Los Angeles', '2027-03-13T23:00', 480, '2027-03-14T07:00'],
  ['daylight saving in Berlin', '2027-03-27T23:00', 480, '2027-03-28T07:00'],
  ['daylight saving in Auckland', '2027-04-03T23:00', 480, '2027-04-04T07:00'],
])('across %s', (_boundary, start, minutes, end) => {
  it('adds wall-clock minutes', () => {
    expect(addMinutesToDateTime(start, minutes)).toBe(end);
  });

  it('counts wall-clock minutes', () => {
    expect(countMinutesBetween(start, end)).toBe(minutes);
  });
});
