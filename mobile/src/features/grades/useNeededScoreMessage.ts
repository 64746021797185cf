import { useTranslation } from 'react-i18next';
import type { Forecast, ForecastScope } from '../../domain/grades/neededScore';

export function useNeededScoreMessage(forecast: Forecast, scope: ForecastScope): string {
  const { t } = useTranslation('grades');
  const { neededScore } = forecast[scope] ?? forecast.nextTest;
  return neededScore.status === 'needed'
    ? t(`forecast.needed.${scope}`, { score: neededScore.score })
    : t(`forecast.${neededScore.status}`);
}
