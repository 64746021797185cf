import { useNavigation } from '@react-navigation/native';
import type { ScheduleItem } from '../../domain/timetable/schedule';

export function useOpenScheduleItem(): (item: Pick<ScheduleItem, 'source'>) => void {
  const navigation = useNavigation();
  return ({ source }) => {
    if (source.type === 'event') navigation.navigate('EventEditor', { eventId: source.eventId });
    else navigation.navigate('ClassEditor', { classId: source.classId, date: source.originalDate });
  };
}
