import { getNextClassRange, type ScheduleItem } from '../../domain/timetable/schedule';
import { useToday } from '../../services/useClock';
import { useSchedule } from '../schedule/useSchedule';

/** The imported and one-off classes of the next weeks. They are events, which the grid omits. */
export function useUpcomingClassEvents(): ScheduleItem[] | undefined {
  const schedule = useSchedule(getNextClassRange(useToday()));
  return schedule?.filter(
    ({ source, subjectId, isAllDay }) => source.type === 'event' && subjectId !== null && !isAllDay,
  );
}
