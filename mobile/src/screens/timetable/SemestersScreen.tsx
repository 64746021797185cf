import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { HolidayList } from '../../features/timetable/semesters/HolidayList';
import { SemesterList } from '../../features/timetable/semesters/SemesterList';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';

export function SemestersScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const records = useTimetableRecords();
  return (
    <StackScreen title={t('semester.overview')}>
      {records && (
        <>
          <SemesterList semesters={records.semesters} />
          <HolidayList holidays={records.holidays} />
        </>
      )}
    </StackScreen>
  );
}
