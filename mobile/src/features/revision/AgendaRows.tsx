import range from 'lodash/range';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { BusyPeriod } from '../../domain/revision/busyPeriods';
import type { Interval } from '../../domain/revision/intervals';
import { DAYTIME } from '../../domain/revision/studyBlocks';
import { fromMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { DEADLINE_ICONS } from '../deadlines/DeadlineRow';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

const FREE_HOUR_HEIGHT = 24;

/** An hour line closer than this to the edge of its gap would touch the neighboring row. */
const HOUR_LINE_MARGIN_MINUTES = 30;

export function calculateGapHeight({ start, end }: Interval): number {
  return ((end - start) / MINUTES_PER_HOUR) * FREE_HOUR_HEIGHT;
}

function TimeLabel({
  minute,
  variant,
}: {
  minute: number;
  variant: 'captionStrong' | 'label';
}): ReactElement {
  const { formatTime, uses24HourClock } = useFormatter();
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={1.2}
      style={{ width: uses24HourClock ? 50 : 76 }}
    >
      {formatTime(fromMinuteOfDay(minute))}
    </AppText>
  );
}

export function TimedRow({
  minute,
  children,
}: {
  minute: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.timedRow}>
      <TimeLabel minute={minute} variant="captionStrong" />
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

function UnavailableRow({
  minute,
  icon,
  text,
}: {
  minute: number;
  icon: LucideIcon;
  text: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible>
      <TimedRow minute={minute}>
        <Row gap="sm" style={[styles.unavailable, { backgroundColor: colors.surfaceVariant }]}>
          <Icon icon={icon} size={16} />
          <Column isFlexible>
            <AppText variant="caption">{text}</AppText>
          </Column>
        </Row>
      </TimedRow>
    </View>
  );
}

export function BusyRow({ period }: { period: BusyPeriod }): ReactElement {
  const { t } = useTranslation('revision');
  const { formatTime } = useFormatter();
  const getSubject = useSubjectLookup();
  const subject = getSubject(period.subjectId);
  const icons = { class: subject.icon, event: CalendarClock, exam: DEADLINE_ICONS.exam };
  return (
    <UnavailableRow
      minute={period.start}
      icon={icons[period.type]}
      text={t(`agenda.${period.type}`, {
        name: period.title ?? subject.name,
        time: formatTime(fromMinuteOfDay(period.end % MINUTES_PER_DAY)),
      })}
    />
  );
}

export function NightRow(): ReactElement {
  const { t } = useTranslation('revision');
  return <UnavailableRow minute={DAYTIME.end} icon={Moon} text={t('agenda.night')} />;
}

/** Free time, drawn to scale with a line at each hour. */
export function GapRow({ gap }: { gap: Interval }): ReactElement {
  const { colors } = useTheme();
  const hourMinutes = range(DAYTIME.start, DAYTIME.end, MINUTES_PER_HOUR).filter(
    (minute) => Math.min(minute - gap.start, gap.end - minute) >= HOUR_LINE_MARGIN_MINUTES,
  );
  return (
    <View aria-hidden style={{ height: calculateGapHeight(gap) }}>
      {hourMinutes.map((minute) => (
        <Row
          key={minute}
          style={[styles.hour, { top: calculateGapHeight({ start: gap.start, end: minute }) }]}
        >
          <TimeLabel minute={minute} variant="label" />
          <View style={[styles.hourLine, { backgroundColor: colors.divider }]} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timedRow: { paddingVertical: spacing.xs },
  unavailable: {
    borderRadius: radius.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FREE_HOUR_HEIGHT,
    marginTop: -FREE_HOUR_HEIGHT / 2,
  },
  hourLine: { flex: 1, height: 1 },
});
