import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { expandClassOccurrences } from './expandClassOccurrences';

const WEEK_COUNT = 10;
const DAY_COUNT = WEEK_COUNT * 7;
const SEMESTER_IDS = ['first', 'second'];
const CLASS_IDS = ['a', 'b', 'c'];

/** Index 0 is Monday 1 March 2027. The dates include a daylight-saving change of each tested zone. */
const DATES = range(DAY_COUNT).map((index) =>
  new Date(Date.UTC(2027, 2, 1 + index)).toISOString().slice(0, 10),
);

const dateArbitrary = fc.constantFrom(...DATES);
const rangeArbitrary = fc
  .tuple(dateArbitrary, dateArbitrary)
  .map((dates) => [...dates].sort())
  .map(([start, end]) => ({ start, end }));

function createSemesterArbitrary(id) {
  return fc
    .tuple(rangeArbitrary, fc.nat(WEEK_COUNT - 1))
    .map(([dates, weekIndex]) =>
      buildEntity('semester', { id, ...dates, rotationAnchorDate: DATES[weekIndex * 7] }),
    );
}

function createClassArbitrary(id) {
  return fc
    .record({
      semesterId: fc.constantFrom(...SEMESTER_IDS),
      weekdays: fc.subarray(range(1, 8), { minLength: 1 }),
      rotation: fc.constantFrom('all', 'A', 'B'),
      startDate: fc.option(dateArbitrary, { freq: 2 }),
      endDate: fc.option(dateArbitrary, { freq: 2 }),
    })
    .map((fields) => buildEntity('class', { id, ...fields }));
}

const holidayArbitrary = fc
  .tuple(fc.nat(DAY_COUNT - 15), fc.nat(14), fc.boolean())
  .map(([index, extraDayCount, pausesRotation]) =>
    buildEntity('holiday', {
      startDate: DATES[index],
      endDate: DATES[index + extraDayCount],
      pausesRotation,
    }),
  );

const exceptionArbitrary = fc
  .record({
    classId: fc.constantFrom(...CLASS_IDS),
    date: dateArbitrary,
    kind: fc.constantFrom('cancelled', 'moved'),
    newDate: fc.option(dateArbitrary),
    newRoom: fc.constantFrom(null, 'C12'),
    times: fc.constantFrom({}, { newStart: '14:00', newEndTime: '14:45' }),
  })
  .map(({ times, ...fields }) => buildEntity('classException', { ...fields, ...times }));

const timetableArbitrary = fc.record({
  semesters: fc.tuple(...SEMESTER_IDS.map(createSemesterArbitrary)),
  classes: fc.tuple(...CLASS_IDS.map(createClassArbitrary)),
  holidays: fc.array(holidayArbitrary, { maxLength: 3 }),
  exceptions: fc.uniqueArray(exceptionArbitrary, {
    selector: ({ classId, date }) => classId + date,
    maxLength: 30,
    size: 'max',
  }),
});

function isHoliday(holidays, date) {
  return holidays.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Toggles the week at each unpaused week between the anchor and the day. */
function getReferenceWeek(semester, holidays, dayIndex) {
  const pausingHolidays = holidays.filter(({ pausesRotation }) => pausesRotation);
  const mondayIndexes = sortBy([
    DATES.indexOf(semester.rotationAnchorDate),
    dayIndex - (dayIndex % 7),
  ]);
  let week = 'A';
  for (const index of range(mondayIndexes[0], mondayIndexes[1], 7)) {
    const isPaused = DATES.slice(index, index + 5).every((date) =>
      isHoliday(pausingHolidays, date),
    );
    if (!isPaused) week = week === 'A' ? 'B' : 'A';
  }
  return week;
}

function expandDayByDay({ semesters, classes, holidays, exceptions }, { start, end }) {
  const occurrences = [];
  for (const [dayIndex, originalDate] of DATES.entries()) {
    for (const { id, semesterId, weekdays, rotation, startDate, endDate, ...fields } of classes) {
      const semester = semesters.find((candidate) => candidate.id === semesterId);
      if (originalDate < semester.start || originalDate > semester.end) continue;
      if ((startDate && originalDate < startDate) || (endDate && originalDate > endDate)) continue;
      if (!weekdays.includes((dayIndex % 7) + 1)) continue;
      if (!['all', getReferenceWeek(semester, holidays, dayIndex)].includes(rotation)) continue;

      const exception = exceptions.find(
        ({ classId, date }) => classId === id && date === originalDate,
      );
      const date = exception?.newDate ?? originalDate;
      if (date === originalDate && isHoliday(holidays, date)) continue;
      if (date < start || date > end) continue;
      occurrences.push({
        classId: id,
        subjectId: fields.subjectId,
        originalDate,
        date,
        startTime: exception?.newStart ?? fields.startTime,
        endTime: exception?.newEndTime ?? fields.endTime,
        room: exception?.newRoom ?? fields.room,
        status: exception?.kind ?? 'scheduled',
      });
    }
  }
  return occurrences;
}

it('matches a day-by-day reference on generated timetables', () => {
  fc.assert(
    fc.property(timetableArbitrary, rangeArbitrary, (timetable, dateRange) => {
      const occurrences = sortBy(expandClassOccurrences(timetable, dateRange), [
        'originalDate',
        'classId',
      ]);

      expect(occurrences).toEqual(expandDayByDay(timetable, dateRange));
    }),
    { seed: 20270310, numRuns: 500, unbiased: true },
  );
});
