import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/localTime';
import { listBusyPeriodsOnDate, type BusyPeriod } from './busyPeriods';
import { doIntervalsOverlap, subtractIntervals, type Interval } from './intervals';
import type { RevisionInput } from './revisionInput';
import {
  DAYTIME,
  getElapsedInterval,
  toInterval,
  type StudyBlockWithDeadline,
} from './studyBlocks';

export type AgendaRow =
  | BusyPeriod
  | (Interval & { type: 'block'; key: string; block: StudyBlockWithDeadline })
  | (Interval & { type: 'gap'; key: string });

type MeasuredRow = Interval & { height: number };

export function isBusyRow(row: AgendaRow): row is BusyPeriod {
  return row.type !== 'block' && row.type !== 'gap';
}

/** The blocks, busy periods and remaining free gaps of `date`, in time order. */
export function buildAgenda(
  input: RevisionInput<StudyBlockWithDeadline>,
  date: LocalDate,
): AgendaRow[] {
  const blockRows = input.blocks
    .filter(({ start }) => getDatePart(start) === date)
    .map((block): AgendaRow => ({ type: 'block', key: block.id, block, ...toInterval(block) }));
  const busyRows = listBusyPeriodsOnDate(input, date).filter((period) =>
    doIntervalsOverlap(period, DAYTIME),
  );
  const occupiedRows = [...busyRows, ...blockRows];
  const gapRows = subtractIntervals(
    [DAYTIME],
    [getElapsedInterval(date, input.now), ...occupiedRows],
  ).map((gap): AgendaRow => ({ type: 'gap', key: `gap_${gap.start}`, ...gap }));
  return sortBy([...occupiedRows, ...gapRows], 'start');
}

/**
 * Returns the start minute of the row at `rowIndex` after a vertical drag by `translationY`. Each row
 * has its own scale, so the dragged row's center takes the time of the point that it lies over.
 * Beyond the first and last row, a point is a minute.
 */
export function calculateDraggedStart(
  rows: MeasuredRow[],
  rowIndex: number,
  translationY: number,
): number {
  const row = rows[rowIndex];
  if (!row) throw new RangeError(`rowIndex must be below ${rows.length}, received ${rowIndex}`);
  const { start, end, height } = row;
  const centerY = sumBy(rows.slice(0, rowIndex), 'height') + height / 2 + translationY;
  return calculateMinuteAtOffset(rows, centerY) - (end - start) / 2;
}

function calculateMinuteAtOffset(rows: MeasuredRow[], offsetY: number): number {
  let remainingY = offsetY;
  let lastEnd = 0;
  for (const { start, end, height } of rows) {
    if (remainingY < 0) return start + remainingY;
    if (remainingY < height) return start + ((end - start) * remainingY) / height;
    remainingY -= height;
    lastEnd = end;
  }
  return lastEnd + remainingY;
}
