import sumBy from 'lodash/sumBy';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Hint } from '../../components/form/Hint';
import { TileGrid, useTileSizeStyle } from '../../components/Tile';
import type { WeeklySummary } from '../../domain/weeklySummary/summarizeWeek';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useCompactDuration } from '../sleep/useCompactDuration';
import { METRIC_APPEARANCE } from './metricAppearance';

type TotalCardProps = {
  title: string;
  icon: LucideIcon;
  tint: ThemeTintName;
  isEmpty: boolean;
  value: string;
  detail: string;
};

function TotalCard({ title, icon, tint, isEmpty, value, detail }: TotalCardProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { tints } = useTheme();
  const sizeStyle = useTileSizeStyle('horizontal');
  return (
    <Card accessible style={[styles.card, sizeStyle]}>
      <Hint icon={icon} text={title} color={tints[tint].content} />
      {!isEmpty && <AppText variant="title">{value}</AppText>}
      <AppText variant="caption">{isEmpty ? t('summary.noEntries') : detail}</AppText>
    </Card>
  );
}

export const WeekTotals = memo(function WeekTotals({
  summary,
}: {
  summary: WeeklySummary;
}): ReactElement {
  const { focus, sleep, mood, loggedHabits } = summary;
  const { t } = useTranslation(['wellbeing', 'sleep', 'mood', 'habits']);
  const formatCompactDuration = useCompactDuration();

  return (
    <TileGrid>
      <TotalCard
        {...METRIC_APPEARANCE.focus}
        title={t('summary.focus')}
        isEmpty={focus.sessionCount === 0}
        value={formatCompactDuration(focus.totalMinutes)}
        detail={t('summary.sessionCount', { count: focus.sessionCount })}
      />
      <TotalCard
        {...METRIC_APPEARANCE.sleep}
        title={t('sleep:title')}
        isEmpty={sleep.nightCount === 0}
        value={formatCompactDuration(sleep.averageMinutes ?? 0)}
        detail={t('summary.nightCount', { count: sleep.nightCount })}
      />
      <TotalCard
        {...METRIC_APPEARANCE.mood}
        title={t('mood:title')}
        isEmpty={mood.entryCount === 0}
        value={t(`mood:levels.${mood.mostFrequentLevel ?? 'mixed'}`)}
        detail={t('summary.moodCount', { count: mood.entryCount })}
      />
      <TotalCard
        {...METRIC_APPEARANCE.habits}
        title={t('habits:title')}
        isEmpty={loggedHabits.length === 0}
        value={t('summary.habitLogCount', { count: sumBy(loggedHabits, 'logCount') })}
        detail={t('summary.habitCount', { count: loggedHabits.length })}
      />
    </TileGrid>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
});
