import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { BarChart, type Bar } from '../../components/chart/BarChart';
import { joinSpoken } from '../../components/joinText';
import type { Sleep } from '../../domain/records/records';
import { calculateSleepMinutes } from '../../domain/sleep/sleepTimes';
import { listDates, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useCompactDuration } from './useCompactDuration';

const MIN_SCALE_MINUTES = 8 * MINUTES_PER_HOUR;

const LAYOUTS = {
  small: { barHeight: 56, barWidth: 14, weekdayStyle: 'narrowWeekday', hasValueLabels: false },
  large: { barHeight: 110, barWidth: 28, weekdayStyle: 'shortWeekday', hasValueLabels: true },
} as const;

type SleepChartProps = { range: DateRange; sleeps: Sleep[]; size: keyof typeof LAYOUTS };

export const SleepChart = memo(function SleepChart({
  range,
  sleeps,
  size,
}: SleepChartProps): ReactElement {
  const { formatDate, formatDuration } = useFormatter();
  const formatCompactDuration = useCompactDuration();
  const today = useToday();
  const { weekdayStyle, hasValueLabels, ...barSize } = LAYOUTS[size];
  const minutesByDate = new Map(sleeps.map((sleep) => [sleep.date, calculateSleepMinutes(sleep)]));
  const spokenDurations = [...minutesByDate].map(
    ([date, minutes]) => `${formatDate(date, 'weekday')}: ${formatDuration(minutes)}`,
  );

  function buildBar(date: LocalDate): Bar {
    const minutes = minutesByDate.get(date) ?? 0;
    return {
      label: upperFirst(formatDate(date, weekdayStyle)),
      valueLabel: hasValueLabels && minutes > 0 ? formatCompactDuration(minutes) : undefined,
      segments: [{ value: minutes, tint: 'blue', isFilled: date === today }],
    };
  }

  return (
    <BarChart
      {...barSize}
      bars={listDates(range).map(buildBar)}
      summary={joinSpoken(...spokenDurations)}
      minScaleValue={MIN_SCALE_MINUTES}
    />
  );
});
