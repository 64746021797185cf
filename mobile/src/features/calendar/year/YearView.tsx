import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Row } from '../../../components/Stack';
import { groupDaysByMonth, type CalendarDay } from '../../../domain/calendar/calendarDays';
import type { LocalDate } from '../../../domain/time/localDate';
import { spacing } from '../../../theme/tokens';
import { CalendarScrollView } from '../CalendarScrollView';
import { MiniMonth } from './MiniMonth';
import { YearLegend } from './YearLegend';

/** Between two months, and between a month and the edge of the card. */
const MONTH_GAP = spacing.sm + spacing.xxs;

type YearViewProps = { days: CalendarDay[]; onSelectDate: (date: LocalDate) => void };

export function YearView({ days, onSelectDate }: YearViewProps): ReactElement {
  const columnCount = useIsNarrowLayout() ? 2 : 3;
  const cardWidth = useWindowDimensions().width - 2 * spacing.xl;
  const monthWidth = (cardWidth - (columnCount + 1) * MONTH_GAP) / columnCount;

  return (
    <CalendarScrollView>
      <Card style={styles.card}>
        {chunk(groupDaysByMonth(days), columnCount).map((rowMonths, rowIndex) => (
          <Row key={rowIndex} align="stretch" justify="space-between">
            {rowMonths.map((month, index) => (
              <MiniMonth key={index} month={month} width={monthWidth} onSelectDate={onSelectDate} />
            ))}
          </Row>
        ))}
      </Card>
      <YearLegend />
    </CalendarScrollView>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, gap: spacing.sm },
});
