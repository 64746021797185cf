import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { toLocalTime } from '../../domain/time/localTime';
import { formatCountdownParts, SECONDS_PER_MINUTE } from '../../domain/time/seconds';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useRemainingSeconds } from './useRemainingSeconds';

type Countdown = {
  minutesText: string;
  secondsText: string;
  /** From 1 at the start to 0 at the end. */
  remainingFraction: number;
  /** The end time, or that the timer is paused. */
  statusText: string;
  /** Changes once a minute, so that a screen reader is not interrupted each second. */
  spokenLabel: string;
};

export function useCountdown(timer: Timer): Countdown {
  const { t } = useTranslation('focus');
  const { formatDuration, formatTime } = useFormatter();
  const remainingSeconds = useRemainingSeconds(timer);
  const remainingMinutes = remainingSeconds / SECONDS_PER_MINUTE;
  const [minutesText, secondsText] = formatCountdownParts(remainingSeconds);
  const statusText = isTimerPaused(timer)
    ? t('timer.paused')
    : t('timer.until', { time: formatTime(toLocalTime(new Date(timer.endsAtMs))) });

  return {
    minutesText,
    secondsText,
    remainingFraction: remainingMinutes / timer.minutes,
    statusText,
    spokenLabel: joinSpoken(
      t('timer.remaining', { duration: formatDuration(Math.ceil(remainingMinutes)) }),
      statusText,
    ),
  };
}
