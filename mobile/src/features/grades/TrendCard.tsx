import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { calculateAverage, calculateScoreChange, sumGrades } from '../../domain/grades/averages';
import type { Forecast } from '../../domain/grades/neededScore';
import { buildTrendData } from '../../domain/grades/trendChartLayout';
import type { Grade } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import type { ThemeTintName } from '../../theme/ThemeProvider';
import { TrendChart } from './TrendChart';

function ScoreChangeBadge({ change, tint }: { change: number; tint: ThemeTintName }): ReactElement {
  const { t } = useTranslation('grades');
  const points = useFormatter().formatNumber(Math.abs(change));
  if (change > 0) return <Badge icon={TrendingUp} label={t('trend.up', { points })} tint={tint} />;
  if (change < 0) return <Badge icon={TrendingDown} label={t('trend.down', { points })} />;
  return <Badge icon={MoveRight} label={t('trend.unchanged')} />;
}

type TrendCardProps = { grades: Grade[]; forecast: Forecast | null; tint: ThemeTintName };

export function TrendCard({ grades, forecast, tint }: TrendCardProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatNumber } = useFormatter();
  const average = calculateAverage(sumGrades(grades));
  const change = calculateScoreChange(grades);

  return (
    <Card>
      <Row gap="md">
        <Column accessible isFlexible>
          <AppText variant="caption">
            {t(average === null ? 'trend.noAverage' : 'trend.average')}
          </AppText>
          {average !== null && <AppText variant="headline">{formatNumber(average)}</AppText>}
        </Column>
        {change !== null && <ScoreChangeBadge change={change} tint={tint} />}
      </Row>
      <TrendChart data={buildTrendData(grades, forecast)} tint={tint} />
    </Card>
  );
}
