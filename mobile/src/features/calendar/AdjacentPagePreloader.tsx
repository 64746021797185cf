import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import {
  getPeriodRange,
  shiftDate,
  type PageOffset,
  type Period,
} from '../../domain/calendar/period';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCalendarPage } from './useCalendarPage';

function PagePreloader({
  period: { view, range },
  offset,
}: {
  period: Period;
  offset: PageOffset;
}): null {
  const { firstWeekday } = useFormatter();
  const date = shiftDate(view, range.start, offset);
  useCalendarPage({ view, range: getPeriodRange(view, date, firstWeekday) });
  return null;
}

/**
 * Caches the pages on both sides of `period` once it has rendered. It stops while the tab is not
 * focused, because every write waits for the active queries that it invalidates.
 */
export function AdjacentPagePreloader({ period }: { period: Period }): ReactElement | null {
  const isFocused = useIsFocused();
  const renderedPeriod = useDeferredValue(period);

  if (!isFocused) return null;
  return (
    <>
      <PagePreloader period={renderedPeriod} offset={1} />
      <PagePreloader period={renderedPeriod} offset={-1} />
    </>
  );
}
