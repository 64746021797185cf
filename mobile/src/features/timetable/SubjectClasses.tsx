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
import type { TimeRange } from '../../domain/time/timeRange';
import { isTimetableEstablished, listActiveClasses } from '../../domain/timetable/classes';
import type { ScheduleItem } from '../../domain/timetable/schedule';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useOpenScheduleItem } from '../schedule/useOpenScheduleItem';
import { useTimetableFormatter } from './useTimetableFormatter';
import { useTimetableRecords } from './useTimetableRecords';
import { useUpcomingClassEvents } from './useUpcomingClassEvents';

const MAX_EVENT_ROW_COUNT = 3;

type ClassRowProps = { period: TimeRange; title: string; subtitle: string; onPress: () => void };

function ClassRow({ period: { startTime, endTime }, ...rowProps }: ClassRowProps): ReactElement {
  const { formatTimeRange } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      spokenLabel={joinSpoken(
        rowProps.title,
        formatTimeRange(startTime, endTime),
        rowProps.subtitle,
      )}
      leading={<TimeColumn startTime={startTime} endTime={endTime} />}
    />
  );
}

/** The subject's weekly classes that have not ended, then its next imported or one-off classes. */
export function SubjectClasses({ subjectId }: { subjectId: string }): ReactElement | null {
  const { t } = useTranslation(['timetable', 'common']);
  const navigation = useNavigation();
  const { formatWeekday, formatRelativeDate } = useFormatter();
  const { formatClassDetails } = useTimetableFormatter();
  const today = useToday();
  const records = useTimetableRecords();
  const classEvents = useUpcomingClassEvents();
  const openScheduleItem = useOpenScheduleItem();
  if (!records || !classEvents) return null;

  const { classes } = records;
  const semesters = records.semesters.filter(({ end }) => end >= today);
  const subjectClasses = sortBy(
    classes.filter((timetableClass) => timetableClass.subjectId === subjectId),
    [({ weekdays }) => weekdays[0], 'startTime'],
  );

  function renderWeeklyRow(timetableClass: Class, semester: Semester): ReactElement {
    const { id, weekdays } = timetableClass;
    const weekdayStyle = weekdays.length > 2 ? 'shortWeekday' : 'weekday';
    const title = weekdays.map((weekday) => formatWeekday(weekday, weekdayStyle)).join(', ');
    const subtitle = joinDetails(
      semesters.length > 1 && semester.name,
      formatClassDetails(timetableClass, semester),
    );
    return (
      <ClassRow
        key={id}
        period={timetableClass}
        title={title}
        subtitle={subtitle}
        onPress={() =>
          navigation.navigate('ClassEditor', {
            classId: id,
            keepsPastDates: isTimetableEstablished(classes, semester, today),
          })
        }
      />
    );
  }

  function renderEventRow(item: ScheduleItem): ReactElement {
    return (
      <ClassRow
        key={item.key}
        period={item}
        title={formatRelativeDate(item.date, today, 'weekdayDayMonth')}
        subtitle={joinDetails(item.title, item.location)}
        onPress={() => openScheduleItem(item)}
      />
    );
  }

  const weeklyRows = semesters.flatMap((semester) =>
    listActiveClasses(subjectClasses, semester, today).map((timetableClass) =>
      renderWeeklyRow(timetableClass, semester),
    ),
  );
  const subjectEvents = classEvents.filter((item) => item.subjectId === subjectId);
  const rows = [...weeklyRows, ...subjectEvents.slice(0, MAX_EVENT_ROW_COUNT).map(renderEventRow)];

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
