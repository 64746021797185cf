import { useTranslation } from 'react-i18next';
import type { Sleep } from '../../domain/records/records';
import { getSleepTimes } from '../../domain/sleep/sleepTimes';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTimeZone } from './useTimeZone';

/** Returns a formatter for `23:10 to 06:50`, in the device's zone and clock format. */
export function useSleepTimesFormatter(): (sleep: Sleep) => string {
  const { t } = useTranslation('sleep');
  const { formatTime } = useFormatter();
  const timeZone = useTimeZone();

  return function formatSleepTimes(sleep) {
    const { bedTime, wakeTime } = getSleepTimes(sleep, timeZone);
    return t('timeRange', { bedTime: formatTime(bedTime), wakeTime: formatTime(wakeTime) });
  };
}
