import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import {
  getPeriodRange,
  shiftDate,
  type PageOffset,
  type Period,
} from '../../domain/calendar/period';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCalendarPage } from './useCalendarPage';

/** Lets the current page paint before the reads start. */
export const PRELOAD_DELAY_MS = 50;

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
  const [renderedPeriod, setRenderedPeriod] = useState<Period | null>(null);

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setRenderedPeriod(period), PRELOAD_DELAY_MS);
      return () => {
        clearTimeout(timeout);
        setRenderedPeriod(null);
      };
    }, [period]),
  );

  if (!renderedPeriod) return null;
  return (
    <>
      <PagePreloader period={renderedPeriod} offset={1} />
      <PagePreloader period={renderedPeriod} offset={-1} />
    </>
  );
}
