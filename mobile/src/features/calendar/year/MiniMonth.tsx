import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { joinSpoken } from '../../../components/joinText';
import { Row } from '../../../components/Stack';
import { countItems, type CalendarMonth } from '../../../domain/calendar/calendarDays';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { useTheme } from '../../../theme/ThemeProvider';
import { fontFamilies, spacing } from '../../../theme/tokens';
import { CALENDAR_ICONS } from '../calendarIcons';
import { CountLabel } from '../CountLabel';
import { GridText } from '../GridText';
import { useCountFormatter } from '../useCountFormatter';
import { MiniMonthGrid } from './MiniMonthGrid';

type MiniMonthProps = {
  month: CalendarMonth;
  width: number;
  onSelectDate: (date: LocalDate) => void;
};

export function MiniMonth({ month, width, onSelectDate }: MiniMonthProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const formatCounts = useCountFormatter();
  const today = useToday();
  const { firstDate, days } = month;
  const isCurrentMonth = days.some(({ date }) => date === today);
  const counts = countItems(days);
  const deadlineCount = counts.exam + counts.assignment;
  const holidayNames = uniq(days.map(({ holiday }) => holiday?.name));

  return (
    <AppPressable
      label={joinSpoken(formatDate(firstDate, 'monthYear'), formatCounts(counts), ...holidayNames)}
      onPress={() => onSelectDate(isCurrentMonth ? today : firstDate)}
      style={{ width }}
    >
      <Row gap="xs" style={styles.header}>
        <GridText
          variant="body"
          color={isCurrentMonth ? colors.primary : undefined}
          style={styles.name}
        >
          {upperFirst(formatDate(firstDate, 'shortMonth'))}
        </GridText>
        <CountLabel count={counts.total - deadlineCount} color={colors.textSecondary} />
        {deadlineCount > 0 && (
          <CountLabel count={deadlineCount} icon={CALENDAR_ICONS.exam} color={colors.primary} />
        )}
      </Row>
      <MiniMonthGrid month={month} width={width} today={today} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xxs },
  name: { flexGrow: 1, flexShrink: 0, fontFamily: fontFamilies.serif },
});
