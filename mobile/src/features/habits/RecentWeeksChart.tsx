import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { joinSpoken } from '../../components/joinText';
import { Section } from '../../components/Section';
import { countLogsInRange, listRecentWeeks } from '../../domain/habits/habitProgress';
import type { Habit } from '../../domain/records/records';
import { isDateInRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useHabitLogs } from './useHabits';

const WEEK_COUNT = 6;

export function RecentWeeksChart({ habit }: { habit: Habit }): ReactElement | null {
  const { t } = useTranslation(['habits', 'wellbeing']);
  const { firstWeekday, formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const weeks = listRecentWeeks(today, firstWeekday, WEEK_COUNT);
  const logs = useHabitLogs({ start: weeks[0]?.start ?? today, end: today }, habit.id);

  if (!logs?.length) return null;
  const weekCounts = weeks.map((week) => ({ week, count: countLogsInRange(logs, week) }));
  const spokenCounts = weekCounts.map(
    ({ week, count }) => `${formatDateRange(week)}: ${t('wellbeing:dayCount', { count })}`,
  );

  return (
    <Section title={t('recentWeeks')}>
      <Card>
        <BarChart
          summary={joinSpoken(...spokenCounts)}
          minScaleValue={habit.targetPerWeek}
          barHeight={56}
          bars={weekCounts.map(({ week, count }) => ({
            // Breaking every label keeps the bars on one baseline when only some would wrap.
            label: formatDate(week.start, 'shortDayMonth').replace(' ', '\n'),
            valueLabel: count > 0 ? String(count) : undefined,
            segments: [{ value: count, tint: 'primary', isFilled: isDateInRange(today, week) }],
          }))}
        />
      </Card>
    </Section>
  );
}
