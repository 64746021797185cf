import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDayOfMonth, type LocalDate } from '../domain/time/localDate';
import { useFormatter } from '../i18n/LocaleProvider';
import { useToday } from '../services/useClock';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { joinSpoken } from './joinText';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';
import type { PagedPeriod } from './usePeriodPager';

export type DayMarker = { icon: LucideIcon; tint: ThemeTintName; spokenLabel?: string };

type LogCalendarProps = {
  month: PagedPeriod;
  /** A `checkbox` day is checked while it has a marker. */
  dayRole: 'button' | 'checkbox';
  getMarker: (date: LocalDate) => DayMarker | undefined;
  /** A stable function lets the unchanged days skip their render. */
  onDayPress: (date: LocalDate, hasMarker: boolean) => void;
};

type DayButtonProps = Pick<LogCalendarProps, 'dayRole' | 'onDayPress'> &
  Partial<DayMarker> & { date: LocalDate };

const DayButton = memo(function DayButton({
  date,
  icon,
  tint: tintName,
  spokenLabel,
  dayRole,
  onDayPress,
}: DayButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  const tint = tintName && tints[tintName];
  return (
    <AppPressable
      role={dayRole}
      aria-checked={dayRole === 'checkbox' ? icon !== undefined : undefined}
      label={joinSpoken(formatDate(date), spokenLabel)}
      disabled={date > today}
      haptic="selection"
      onPress={() => onDayPress(date, icon !== undefined)}
      style={[
        styles.day,
        { backgroundColor: tint?.container },
        date === today && { borderColor: tint?.content ?? colors.primary },
        date > today && styles.disabled,
      ]}
    >
      <AppText
        variant={icon ? 'labelStrong' : 'caption'}
        color={tint?.content ?? colors.text}
        maxFontSizeMultiplier={1.4}
      >
        {getDayOfMonth(date)}
      </AppText>
      {icon && <Icon icon={icon} size={18} color={tint?.content} strokeWidth={2} />}
    </AppPressable>
  );
});

/** A month of a daily log. Days up to today can be pressed, and a day without an entry is plain. */
export function LogCalendar({
  month,
  dayRole,
  getMarker,
  onDayPress,
}: LogCalendarProps): ReactElement {
  function renderDay(date: LocalDate): ReactElement {
    return <DayButton {...getMarker(date)} date={date} dayRole={dayRole} onDayPress={onDayPress} />;
  }

  return (
    <Card style={styles.card}>
      <PeriodPager {...month.pagerProps} />
      <MonthGrid date={month.range.start} renderDay={renderDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  day: {
    height: 48,
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.35 },
});
