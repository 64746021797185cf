import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addMonthsToDate, getDayOfMonth, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MonthGrid } from '../MonthGrid';
import { PeriodPager } from '../PeriodPager';
import { Sheet } from './Sheet';

/** Fits a month of six weeks, so that the paging buttons do not move between months. */
const CARD_HEIGHT = 368;

export type DateRequest = {
  title: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
};

type DatePickerSheetProps = DateRequest & {
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
};

export function DatePickerSheet({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(value);

  function renderDay(date: LocalDate): ReactElement {
    const isSelected = date === value;
    const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
    return (
      <AppPressable
        role="radio"
        aria-checked={isSelected}
        label={formatDate(date, 'full')}
        disabled={isDisabled}
        haptic="selection"
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? colors.onPrimary : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {getDayOfMonth(date)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card style={styles.card}>
        <PeriodPager
          period="month"
          title={formatDate(visibleDate, 'monthYear')}
          onPage={(offset) => setVisibleDate(addMonthsToDate(visibleDate, offset))}
        />
        <MonthGrid date={visibleDate} renderDay={renderDay} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, padding: spacing.sm, gap: spacing.xs },
  day: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.3 },
});
