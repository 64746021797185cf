import {
  DAYS_PER_WEEK,
  getWeekday,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import type { CalendarMonth } from './calendarDays';

/** The distance from the center of a day number to its dot, as a fraction of the cell height. */
const DOT_OFFSET_RATIO = 0.4;

export type MarkerType = 'holiday' | 'deadline' | 'planned';

export type MiniMonthGeometry = {
  /** One text per weekday, with one line per week. */
  columnTexts: string[];
  /** SVG path data to stroke with round caps, which turn a very short segment into a disc. */
  markerPaths: Record<MarkerType, string>;
  todayCenter?: { x: number; y: number };
  height: number;
};

type MiniMonthOptions = {
  firstWeekday: Weekday;
  today: LocalDate;
  cellWidth: number;
  cellHeight: number;
};

export function buildPointPath(x: number, y: number): string {
  return `M${x} ${y}h0.01`;
}

/** Lays out a month as seven texts and three paths. */
export function buildMiniMonth(
  { firstDate, days }: CalendarMonth,
  { firstWeekday, today, cellWidth, cellHeight }: MiniMonthOptions,
): MiniMonthGeometry {
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(firstDate));
  const columns = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    index < leadingCellCount ? [''] : [],
  );
  const markerPaths = { holiday: '', deadline: '', planned: '' };
  let todayCenter: MiniMonthGeometry['todayCenter'];

  days.forEach(({ date, holiday, items }, dayIndex) => {
    const cellIndex = leadingCellCount + dayIndex;
    const columnIndex = cellIndex % DAYS_PER_WEEK;
    const x = (columnIndex + 0.5) * cellWidth;
    const y = (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * cellHeight;
    columns[columnIndex]?.push(String(dayIndex + 1));

    if (holiday) {
      const continuesBand = columnIndex > 0 && days[dayIndex - 1]?.holiday;
      markerPaths.holiday += continuesBand ? `H${x}` : buildPointPath(x, y);
    }
    if (date === today) {
      todayCenter = { x, y };
    } else if (items.some(({ source }) => source.type === 'deadline')) {
      markerPaths.deadline += buildPointPath(x, y);
    } else if (items.some(({ status }) => status !== 'cancelled')) {
      markerPaths.planned += buildPointPath(x, y + cellHeight * DOT_OFFSET_RATIO);
    }
  });

  const height = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK) * cellHeight;
  return {
    columnTexts: columns.map((lines) => lines.join('\n')),
    markerPaths,
    todayCenter,
    height,
  };
}
