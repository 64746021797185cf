import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listMonthWeeks } from '../domain/time/listMonthWeeks';
import { listWeekdays, type LocalDate } from '../domain/time/localDate';
import { useFormatter } from '../i18n/LocaleProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

type MonthGridProps = {
  /** Any date of the month to show. */
  date: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
};

export function MonthGrid({ date, renderDay }: MonthGridProps): ReactElement {
  const { firstWeekday, formatWeekday } = useFormatter();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.header]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrowWeekday').toUpperCase()}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(date, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((cellDate, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {cellDate !== null && renderDay(cellDate)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xxs },
  header: { marginBottom: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
