import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import type { Availability } from '../../domain/rooms/availability';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/time/localDate';
import { getDatePart, getTimePart, START_OF_DAY } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';

const FREE_STYLE = { icon: DoorOpen, tint: 'primary' } as const;
const OCCUPIED_STYLE = { icon: Clock, tint: 'neutral' } as const;

/** Returns the function that gives an availability its text, icon and tint. */
export function useAvailabilityBadge(): (availability: Availability) => Required<BadgeProps> {
  const { t } = useTranslation('rooms');
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();

  function formatAvailability({ isFree, changesAt }: Availability): string {
    if (changesAt === null) return t(isFree ? 'status.always' : 'status.never');

    const date = getDatePart(changesAt);
    const dayCount = countDaysBetween(today, date);
    const day = formatDate(date, dayCount < DAYS_PER_WEEK ? 'shortWeekday' : 'shortDayMonth');
    const time = formatTime(getTimePart(changesAt));
    if (dayCount === 0) return t(isFree ? 'status.until' : 'status.from', { time });
    if (!isFree) return t(dayCount === 1 ? 'status.fromTomorrow' : 'status.fromDay', { day, time });

    const isUntilMidnight = dayCount === 1 && getTimePart(changesAt) === START_OF_DAY;
    return isUntilMidnight ? t('status.untilMidnight') : t('status.untilDay', { day, time });
  }

  return (availability) => ({
    ...(availability.isFree ? FREE_STYLE : OCCUPIED_STYLE),
    label: formatAvailability(availability),
  });
}
