import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/form/Hint';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TimeColumn } from '../../components/TimeColumn';
import type { Class, Semester } from '../../domain/records/records';
import { isTimetableEstablished, listActiveClasses } from '../../domain/timetable/classes';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useTimetableFormatter } from './useTimetableFormatter';
import { useTimetableRecords } from './useTimetableRecords';

/** The subject's classes that have not ended. */
export function SubjectClasses({ subjectId }: { subjectId: string }): ReactElement | null {
  const { t } = useTranslation(['timetable', 'common']);
  const navigation = useNavigation();
  const { formatWeekday, formatTimeRange } = useFormatter();
  const { formatClassDetails } = useTimetableFormatter();
  const today = useToday();
  const records = useTimetableRecords();
  if (!records) return null;

  const { classes } = records;
  const semesters = records.semesters.filter(({ end }) => end >= today);
  const subjectClasses = sortBy(
    classes.filter((timetableClass) => timetableClass.subjectId === subjectId),
    [({ weekdays }) => weekdays[0], 'startTime'],
  );

  function renderRow(timetableClass: Class, semester: Semester): ReactElement {
    const { id, weekdays, startTime, endTime } = timetableClass;
    const weekdayStyle = weekdays.length > 2 ? 'shortWeekday' : 'weekday';
    const title = weekdays.map((weekday) => formatWeekday(weekday, weekdayStyle)).join(', ');
    const subtitle = joinDetails(
      semesters.length > 1 && semester.name,
      formatClassDetails(timetableClass, semester),
    );
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={subtitle}
        spokenLabel={joinSpoken(title, formatTimeRange(startTime, endTime), subtitle)}
        leading={<TimeColumn startTime={startTime} endTime={endTime} />}
        onPress={() =>
          navigation.navigate('ClassEditor', {
            classId: id,
            keepsPastDates: isTimetableEstablished(classes, semester, today),
          })
        }
      />
    );
  }

  const rows = semesters.flatMap((semester) =>
    listActiveClasses(subjectClasses, semester, today).map((timetableClass) =>
      renderRow(timetableClass, semester),
    ),
  );

  return (
    <Section
      title={t('class.classes')}
      action={{
        label: t('common:actions.add'),
        spokenLabel: t('class.newTitle'),
        icon: Plus,
        onPress: () => navigation.navigate('ClassEditor', { subjectId }),
      }}
    >
      {rows.length === 0 ? (
        <Hint icon={CalendarDays} text={t('class.none')} />
      ) : (
        <ListCard>{rows}</ListCard>
      )}
    </Section>
  );
}
