import { memo, type ReactElement } from 'react';
import { Column } from '../../../components/Stack';
import { assignLanes } from '../../../domain/calendar/assignLanes';
import type { CalendarDay } from '../../../domain/calendar/calendarDays';
import { isTimedItem } from '../../../domain/calendar/calendarItems';
import { getBlockFrame, type TimeScale } from '../../../domain/calendar/timeScale';
import { useItemPresenter } from '../useItemPresenter';
import { ItemBlock } from './ItemBlock';
import { SlotLayer } from './SlotLayer';

type DayColumnProps = TimeScale & { day: CalendarDay; width: number; fontScale: number };

export const DayColumn = memo(function DayColumn({
  day,
  width,
  fontScale,
  ...scale
}: DayColumnProps): ReactElement {
  const presentItem = useItemPresenter();
  return (
    <Column isFlexible>
      <SlotLayer date={day.date} scale={scale} />
      {assignLanes(day.items.filter(isTimedItem)).map((assignment, index) => (
        <ItemBlock
          key={index}
          item={assignment.item}
          presentation={presentItem(assignment.item)}
          frame={getBlockFrame(scale, assignment, width)}
          fontScale={fontScale}
        />
      ))}
    </Column>
  );
});
