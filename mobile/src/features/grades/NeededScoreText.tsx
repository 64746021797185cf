import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { joinDetails } from '../../components/joinText';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Forecast, ForecastScope } from '../../domain/grades/neededScore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useNeededScoreMessage } from './useNeededScoreMessage';

type NeededScoreTextProps = { forecast: Forecast; scope: ForecastScope };

export function NeededScoreText({ forecast, scope }: NeededScoreTextProps): ReactElement {
  const { t } = useTranslation(['grades', 'subjects']);
  const { formatNumber } = useFormatter();
  const { formatCountdown } = useDeadlineFormatter();
  const { nextExam, nextTest, allRemaining } = forecast;
  const { neededScore, weight } = forecast[scope] ?? nextTest;
  const { status } = neededScore;
  const isShortMessage = status === 'needed' || status === 'alreadyReached';

  const message = useNeededScoreMessage(forecast, scope);
  const weightText = weight > 0 && t('weightValue', { weight: formatNumber(weight) });
  const details =
    scope === 'allRemaining' && allRemaining
      ? joinDetails(
          t('subjects:count.deadlines', { count: allRemaining.deadlineCount }),
          weightText,
        )
      : joinDetails(nextExam?.title, weightText, nextExam && formatCountdown(nextExam.dueAt));
  useAnnouncement(message);

  return (
    <>
      <AppText variant={isShortMessage ? 'headline' : 'title'}>{message}</AppText>
      {details !== '' && <AppText variant="caption">{details}</AppText>}
    </>
  );
}
