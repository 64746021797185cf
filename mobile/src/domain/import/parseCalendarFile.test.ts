import { buildCalendarFile, buildTimetableFile } from '../../../../dev/fixtures/buildImportFiles';
import { readImportFile } from '../../../../dev/fixtures/readImportFile';
import { ImportError } from './importError';
import { parseCalendarFile } from './parseCalendarFile';

const START = 'DTSTART:20270301T100000';
const THREE_WEEKS = ['UID:series', START, 'RRULE:FREQ=WEEKLY;COUNT=3'];

function parseInBerlin(text: string) {
  return parseCalendarFile(text, { timeZone: 'Europe/Berlin' });
}

function listStarts(...events: string[][]) {
  return parseInBerlin(buildCalendarFile(events)).entries.map(({ startAt }) => startAt);
}

describe.each([
  {
    fileName: 'per-occurrence-utc.ics',
    expected: [
      '2026-10-20T10:15 2026-10-20T11:45 MA101: Linear Algebra - Lecture @Hörsaal 1, Haus B',
      '2026-10-27T10:15 2026-10-27T11:45 MA101: Linear Algebra - Lecture @Hörsaal 4',
      '2026-10-29T14:00 2026-10-29T15:00 MA101: Linear Algebra - Tutorial @',
      '2026-11-02T00:00 2026-11-03T00:00 Reading day @',
    ],
  },
  {
    fileName: 'weekly-rule-no-vtimezone.ics',
    expected: [
      '2026-10-19T19:00 2026-10-19T20:00 BIO120 LEC0101 @SC 210',
      '2026-10-21T19:00 2026-10-21T20:00 BIO120 LEC0101 @SC 210',
      '2026-10-28T18:00 2026-10-28T19:00 BIO120 LEC0101 @SC 210',
      '2026-11-02T19:00 2026-11-02T20:00 BIO120 LEC0101 @SC 210',
      '2026-11-04T19:00 2026-11-04T20:00 BIO120 LEC0101 @SC 210',
      '2026-12-10T15:00 2026-12-10T17:00 BIO120 Exam @Gym',
    ],
  },
  {
    fileName: 'windows-zone-overrides.ics',
    expected: [
      '2026-10-06T10:00 2026-10-06T11:30 Law @R1',
      '2026-10-07T10:15 2026-10-07T11:00 Library tour @',
      '2026-10-21T14:00 2026-10-21T15:30 Law @R2',
      '2026-11-17T10:00 2026-11-17T11:30 Law @R1',
    ],
  },
  {
    fileName: 'deadlines.ics',
    expected: [
      '2026-11-12T00:00 2026-11-13T00:00 Problem set 3 [PHY131] @',
      '2026-11-20T23:59 2026-11-20T23:59 Essay is due @',
    ],
  },
  { fileName: 'empty.ics', expected: [] },
])('$fileName', ({ fileName, expected }) => {
  const sample = readImportFile(fileName);

  it('returns its expected entries', () => {
    const { entries, skippedCount } = parseInBerlin(sample);

    expect(
      entries.map((entry) => `${entry.startAt} ${entry.endAt} ${entry.title} @${entry.location}`),
    ).toEqual(expected);
    expect(skippedCount).toBe(0);
  });

  it.each([
    ['a byte order mark', `\uFEFF${sample}`],
    ['LF line endings', sample.replace(/\r?\n/g, '\n')],
    ['CR line endings', sample.replace(/\r?\n/g, '\r')],
    ['blank lines', sample.replace(/\r?\n/g, '\n\n')],
    ['a title line', `My timetable\n${sample}`],
    ['lowercase names', sample.replace(/^[A-Z-]+/gm, (name) => name.toLowerCase())],
    [
      'lowercase keywords and zones',
      sample.replace(/^(BEGIN|END|DT|RRULE|EXDATE|STATUS).*/gm, (line) => line.toLowerCase()),
    ],
  ])('returns the same result with %s', (_name, variant) => {
    expect(parseInBerlin(variant)).toEqual(parseInBerlin(sample));
  });
});

describe('entries', () => {
  it('carry the UID, the all-day flag and the categories', () => {
    expect(parseInBerlin(readImportFile('deadlines.ics')).entries).toMatchObject([
      { uid: '1@example.edu', isAllDay: true, categories: [] },
      { uid: '2@example.edu', isAllDay: false, categories: ['History'] },
    ]);
  });

  it('are not repeated when a file holds the same calendar twice', () => {
    const sample = readImportFile('deadlines.ics');

    expect(parseInBerlin(sample + sample)).toEqual(parseInBerlin(sample));
  });

  it('include a to-do at its due time', () => {
    const text = buildCalendarFile([[START, 'DUE:20270305T120000']]).replaceAll('VEVENT', 'VTODO');

    expect(parseInBerlin(text).entries).toMatchObject([{ startAt: '2027-03-05T12:00' }]);
  });
});

describe('zones', () => {
  it.each([
    ['a vendor prefix', ';TZID=/mozilla.org/2005_1/Europe/London:20270301T100000', '03-01T11:00'],
    ['an undefined Windows zone', ';TZID="Eastern Standard Time":20270301T100000', '03-01T16:00'],
    ['an unknown zone', ';TZID=Campus time:20270301T100000', '03-01T10:00'],
    ['a half-hour offset', ';TZID=America/St_Johns:20270301T100000', '03-01T14:30'],
    ['the minute before a clock change', ':20270328T005900Z', '03-28T01:59'],
    ['the minute of a clock change', ':20270328T010000Z', '03-28T03:00'],
    ['a skipped local time', ';TZID=America/New_York:20270314T023000', '03-14T08:30'],
    ['a repeated local time', ';TZID=America/New_York:20271107T013000', '11-07T06:30'],
  ])('reads %s', (_name, value, expected) => {
    expect(listStarts([`DTSTART${value}`])).toEqual([`2027-${expected}`]);
  });

  it('applies a VTIMEZONE across its offset transition', () => {
    const text = readImportFile('windows-zone-overrides.ics').replaceAll('W. Europe', 'Custom');

    const { entries } = parseCalendarFile(text, { timeZone: 'Asia/Tokyo' });

    expect(entries.filter(({ title }) => title === 'Law').map(({ startAt }) => startAt)).toEqual([
      '2026-10-06T17:00',
      '2026-10-21T21:00',
      '2026-11-17T18:00',
    ]);
  });

  it('does not convert a floating time', () => {
    const { entries } = parseCalendarFile(buildCalendarFile([[START]]), { timeZone: 'Asia/Tokyo' });

    expect(entries).toMatchObject([{ startAt: '2027-03-01T10:00' }]);
  });
});

describe('recurrence', () => {
  it('stops an unbounded rule after a year', () => {
    expect(listStarts([START, 'RRULE:FREQ=DAILY']).at(-1)).toBe('2028-02-29T10:00');
  });

  it.each([
    ['20270315', 3],
    ['20270315T090000Z', 3],
    ['20270315T085959Z', 2],
  ])('with UNTIL=%s has %i occurrences', (until, expectedCount) => {
    expect(listStarts([START, `RRULE:FREQ=WEEKLY;UNTIL=${until};`])).toHaveLength(expectedCount);
  });

  it('expands a monthly rule by weekday', () => {
    const starts = listStarts([START, 'RRULE:FREQ=MONTHLY;BYDAY=1MO;COUNT=2']);

    expect(starts).toEqual(['2027-03-01T10:00', '2027-04-05T10:00']);
  });

  it('excludes the whole day for an EXDATE without a time', () => {
    const starts = listStarts([...THREE_WEEKS, 'EXDATE;VALUE=DATE:20270301,20270315']);

    expect(starts).toEqual(['2027-03-08T10:00']);
  });

  it('adds an RDATE period with its own duration', () => {
    const text = buildCalendarFile([[START, 'RDATE;VALUE=PERIOD:20270303T120000/PT3H']]);

    expect(parseInBerlin(text).entries[1]).toMatchObject({ endAt: '2027-03-03T15:00' });
  });

  it('moves later occurrences for RANGE=THISANDFUTURE', () => {
    const starts = listStarts(THREE_WEEKS, [
      'UID:series',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T100000',
      'DTSTART:20270308T120000',
    ]);

    expect(starts).toEqual(['2027-03-01T10:00', '2027-03-08T12:00', '2027-03-15T12:00']);
  });
});

describe('invalid input', () => {
  it.each([
    [['SUMMARY:No start']],
    [['DTSTART:tomorrow']],
    [['DTSTART:20270230T100000']],
    [['DTSTART;TZID="Europe/Berlin:20270302T100000']],
    [[START, 'RRULE:FREQ=SOMETIMES']],
    [[START, 'RRULE:FREQ=SECONDLY']],
    [[START, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']],
    [[START, 'RRULE:FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30']],
    [[START, 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30']],
    [[START, 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=TU']],
    [[START, 'RRULE:FREQ=DAILY;INTERVAL=999999999']],
  ])('counts the event %j and reads the rest', (lines) => {
    const result = parseInBerlin(buildCalendarFile([lines, [START, 'SUMMARY:Law']]));

    expect(result).toMatchObject({ entries: [{ title: 'Law' }], skippedCount: 1 });
  });

  it.each([
    ['notCalendar', readImportFile('spreadsheet.csv')],
    ['cutOff', readImportFile('deadlines.ics').slice(0, -30)],
    ['notUtf8', Buffer.from('\uFEFFBEGIN:VCALENDAR', 'utf16le').toString()],
    ['tooManyOccurrences', buildTimetableFile(5001)],
    ['tooManyOccurrences', buildCalendarFile([[START, 'RRULE:FREQ=DAILY;UNTIL=99991231']])],
  ] as const)('rejects a file with the code %s', (code, text) => {
    expect(() => parseInBerlin(text)).toThrow(new ImportError(code));
  });
});
