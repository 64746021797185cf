import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/form/Hint';
import { DateRangeFields } from '../../../components/form/RangeFields';
import type { Semester } from '../../../domain/records/records';
import type { DateRange } from '../../../domain/time/localDate';
import { createSemester } from '../../../domain/timetable/semesters';
import { useFormatter } from '../../../i18n/LocaleProvider';

type SemesterDateFieldsProps = {
  semester: Semester;
  /** A new semester starts with week A. A stored one keeps its rotation when its dates change. */
  isNew: boolean;
  onChange: (semester: Semester) => void;
};

export function SemesterDateFields({
  semester,
  isNew,
  onChange,
}: SemesterDateFieldsProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { firstWeekday } = useFormatter();

  function changeRange(range: DateRange): void {
    const { rotationAnchorDate } = isNew
      ? createSemester(semester.id, range, firstWeekday)
      : semester;
    onChange({ ...semester, ...range, rotationAnchorDate });
  }

  return (
    <>
      <DateRangeFields value={semester} onChange={changeRange} />
      <Hint icon={CalendarRange} text={t('semester.hint')} />
    </>
  );
}
