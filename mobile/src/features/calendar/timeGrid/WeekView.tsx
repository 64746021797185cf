import type { ReactElement } from 'react';
import { View } from 'react-native';
import { trimEmptyWeekend, type CalendarDay } from '../../../domain/calendar/calendarDays';
import type { LocalDate } from '../../../domain/time/localDate';
import { useToday } from '../../../services/useClock';
import { AllDayRow } from './AllDayRow';
import { DateStrip } from './DateStrip';
import { TimeGrid } from './TimeGrid';
import { GRID_END_PADDING, useGridMetrics } from './useGridMetrics';

const MIN_HOUR_HEIGHT = 56;

type WeekViewProps = { days: CalendarDay[]; onSelectDate: (date: LocalDate) => void };

export function WeekView({ days, onSelectDate }: WeekViewProps): ReactElement {
  const visibleDays = trimEmptyWeekend(days, useToday());
  const { gutterWidth } = useGridMetrics(visibleDays.length);
  return (
    <>
      <View style={{ paddingLeft: gutterWidth, paddingRight: GRID_END_PADDING }}>
        <DateStrip dates={visibleDays.map(({ date }) => date)} onSelectDate={onSelectDate} />
        <AllDayRow days={visibleDays} />
      </View>
      <TimeGrid days={visibleDays} minHourHeight={MIN_HOUR_HEIGHT} />
    </>
  );
}
