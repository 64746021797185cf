import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import type { Sleep } from '../../domain/records/records';
import { calculateAverageMinutes, calculateAverageTimes } from '../../domain/sleep/sleepAverages';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTimeZone } from './useTimeZone';

export function SleepAverageCard({ sleeps }: { sleeps: Sleep[] }): ReactElement | null {
  const { t } = useTranslation('sleep');
  const { formatDuration, formatTime } = useFormatter();
  const timeZone = useTimeZone();
  const averageMinutes = calculateAverageMinutes(sleeps);

  if (averageMinutes === null) return null;
  const { bedTime, wakeTime } = calculateAverageTimes(sleeps, timeZone);
  return (
    <HighlightCard overline={t('average')}>
      <AppText variant="hero">{formatDuration(averageMinutes)}</AppText>
      <AppText variant="caption">
        {t('averageTimes', { bedTime: formatTime(bedTime), wakeTime: formatTime(wakeTime) })}
      </AppText>
    </HighlightCard>
  );
}
