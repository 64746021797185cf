import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import type { WeeklySummary } from '../../domain/weeklySummary/summarizeWeek';
import { useFormatter } from '../../i18n/LocaleProvider';

export function WeekDescription({ summary }: { summary: WeeklySummary }): ReactElement {
  const { focus, sleep, mood } = summary;
  const { t } = useTranslation('wellbeing');
  const { formatDate } = useFormatter();

  return (
    <HighlightCard overline={t('summary.overline')}>
      <AppText variant="title">{t(`summary.headline.${mood.mostFrequentLevel ?? 'none'}`)}</AppText>
      {focus.peakDate !== null && (
        <AppText variant="caption">
          {t('summary.longestFocus', { weekday: formatDate(focus.peakDate, 'weekday') })}
        </AppText>
      )}
      {sleep.peakDate !== null && (
        <AppText variant="caption">
          {t('summary.longestSleep', { weekday: formatDate(sleep.peakDate, 'weekday') })}
        </AppText>
      )}
    </HighlightCard>
  );
}
