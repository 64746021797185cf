import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import type { DaySummary } from '../../domain/weeklySummary/summarizeWeek';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { MOOD_APPEARANCE } from '../mood/moodAppearance';
import { useCompactDuration } from '../sleep/useCompactDuration';
import { METRIC_APPEARANCE, METRICS, type Metric } from './metricAppearance';

const MAX_FONT_SCALE = 1.3;

/** Gives the header and the day rows the same width for the column of `metric`. */
function Cell({ metric, children }: { metric: Metric; children: ReactNode }): ReactElement {
  const isDuration = metric === 'focus' || metric === 'sleep';
  return (
    <Column align="center" style={isDuration ? styles.wideCell : styles.narrowCell}>
      {children || (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          –
        </AppText>
      )}
    </Column>
  );
}

type DurationCellProps = { metric: Metric; minutes: number; maxMinutes: number };

function DurationCell({ metric, minutes, maxMinutes }: DurationCellProps): ReactElement {
  const { container, content } = useTheme().tints[METRIC_APPEARANCE[metric].tint];
  const formatCompactDuration = useCompactDuration();
  return (
    <Cell metric={metric}>
      {minutes > 0 && (
        <Column gap="xxs" style={styles.duration}>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatCompactDuration(minutes)}
          </AppText>
          <ProgressBar progress={minutes / maxMinutes} color={content} trackColor={container} />
        </Column>
      )}
    </Cell>
  );
}

function HeaderRow(): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="sm" style={styles.row}>
      <Column style={styles.weekday} />
      {METRICS.map((metric) => {
        const { icon, tint } = METRIC_APPEARANCE[metric];
        return (
          <Cell key={metric} metric={metric}>
            <Icon icon={icon} size={18} color={tints[tint].content} />
          </Cell>
        );
      })}
    </Row>
  );
}

type DayRowProps = { day: DaySummary; maxFocusMinutes: number; maxSleepMinutes: number };

function DayRow({ day, maxFocusMinutes, maxSleepMinutes }: DayRowProps): ReactElement {
  const { date, focusMinutes, sleepMinutes, moodLevel, habitLogCount } = day;
  const { t } = useTranslation(['wellbeing', 'sleep', 'mood', 'habits']);
  const { formatDate, formatDuration } = useFormatter();
  const spokenLabel = joinSpoken(
    formatDate(date, 'weekday'),
    focusMinutes > 0 && `${t('summary.focus')}: ${formatDuration(focusMinutes)}`,
    sleepMinutes > 0 && `${t('sleep:title')}: ${formatDuration(sleepMinutes)}`,
    moodLevel && `${t('mood:title')}: ${t(`mood:levels.${moodLevel}`)}`,
    habitLogCount > 0 && `${t('habits:title')}: ${habitLogCount}`,
  );

  return (
    <Row accessible role="img" aria-label={spokenLabel} gap="sm" style={styles.row}>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.weekday}
      >
        {upperFirst(formatDate(date, 'shortWeekday'))}
      </AppText>
      <DurationCell metric="focus" minutes={focusMinutes} maxMinutes={maxFocusMinutes} />
      <DurationCell metric="sleep" minutes={sleepMinutes} maxMinutes={maxSleepMinutes} />
      <Cell metric="mood">
        {moodLevel && <IconTile {...MOOD_APPEARANCE[moodLevel]} size={34} />}
      </Cell>
      <Cell metric="habits">
        {habitLogCount > 0 && (
          <Badge label={String(habitLogCount)} tint={METRIC_APPEARANCE.habits.tint} />
        )}
      </Cell>
    </Row>
  );
}

/** The four metrics side by side for each day up to today. A cell without a record has a dash. */
export const DayTable = memo(function DayTable({ days }: { days: DaySummary[] }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const today = useToday();
  const elapsedDays = days.filter(({ date }) => date <= today);
  const maxFocusMinutes = Math.max(...days.map((day) => day.focusMinutes));
  const maxSleepMinutes = Math.max(...days.map((day) => day.sleepMinutes));

  return (
    <Section title={t('summary.days')}>
      <ListCard>
        <HeaderRow />
        {elapsedDays.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            maxFocusMinutes={maxFocusMinutes}
            maxSleepMinutes={maxSleepMinutes}
          />
        ))}
      </ListCard>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.xs },
  weekday: { width: 44 },
  wideCell: { flex: 3 },
  narrowCell: { flex: 2 },
  duration: { alignSelf: 'stretch' },
});
