import type { ReactElement } from 'react';
import { AdjacentPagePreloader } from '../../features/calendar/AdjacentPagePreloader';
import { CalendarFrame } from '../../features/calendar/CalendarFrame';
import { CalendarToolbar } from '../../features/calendar/CalendarToolbar';
import { PeriodView } from '../../features/calendar/PeriodView';
import { SwipePager } from '../../features/calendar/SwipePager';
import { TodayButton } from '../../features/calendar/TodayButton';
import { useAddMenu } from '../../features/calendar/useAddMenu';
import { useCalendar } from '../../features/calendar/useCalendar';

export function CalendarScreen(): ReactElement {
  const {
    page,
    period,
    selectedDate,
    newItemDate,
    isTodayVisible,
    setView,
    showDate,
    showToday,
    showAdjacentPeriod,
  } = useCalendar();
  const openAddMenu = useAddMenu();

  return (
    <CalendarFrame
      period={period}
      rotationWeek={page?.rotationWeek ?? null}
      onPage={showAdjacentPeriod}
      onAdd={() => void openAddMenu(newItemDate)}
    >
      <CalendarToolbar view={period.view} onChangeView={setView} />
      <SwipePager onPage={showAdjacentPeriod}>
        {page && <PeriodView page={page} selectedDate={selectedDate} onShowDate={showDate} />}
      </SwipePager>
      {!isTodayVisible && <TodayButton onPress={showToday} />}
      {page && <AdjacentPagePreloader period={page} />}
    </CalendarFrame>
  );
}
