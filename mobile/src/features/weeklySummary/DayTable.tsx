import upperFirst from 'lodash/upperFirst';
import type { ReactElement, ReactNode } from 'react';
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
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { MOOD_APPEARANCE } from '../mood/moodAppearance';
import { useCompactDuration } from '../sleep/useCompactDuration';
import { METRIC_APPEARANCE } from './metricAppearance';

const MAX_FONT_SCALE = 1.3;

function IconCell({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column align="center" style={styles.iconCell}>
      {children}
    </Column>
  );
}

type DurationCellProps = { minutes: number; maxMinutes: number; tint: ThemeTintName };

function DurationCell({ minutes, maxMinutes, tint }: DurationCellProps): ReactElement {
  const { tints } = useTheme();
  const formatCompactDuration = useCompactDuration();
  return (
    <Column isFlexible gap="xxs">
      {minutes > 0 && (
        <>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatCompactDuration(minutes)}
          </AppText>
          <ProgressBar
            progress={minutes / maxMinutes}
            color={tints[tint].content}
            trackColor={tints[tint].container}
          />
        </>
      )}
    </Column>
  );
}

function HeaderRow(): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="sm" style={styles.row}>
      <Column style={styles.weekday} />
      {Object.entries(METRIC_APPEARANCE).map(([metric, { icon, tint }]) => (
        <IconCell key={metric}>
          <Icon icon={icon} size={18} color={tints[tint].content} />
        </IconCell>
      ))}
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
      <DurationCell
        minutes={focusMinutes}
        maxMinutes={maxFocusMinutes}
        tint={METRIC_APPEARANCE.focus.tint}
      />
      <DurationCell
        minutes={sleepMinutes}
        maxMinutes={maxSleepMinutes}
        tint={METRIC_APPEARANCE.sleep.tint}
      />
      <IconCell>{moodLevel && <IconTile {...MOOD_APPEARANCE[moodLevel]} size={34} />}</IconCell>
      <IconCell>
        {habitLogCount > 0 && (
          <Badge label={String(habitLogCount)} tint={METRIC_APPEARANCE.habits.tint} />
        )}
      </IconCell>
    </Row>
  );
}

/** The four metrics side by side for each day up to today. A cell without a record is blank. */
export function DayTable({ days }: { days: DaySummary[] }): ReactElement {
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
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.xs },
  weekday: { width: 44 },
  iconCell: { width: '14%' },
});
