import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSelectedSemester } from '../../features/timetable/semesters/useSelectedSemester';
import { SemesterTimetable } from '../../features/timetable/SemesterTimetable';
import { useTimetableRecords } from '../../features/timetable/useTimetableRecords';

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation(['timetable', 'calendarImport']);
  const navigation = useNavigation();
  const records = useTimetableRecords();
  const [semester, selectSemester] = useSelectedSemester(records?.semesters);

  return (
    <StackScreen
      title={t('title')}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('class.newTitle')}
          onPress={() => navigation.navigate('ClassEditor', { semesterId: semester?.id })}
        />
      }
    >
      {records && (
        <>
          <SemesterTimetable records={records} semester={semester} onSwitch={selectSemester} />
          <ListCard>
            <ListRow
              title={t('semester.overview')}
              leading={<IconTile icon={CalendarCog} />}
              onPress={() => navigation.navigate('Semesters')}
            />
            <ListRow
              title={t('calendarImport:title')}
              leading={<IconTile icon={CalendarArrowDown} />}
              onPress={() => navigation.navigate('CalendarImport')}
            />
          </ListCard>
        </>
      )}
    </StackScreen>
  );
}
