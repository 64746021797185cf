import type { Deadline } from '../records/records';
import { getDayPeriod } from '../time/getDayPeriod';
import { getDatePart, getTimePart, type LocalDateTime, type LocalTime } from '../time/localTime';
import type { GuideId } from './guides';

const NIGHT_START: LocalTime = '21:00';
const NIGHT_END: LocalTime = '05:00';

export function suggestGuide(
  deadlines: Pick<Deadline, 'kind' | 'dueAt'>[],
  now: LocalDateTime,
): GuideId {
  const time = getTimePart(now);
  if (time >= NIGHT_START || time < NIGHT_END) return 'sleep';

  const hasExamLaterToday = deadlines.some(
    ({ kind, dueAt }) => kind === 'exam' && dueAt >= now && getDatePart(dueAt) === getDatePart(now),
  );
  if (hasExamLaterToday) return 'beforeExam';
  return getDayPeriod(time) === 'morning' ? 'morning' : 'studyBreak';
}
