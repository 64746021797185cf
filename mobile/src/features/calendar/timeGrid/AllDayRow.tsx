import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Stack';
import { listHolidaySpans, type CalendarDay } from '../../../domain/calendar/calendarDays';
import { isInAllDayRow } from '../../../domain/calendar/calendarItems';
import { useHolidayPresenter } from '../useHolidayPresenter';
import { useItemPresenter } from '../useItemPresenter';
import { AllDayButton } from './AllDayChip';
import { AllDayStack } from './AllDayStack';

/** A week's holidays as bands, and below them each day's deadlines and all-day events. */
export function AllDayRow({ days }: { days: CalendarDay[] }): ReactElement {
  const presentItem = useItemPresenter();
  const presentHoliday = useHolidayPresenter();

  function renderItems({ date, items }: CalendarDay): ReactElement | undefined {
    const presentations = items.filter(isInAllDayRow).map(presentItem);
    if (presentations.length > 1) return <AllDayStack date={date} presentations={presentations} />;
    return presentations[0] && <AllDayButton size="small" presentation={presentations[0]} />;
  }

  return (
    <>
      <Row>
        {listHolidaySpans(days).map(({ startDate, dayCount, holiday }) => (
          <View key={startDate} style={{ flex: dayCount }}>
            {holiday && <AllDayButton size="small" presentation={presentHoliday(holiday)} />}
          </View>
        ))}
      </Row>
      <Row align="flex-start">
        {days.map((day) => (
          <Column key={day.date} isFlexible>
            {renderItems(day)}
          </Column>
        ))}
      </Row>
    </>
  );
}
