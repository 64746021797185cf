import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { joinSpoken } from '../../../components/joinText';
import { Column, Row } from '../../../components/Stack';
import { listHolidaySpans, type CalendarDay } from '../../../domain/calendar/calendarDays';
import { isInAllDayRow } from '../../../domain/calendar/calendarItems';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';
import { useHolidayPresenter } from '../useHolidayPresenter';
import { useItemPresenter } from '../useItemPresenter';
import { AllDayChip } from './AllDayChip';

const MAX_ROW_COUNT = 2;

type AllDayRowProps = { days: CalendarDay[]; onSelectDate: (date: LocalDate) => void };

/** A week's holidays as bands, and below them each day's deadlines and all-day events. */
export function AllDayRow({ days, onSelectDate }: AllDayRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const presentItem = useItemPresenter();
  const presentHoliday = useHolidayPresenter();

  function renderColumn({ date, items }: CalendarDay): ReactElement {
    const rowItems = items.filter(isInAllDayRow);
    const visibleCount = rowItems.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : rowItems.length;
    const hiddenCount = rowItems.length - visibleCount;
    return (
      <Column key={date} gap="xxs" isFlexible>
        {rowItems.slice(0, visibleCount).map((item) => (
          <AllDayChip key={item.key} size="small" presentation={presentItem(item)} />
        ))}
        {hiddenCount > 0 && (
          <AppPressable
            label={joinSpoken(t('overflow', { hiddenCount }), formatDate(date))}
            onPress={() => onSelectDate(date)}
            style={styles.overflow}
          >
            <GridText variant="labelStrong">+{hiddenCount}</GridText>
          </AppPressable>
        )}
      </Column>
    );
  }

  return (
    <Column gap="xxs" style={styles.container}>
      <Row>
        {listHolidaySpans(days).map(({ startDate, dayCount, holiday }) => (
          <View key={startDate} style={{ flex: dayCount }}>
            {holiday && <AllDayChip size="small" presentation={presentHoliday(holiday)} />}
          </View>
        ))}
      </Row>
      <Row align="flex-start">{days.map(renderColumn)}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxs },
  overflow: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
});
