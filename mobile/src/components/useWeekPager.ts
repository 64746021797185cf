import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getWeekRange,
  type DateRange,
} from '../domain/time/localDate';
import { useFormatter } from '../i18n/LocaleProvider';
import { useToday } from '../services/useClock';
import type { PeriodPager } from './PeriodPager';

type WeekPager = {
  week: DateRange;
  isCurrentWeek: boolean;
  pagerProps: ComponentProps<typeof PeriodPager>;
};

/** The state of a `PeriodPager` that starts on the current week. */
export function useWeekPager(): WeekPager {
  const { t } = useTranslation();
  const { firstWeekday, formatDateRange } = useFormatter();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addDaysToDate(today, weekOffset * DAYS_PER_WEEK), firstWeekday);
  const isCurrentWeek = weekOffset === 0;

  return {
    week,
    isCurrentWeek,
    pagerProps: {
      period: 'week',
      title: isCurrentWeek ? t('time.thisWeek') : formatDateRange(week),
      onPage: (offset) => setWeekOffset(weekOffset + offset),
    },
  };
}
