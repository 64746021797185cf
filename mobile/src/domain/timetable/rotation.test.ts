import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { createRotationLookup, findRotationAnchor } from './rotation';

const semester = buildEntity('semester', {
  start: '2026-09-01',
  end: '2027-01-31',
  rotationAnchorDate: '2026-10-19',
});
const halfTerm = buildEntity('holiday', {
  startDate: '2026-10-26',
  endDate: '2026-10-30',
  pausesRotation: true,
});

describe('createRotationLookup', () => {
  it('alternates from ISO week 53 to ISO week 1', () => {
    const getWeek = createRotationLookup({ ...semester, rotationAnchorDate: '2026-12-28' }, []);

    expect(getWeek('2027-01-04')).toBe('B');
  });

  it.each([
    [true, 'B'],
    [false, 'A'],
  ])(
    'with pausesRotation %s, returns %s for the week after a holiday',
    (pausesRotation, expectedWeek) => {
      const getWeek = createRotationLookup(semester, [{ ...halfTerm, pausesRotation }]);

      expect(getWeek('2026-11-02')).toBe(expectedWeek);
    },
  );

  it('counts a week that has one school day', () => {
    const getWeek = createRotationLookup(semester, [{ ...halfTerm, endDate: '2026-10-29' }]);

    expect(getWeek('2026-11-02')).toBe('A');
  });

  it('keeps the weeks when the semester start moves past a pausing holiday', () => {
    const getWeek = createRotationLookup({ ...semester, start: '2026-11-02' }, [halfTerm]);

    expect(getWeek('2026-11-02')).toBe('B');
  });
});

describe.each([1, 7])('findRotationAnchor with firstWeekday %i', (firstWeekday) => {
  it.each([
    ['2026-10-21', 'B'],
    ['2026-10-28', 'B'],
    ['2026-11-04', 'A'],
    ['2026-11-04', 'B'],
  ])('makes the week of %s week %s', (date, week) => {
    const rotationAnchorDate = findRotationAnchor(semester, [halfTerm], {
      date,
      week,
      firstWeekday,
    });

    expect(createRotationLookup({ ...semester, rotationAnchorDate }, [halfTerm])(date)).toBe(week);
  });
});
