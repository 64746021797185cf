import { useState } from 'react';
import type { Semester } from '../../../domain/records/records';
import type { LocalDate } from '../../../domain/time/localDate';
import { createSemester, suggestNextSemesterRange } from '../../../domain/timetable/semesters';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';

/** An unsaved semester with suggested dates. It stays the same while the component is mounted. */
export function useNewSemester(semesters: Semester[], date: LocalDate): Semester {
  const { generateId } = useServices();
  const { firstWeekday } = useFormatter();
  const [semester] = useState(() =>
    createSemester(generateId(), suggestNextSemesterRange(semesters, date), firstWeekday),
  );
  return semester;
}
