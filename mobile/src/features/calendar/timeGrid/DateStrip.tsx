import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { joinSpoken } from '../../../components/joinText';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Ring } from '../../../components/Ring';
import { Row } from '../../../components/Stack';
import { getDayOfMonth, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';

type DateStripProps = {
  dates: LocalDate[];
  /** With a selection, the dates are radio buttons. */
  selectedDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function DateStrip({ dates, selectedDate, onSelectDate }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isNarrowWindow = useIsNarrowLayout();

  function renderDate(date: LocalDate): ReactElement {
    const isToday = date === today;
    const isSelected = date === (selectedDate ?? today);
    const weekdayText = upperFirst(formatDate(date, 'shortWeekday'));
    return (
      <AppPressable
        key={weekdayText}
        role={selectedDate ? 'radio' : 'button'}
        aria-checked={selectedDate ? isSelected : undefined}
        label={joinSpoken(formatDate(date, 'full'), isToday && t('time.today'))}
        haptic="selection"
        onPress={() => onSelectDate(date)}
        style={styles.date}
      >
        <GridText variant={isNarrowWindow ? 'label' : 'caption'}>{weekdayText}</GridText>
        <View
          style={[
            styles.number,
            isSelected && { backgroundColor: colors.primaryContainer },
            isToday && { backgroundColor: colors.primary },
          ]}
        >
          {isSelected && <Ring />}
          <GridText variant="bodyStrong" color={isToday ? colors.onPrimary : undefined}>
            {getDayOfMonth(date)}
          </GridText>
        </View>
      </AppPressable>
    );
  }

  return <Row>{dates.map(renderDate)}</Row>;
}

const styles = StyleSheet.create({
  date: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  number: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
