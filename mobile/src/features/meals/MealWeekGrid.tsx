import keyBy from 'lodash/keyBy';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { Column, Row } from '../../components/Stack';
import { MEAL_SLOTS } from '../../domain/meals/mealPlan';
import { buildMealId } from '../../domain/records/naturalIds';
import { getDayOfMonth, listDates, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { MealCell } from './MealCell';
import { SLOT_STYLES } from './slotStyles';
import type { MealPlan } from './useMeals';

const DAY_LABEL_WIDTH = 40;

function SlotHeadings(): ReactElement {
  const { t } = useTranslation('meals');
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      {MEAL_SLOTS.map((slot) => (
        <Column key={slot} gap="xxs" align="center" isFlexible>
          <Icon icon={SLOT_STYLES[slot].icon} size={16} />
          <AppText variant="label">{t(`slots.${slot}`)}</AppText>
        </Column>
      ))}
    </Row>
  );
}

function DayLabel({ date }: { date: LocalDate }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isToday = date === useToday();
  const textProps = { color: isToday ? colors.onPrimary : undefined, maxFontSizeMultiplier: 1.2 };

  return (
    <Column
      aria-hidden
      align="center"
      style={[styles.dayLabel, isToday && { backgroundColor: colors.primary }]}
    >
      <AppText {...textProps} variant={isToday ? 'labelStrong' : 'label'}>
        {upperFirst(formatDate(date, 'shortWeekday'))}
      </AppText>
      <AppText {...textProps} variant="title">
        {getDayOfMonth(date)}
      </AppText>
    </Column>
  );
}

export const MealWeekGrid = memo(function MealWeekGrid({ range, meals }: MealPlan): ReactElement {
  const isStacked = useIsNarrowLayout();
  const Slots = isStacked ? Column : Row;
  const mealsById = keyBy(meals, 'id');

  return (
    <Column gap={isStacked ? 'lg' : 'xs'} style={styles.grid}>
      {!isStacked && <SlotHeadings />}
      {listDates(range).map((date, dayIndex) => (
        <Row key={dayIndex} gap="xs" align={isStacked ? 'flex-start' : 'center'}>
          <DayLabel date={date} />
          <Slots gap="xs" align="stretch" isFlexible>
            {MEAL_SLOTS.map((slot) => (
              <MealCell
                key={slot}
                date={date}
                slot={slot}
                text={mealsById[buildMealId(date, slot)]?.text}
                isStacked={isStacked}
              />
            ))}
          </Slots>
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs },
  headings: { paddingLeft: DAY_LABEL_WIDTH + spacing.xs, paddingBottom: spacing.xxs },
  dayLabel: { width: DAY_LABEL_WIDTH, paddingVertical: spacing.xs, borderRadius: radius.control },
});
