import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import { useSnackbar } from '../../../components/overlay/SnackbarProvider';
import type { Class } from '../../../domain/records/records';
import { isValidTimeRange, moveTimeRange, type TimeRange } from '../../../domain/time/timeRange';
import { isSamePeriod, listPeriods, suggestNextPeriod } from '../../../domain/timetable/periods';

type Periods = {
  periods: TimeRange[];
  /** Keeps the period's row while the screen is open, even without a class. */
  retainPeriod: (period: TimeRange) => void;
  addPeriod: () => Promise<void>;
  editPeriod: (period: TimeRange) => Promise<void>;
};

/** The rows of the grid. A period is not a record: it is stored as the time of its classes. */
export function usePeriods(
  classes: Class[],
  initialPeriods: TimeRange[],
  onMove: (period: TimeRange, nextPeriod: TimeRange) => void,
): Periods {
  const { t } = useTranslation();
  const { requestTime } = usePrompts();
  const showSnackbar = useSnackbar();
  const [retainedPeriods, setRetainedPeriods] = useState(initialPeriods);
  const periods = listPeriods([...classes, ...retainedPeriods]);

  async function requestPeriod(initialPeriod: TimeRange): Promise<TimeRange | null> {
    const startTime = await requestTime({
      title: t('time.starts'),
      value: initialPeriod.startTime,
    });
    if (!startTime) return null;
    const endTime = await requestTime({
      title: t('time.ends'),
      value: moveTimeRange(initialPeriod, startTime).endTime,
    });
    if (!endTime) return null;
    if (isValidTimeRange({ startTime, endTime })) return { startTime, endTime };
    showSnackbar({ message: t('validation.endBeforeStart') });
    return null;
  }

  function retainPeriod(period: TimeRange): void {
    setRetainedPeriods((current) => listPeriods([...current, period]));
  }

  async function addPeriod(): Promise<void> {
    const period = await requestPeriod(suggestNextPeriod(periods));
    if (period) retainPeriod(period);
  }

  async function editPeriod(period: TimeRange): Promise<void> {
    const nextPeriod = await requestPeriod(period);
    if (!nextPeriod || isSamePeriod(nextPeriod, period)) return;
    setRetainedPeriods((current) =>
      current.map((other) => (isSamePeriod(other, period) ? nextPeriod : other)),
    );
    onMove(period, nextPeriod);
  }

  return { periods, retainPeriod, addPeriod, editPeriod };
}
