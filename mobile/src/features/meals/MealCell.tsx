import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Column } from '../../components/Stack';
import type { MealSlot } from '../../domain/meals/mealPlan';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { SLOT_STYLES } from './slotStyles';

type MealCellProps = {
  date: LocalDate;
  slot: MealSlot;
  /** `undefined` for an empty slot. */
  text: string | undefined;
  /** A stacked cell has no column heading, so it names its slot. */
  isStacked: boolean;
};

export const MealCell = memo(function MealCell({
  date,
  slot,
  text,
  isStacked,
}: MealCellProps): ReactElement {
  const { t } = useTranslation('meals');
  const { colors, tints } = useTheme();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { container, content } = tints[SLOT_STYLES[slot].tint];
  const slotName = t(`slots.${slot}`);
  const isEmpty = text === undefined;

  return (
    <AppPressable
      label={joinSpoken(slotName, formatDate(date), text ?? t('emptySlot'))}
      onPress={() => navigation.navigate('MealEditor', { date, slot })}
      style={[
        styles.cell,
        !isStacked && styles.gridCell,
        isEmpty
          ? { borderColor: colors.divider }
          : { borderColor: container, backgroundColor: container },
      ]}
    >
      {(isStacked || !isEmpty) && (
        <Column isFlexible>
          {isStacked && (
            <AppText variant="label" color={isEmpty ? undefined : content}>
              {slotName}
            </AppText>
          )}
          {!isEmpty && (
            <AppText variant="captionStrong" color={content} numberOfLines={3}>
              {text}
            </AppText>
          )}
        </Column>
      )}
      {isEmpty && <Icon icon={Plus} size={16} color={colors.outline} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  gridCell: {
    flex: 1,
    minHeight: 58,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: 0,
  },
});
