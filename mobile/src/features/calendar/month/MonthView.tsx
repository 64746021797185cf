import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { joinSpoken } from '../../../components/joinText';
import { MonthGrid } from '../../../components/MonthGrid';
import { countItems, type CalendarDay } from '../../../domain/calendar/calendarDays';
import { getDayOfMonth, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { spacing } from '../../../theme/tokens';
import { CalendarScrollView } from '../CalendarScrollView';
import { useCountFormatter } from '../useCountFormatter';
import { DayAgenda } from './DayAgenda';
import { MonthCell } from './MonthCell';

type MonthViewProps = {
  days: CalendarDay[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function MonthView({ days, selectedDate, onSelectDate }: MonthViewProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDate } = useFormatter();
  const formatCounts = useCountFormatter();
  const today = useToday();
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const selectedDay = daysByDate.get(selectedDate);

  function renderDay(date: LocalDate): ReactElement | null {
    const day = daysByDate.get(date);
    if (!day) return null;
    const counts = countItems([day]);
    return (
      <MonthCell
        dayOfMonth={getDayOfMonth(date)}
        counts={counts}
        spokenLabel={joinSpoken(
          formatDate(date, 'full'),
          date === today && t('common:time.today'),
          day.holiday && (day.holiday.name || t('kinds.holiday')),
          formatCounts(counts),
        )}
        isHoliday={day.holiday !== undefined}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <CalendarScrollView>
      <Card
        role="radiogroup"
        aria-label={formatDate(selectedDate, 'monthYear')}
        style={styles.card}
      >
        <MonthGrid date={selectedDate} renderDay={renderDay} />
      </Card>
      {selectedDay && <DayAgenda day={selectedDay} />}
    </CalendarScrollView>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.md },
});
