import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BarChart } from '../../components/chart/BarChart';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import type { FocusSummary } from '../../domain/focus/summarizeFocusSessions';
import { MINUTES_PER_HOUR } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useIsLargeText } from '../../theme/fontScale';
import { useTheme } from '../../theme/ThemeProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

/** A bar for each day, stacked by subject, above each subject's total, which is also the legend. */
export function FocusChart({ summary }: { summary: FocusSummary }): ReactElement {
  const { t } = useTranslation('focus');
  const { tints } = useTheme();
  const { formatDate, formatDuration } = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const getSubject = useSubjectLookup();
  const spokenDays = summary.days
    .filter(({ minutes }) => minutes > 0)
    .map(({ date, minutes }) => `${formatDate(date, 'weekday')} ${formatDuration(minutes)}`);

  return (
    <>
      <Row gap="sm" align="baseline" justify="space-between" isWrapping>
        <AppText variant="headline">{formatDuration(summary.minutes)}</AppText>
        <AppText variant="caption">
          {t('history.sessionCount', { count: summary.sessionCount })}
        </AppText>
      </Row>
      <BarChart
        summary={joinSpoken(t('history.title'), ...spokenDays)}
        minScaleValue={MINUTES_PER_HOUR}
        bars={summary.days.map(({ date, minutes, subjects }) => ({
          label: formatDate(date, 'shortWeekday'),
          valueLabel: minutes > 0 ? String(minutes) : undefined,
          isCurrent: date === today,
          segments: subjects.map((subject) => ({
            value: subject.minutes,
            tint: getSubject(subject.subjectId).tint,
          })),
        }))}
      />
      {summary.subjects.map(({ subjectId, minutes }) => {
        const { name, icon, tint } = getSubject(subjectId);
        return (
          <Row key={subjectId} accessible gap="md">
            <IconTile icon={icon} tint={tint} size={36} />
            <Column isFlexible gap="xs">
              <Row gap="sm" justify="space-between" isWrapping={isLargeText}>
                <AppText
                  variant="captionStrong"
                  numberOfLines={isLargeText ? 3 : 1}
                  style={styles.name}
                >
                  {name}
                </AppText>
                <AppText variant="caption" style={styles.duration}>
                  {formatDuration(minutes)}
                </AppText>
              </Row>
              <ProgressBar progress={minutes / summary.minutes} color={tints[tint].content} />
            </Column>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  duration: { flexShrink: 0 },
});
