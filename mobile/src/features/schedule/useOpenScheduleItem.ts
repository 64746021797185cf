import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../domain/time/localDate';
import type { ScheduleItem } from '../../domain/timetable/schedule';

/** `date` selects the occurrence of a weekly event. */
type ScheduleItemReference = Pick<ScheduleItem, 'source'> & { date?: LocalDate };

export function useOpenScheduleItem(): (item: ScheduleItemReference) => void {
  const navigation = useNavigation();
  return ({ source, date }) => {
    if (source.type === 'event') {
      navigation.navigate('EventEditor', { eventId: source.eventId, date });
    } else {
      navigation.navigate('ClassEditor', { classId: source.classId, date: source.originalDate });
    }
  };
}
