import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components/joinText';
import type { Class, Semester } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { getClassRange, type Rotation } from '../../domain/timetable/classes';
import type { ClassOccurrence } from '../../domain/timetable/expandClassOccurrences';
import { useFormatter } from '../../i18n/LocaleProvider';

type TimetableFormatter = {
  formatRotation: (rotation: Rotation) => string;
  formatSemesterName: (semester: Semester) => string;
  formatRangeWithYear: (range: DateRange) => string;
  /** The week, own dates and room of a class, where it has them. */
  formatClassDetails: (timetableClass: Class, semester: Semester) => string;
  /** The date after a move, the time and the room. */
  formatOccurrenceDetails: (occurrence: ClassOccurrence) => string;
};

export function useTimetableFormatter(): TimetableFormatter {
  const { t } = useTranslation(['timetable', 'schedule']);
  const { formatDate, formatDateRange, formatTimeRange } = useFormatter();

  function formatRotation(week: Rotation): string {
    return week === 'all' ? t('schedule:everyWeek') : t('schedule:rotationWeek', { week });
  }

  function formatClassDetails(timetableClass: Class, semester: Semester): string {
    const { rotation, startDate, endDate, room } = timetableClass;
    return joinDetails(
      rotation !== 'all' && formatRotation(rotation),
      (startDate ?? endDate) && formatDateRange(getClassRange(timetableClass, semester)),
      room,
    );
  }

  return {
    formatRotation,
    formatClassDetails,
    formatSemesterName: ({ name }) => name || t('semester.semester'),
    formatRangeWithYear: ({ start, end }) =>
      [...new Set([start, end])].map((date) => formatDate(date, 'shortDayMonthYear')).join(' – '),
    formatOccurrenceDetails: ({ date, originalDate, startTime, endTime, room }) =>
      joinDetails(
        date !== originalDate && formatDate(date, 'shortWeekdayDayMonth'),
        formatTimeRange(startTime, endTime),
        room,
      ),
  };
}
