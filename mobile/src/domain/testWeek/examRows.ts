import { addBusinessDays } from 'date-fns/addBusinessDays';
import { nextMonday } from 'date-fns/nextMonday';
import isEqual from 'lodash/isEqual';
import { getExamEnd } from '../deadlines/dueDates';
import type { Deadline } from '../records/records';
import { parseLocalDate, toLocalDate, type LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/localTime';

const INITIAL_ROW_COUNT = 4;
const INITIAL_TIME: LocalTime = '09:00';

/** A row without a subject is blank. */
export type ExamRow = { subjectId: string | null; date: LocalDate; time: LocalTime };

/** A blank row on the next school day, at the same time. */
function createNextRow({ date, time }: ExamRow): ExamRow {
  return { subjectId: null, date: toLocalDate(addBusinessDays(parseLocalDate(date), 1)), time };
}

export function appendRow(rows: ExamRow[]): ExamRow[] {
  return [...rows, ...rows.slice(-1).map(createNextRow)];
}

export function createInitialRows(today: LocalDate): ExamRow[] {
  const date = toLocalDate(nextMonday(parseLocalDate(today)));
  let rows: ExamRow[] = [{ subjectId: null, date, time: INITIAL_TIME }];
  while (rows.length < INITIAL_ROW_COUNT) rows = appendRow(rows);
  return rows;
}

/** The untouched blank rows directly below `rowIndex` continue from its new values. */
export function updateRow(rows: ExamRow[], rowIndex: number, fields: Partial<ExamRow>): ExamRow[] {
  const [row, rowBelow] = rows.slice(rowIndex);
  if (!row) return rows;
  const updatedRow = { ...row, ...fields };
  const nextRows = rows.map((other, index) => (index === rowIndex ? updatedRow : other));
  const isRowBelowUntouched = isEqual(rowBelow, createNextRow(row));
  return isRowBelowUntouched
    ? updateRow(nextRows, rowIndex + 1, createNextRow(updatedRow))
    : nextRows;
}

/** Returns the first timed exam of `deadlines` that overlaps `exam`. */
export function findClashingExam(exam: Deadline, deadlines: Deadline[]): Deadline | undefined {
  return deadlines.find(
    (other) =>
      other.kind === 'exam' &&
      other.hasDueTime &&
      other.dueAt < getExamEnd(exam) &&
      exam.dueAt < getExamEnd(other),
  );
}
