import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BarChart } from '../../components/chart/BarChart';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { sumMinutesByKind, type MovementWeek } from '../../domain/movement/movements';
import { listDates } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { spacing } from '../../theme/tokens';
import { KIND_STYLES } from './kindStyles';

const MIN_SCALE_MINUTES = 30;

export function MovementWeekChart({ week, movements }: MovementWeek): ReactElement {
  const { t } = useTranslation('movement');
  const { formatDate, formatDuration } = useFormatter();
  const today = useToday();
  const days = listDates(week).map((date) => {
    const kindTotals = sumMinutesByKind(movements.filter((movement) => movement.date === date));
    return { date, kindTotals, minutes: sumBy(kindTotals, 'minutes') };
  });
  const activeDays = days.filter(({ minutes }) => minutes > 0);
  const caption =
    activeDays.length === 0 ? t('week.empty') : t('week.dayCount', { count: activeDays.length });

  return (
    <Column gap="md" style={styles.content}>
      <Column accessible align="center">
        <AppText variant="hero">{formatDuration(sumBy(movements, 'minutes'))}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </Column>
      <BarChart
        summary={joinSpoken(
          t('week.chart'),
          ...activeDays.map(
            ({ date, minutes }) => `${formatDate(date, 'weekday')} ${formatDuration(minutes)}`,
          ),
        )}
        minScaleValue={MIN_SCALE_MINUTES}
        barHeight={72}
        bars={days.map(({ date, kindTotals, minutes }) => ({
          label: formatDate(date, 'narrowWeekday'),
          valueLabel: minutes > 0 ? String(minutes) : undefined,
          isCurrent: date === today,
          segments: kindTotals.map((total) => ({
            value: total.minutes,
            tint: KIND_STYLES[total.kind].tint,
          })),
        }))}
      />
      {movements.length > 0 && (
        <Row gap="xs" justify="center" isWrapping>
          {sumMinutesByKind(movements).map(({ kind, minutes }) => (
            <Badge
              key={kind}
              tint={KIND_STYLES[kind].tint}
              label={joinDetails(t(`kinds.${kind}`), formatDuration(minutes))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
});
