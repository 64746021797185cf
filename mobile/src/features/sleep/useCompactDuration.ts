import { useTranslation } from 'react-i18next';
import { padTwoDigits } from '../../domain/time/localDate';
import { MINUTES_PER_HOUR } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns a formatter for `7 h 40`, which fits a chart column in every language. */
export function useCompactDuration(): (totalMinutes: number) => string {
  const { t } = useTranslation('sleep');
  const { formatDuration } = useFormatter();

  return function formatCompactDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return formatDuration(minutes);
    if (minutes === 0) return t('compactHours', { hours });
    return t('compactHoursMinutes', { hours, minutes: padTwoDigits(minutes) });
  };
}
