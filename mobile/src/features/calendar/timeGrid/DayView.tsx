import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../../domain/calendar/calendarDays';
import { isInAllDayRow } from '../../../domain/calendar/calendarItems';
import { getWeekRange, listDates, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { useHolidayPresenter } from '../useHolidayPresenter';
import { useItemPresenter } from '../useItemPresenter';
import { AllDayButton } from './AllDayChip';
import { DateStrip } from './DateStrip';
import { TimeGrid } from './TimeGrid';

const MIN_HOUR_HEIGHT = 64;

/** Three and a half rows of chips: the cut row shows that the list scrolls. */
const MAX_CHIP_LIST_HEIGHT = 3.5 * MIN_TOUCH_SIZE;

type DayViewProps = { day: CalendarDay; onSelectDate: (date: LocalDate) => void };

export function DayView({ day, onSelectDate }: DayViewProps): ReactElement {
  const { firstWeekday } = useFormatter();
  const presentItem = useItemPresenter();
  const presentHoliday = useHolidayPresenter();

  return (
    <>
      <View style={styles.strip}>
        <DateStrip
          dates={listDates(getWeekRange(day.date, firstWeekday))}
          selectedDate={day.date}
          onSelectDate={onSelectDate}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.chipList}
        contentContainerStyle={styles.chips}
      >
        {day.holiday && <AllDayButton size="large" presentation={presentHoliday(day.holiday)} />}
        {day.items.filter(isInAllDayRow).map((item) => (
          <AllDayButton key={item.key} size="large" presentation={presentItem(item)} />
        ))}
      </ScrollView>
      <TimeGrid days={[day]} minHourHeight={MIN_HOUR_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md },
  chipList: { flexGrow: 0, flexShrink: 0, maxHeight: MAX_CHIP_LIST_HEIGHT },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
