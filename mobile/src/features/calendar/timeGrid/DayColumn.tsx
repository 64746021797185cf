import { memo, type ReactElement } from 'react';
import { Column } from '../../../components/Stack';
import { assignLanes } from '../../../domain/calendar/assignLanes';
import type { CalendarDay } from '../../../domain/calendar/calendarDays';
import { isTimedItem } from '../../../domain/calendar/calendarItems';
import { getBlockFrame, getBlockHitSlop, type TimeScale } from '../../../domain/calendar/timeScale';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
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
  const blocks = assignLanes(day.items.filter(isTimedItem)).map((assignment) => ({
    item: assignment.item,
    frame: getBlockFrame(scale, assignment, width),
  }));
  const frames = blocks.map(({ frame }) => frame);

  return (
    <Column isFlexible>
      <SlotLayer date={day.date} scale={scale} />
      {blocks.map(({ item, frame }, index) => (
        <ItemBlock
          key={index}
          item={item}
          presentation={presentItem(item)}
          frame={frame}
          hitSlop={getBlockHitSlop(frame, frames, MIN_TOUCH_SIZE)}
          fontScale={fontScale}
        />
      ))}
    </Column>
  );
});
