import { useTranslation } from 'react-i18next';
import { calculateDaysLeft } from '../../domain/deadlines/countdown';
import type { Due } from '../../domain/deadlines/dueDates';
import { getDatePart, type LocalDateTime } from '../../domain/time/localTime';
import type { DateStyle } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';

type DeadlineFormatter = {
  /** "Today", "Tomorrow", "N days left" or "Passed". */
  formatCountdown: (dueAt: LocalDateTime) => string;
  formatDue: (due: Due, style?: DateStyle) => string;
};

export function useDeadlineFormatter(): DeadlineFormatter {
  const { t } = useTranslation(['deadlines', 'common']);
  const { formatDate, formatDateTime } = useFormatter();
  const now = useNow();

  return {
    formatCountdown: (dueAt) => {
      const daysLeft = calculateDaysLeft(dueAt, now);
      if (daysLeft === null) return t('countdown.passed');
      if (daysLeft === 0) return t('common:time.today');
      if (daysLeft === 1) return t('common:time.tomorrow');
      return t('countdown.daysLeft', { count: daysLeft });
    },
    formatDue: ({ dueAt, hasDueTime }, style) =>
      hasDueTime ? formatDateTime(dueAt, style) : formatDate(getDatePart(dueAt), style),
  };
}
