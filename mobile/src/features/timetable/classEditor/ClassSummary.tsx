import uniq from 'lodash/uniq';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/form/Hint';
import { joinSpoken } from '../../../components/joinText';
import type { Class, ClassException, Semester } from '../../../domain/records/records';
import { addDaysToDate, type LocalDate } from '../../../domain/time/localDate';
import { getDatePart } from '../../../domain/time/localTime';
import { listActiveClasses, listOverlappingClasses } from '../../../domain/timetable/classes';
import { buildSchedule, getStartDateTime } from '../../../domain/timetable/schedule';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useNow } from '../../../services/useClock';
import { useSubjectLookup } from '../../subjects/SubjectsProvider';
import type { TimetableRecords } from '../useTimetableRecords';

type ClassSummaryProps = {
  draft: Class;
  semester: Semester;
  exceptions: ClassException[];
  records: TimetableRecords;
};

/** States how many occurrences `draft` has left, and which classes it overlaps. */
export function ClassSummary({
  draft,
  semester,
  exceptions,
  records: { holidays, classes },
}: ClassSummaryProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormatter();
  const getSubject = useSubjectLookup();
  const now = useNow();
  const today = getDatePart(now);
  const timetable = { semesters: [semester], holidays, classes: [draft], exceptions, events: [] };
  const remainingItems = buildSchedule(timetable, { start: today, end: semester.end }).filter(
    (item) => getStartDateTime(item) > now,
  );
  const overlappingNames = listOverlappingClasses(
    draft,
    listActiveClasses(classes, semester, today),
    semester,
  ).map(({ subjectId }) => getSubject(subjectId).name);

  function formatNextDate(date: LocalDate): string {
    if (date === today) return t('class.nextToday');
    if (date === addDaysToDate(today, 1)) return t('class.nextTomorrow');
    return t('class.nextDate', { date: formatDate(date) });
  }

  function formatSummary(): string {
    const nextItem = remainingItems.at(0);
    const lastItem = remainingItems.at(-1);
    if (!nextItem || !lastItem) return t('class.noneRemaining');
    const date = formatDate(lastItem.date, 'dayMonth');
    return `${t('class.remaining', { count: remainingItems.length, date })} ${formatNextDate(nextItem.date)}`;
  }

  return (
    <>
      <Hint icon={Repeat} text={formatSummary()} />
      {overlappingNames.length > 0 && (
        <Hint
          icon={Layers}
          text={t('class.overlap', { names: joinSpoken(...uniq(overlappingNames)) })}
        />
      )}
    </>
  );
}
