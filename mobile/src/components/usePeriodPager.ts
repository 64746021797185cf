import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDaysToDate,
  addMonthsToDate,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '../domain/time/localDate';
import { useFormatter } from '../i18n/LocaleProvider';
import { useToday } from '../services/useClock';
import type { PeriodPager } from './PeriodPager';

export type PagedPeriod = { range: DateRange; pagerProps: ComponentProps<typeof PeriodPager> };

/** The state of a `PeriodPager`. It starts at the current period, the last unless `allowsFuture`. */
export function usePeriodPager(
  period: 'week' | 'month',
  { allowsFuture = false } = {},
): PagedPeriod & { setOffset: (offset: number) => void } {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const [offset, setOffset] = useState(0);

  const range =
    period === 'week'
      ? getWeekRange(addDaysToDate(today, offset * DAYS_PER_WEEK), firstWeekday)
      : getMonthRange(addMonthsToDate(today, offset));

  function formatTitle(): string {
    if (period === 'month') return formatDate(range.start, 'monthYear');
    return offset === 0 ? t('time.thisWeek') : formatDateRange(range);
  }

  return {
    range,
    setOffset,
    pagerProps: {
      period,
      title: formatTitle(),
      isNextDisabled: !allowsFuture && offset === 0,
      onPage: (step) => setOffset(offset + step),
    },
  };
}
