import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { appendRow, createInitialRows, findClashingExam, updateRow } from './examRows';

const initialRows = createInitialRows('2027-03-10');

it('starts with rows from next Monday on', () => {
  expect(initialRows.map(({ date }) => date)).toEqual([
    '2027-03-15',
    '2027-03-16',
    '2027-03-17',
    '2027-03-18',
  ]);
});

it('appends a blank row on the next school day at the same time', () => {
  const rows = appendRow([{ subjectId: 'subject', date: '2027-03-19', time: '13:30' }]);

  expect(rows[1]).toEqual({ subjectId: null, date: '2027-03-22', time: '13:30' });
});

it('continues the untouched rows from a changed date', () => {
  const rows = updateRow(initialRows, 1, { date: '2027-05-06' });

  expect(rows.map(({ date }) => date)).toEqual([
    '2027-03-15',
    '2027-05-06',
    '2027-05-07',
    '2027-05-10',
  ]);
});

it.each([{ subjectId: 'subject' }, { time: '14:00' }])(
  'keeps a row edited with %j when the row above changes',
  (fields) => {
    const editedRows = updateRow(initialRows, 1, fields);

    expect(updateRow(editedRows, 0, { date: '2027-05-06' })[1]).toEqual(editedRows[1]);
  },
);

it.each([
  [{ dueAt: '2027-03-13T09:30' }, true],
  [{ dueAt: '2027-03-13T07:30', durationMinutes: 120 }, true],
  [{ dueAt: '2027-03-13T10:00' }, false],
  [{ kind: 'assignment' }, false],
] as const)('a 09:00 exam clashes with %j: %s', (fields, isClashExpected) => {
  const clashingExam = findClashingExam(buildEntity('deadline'), [buildEntity('deadline', fields)]);

  expect(clashingExam !== undefined).toBe(isClashExpected);
});
