import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import type { CategoryTotal } from '../../domain/budget/monthSummary';
import type { DateRange } from '../../domain/time/localDate';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { CATEGORY_STYLES } from './categoryStyles';
import { useAmountFormatter } from './useAmountFormatter';

export type CategoryRowProps = CategoryTotal & {
  /** The month's whole income or spending. */
  totalCents: number;
  month: DateRange;
  isIncome: boolean;
};

export const CategoryRow = memo(function CategoryRow({
  category,
  amountCents,
  totalCents,
  month,
  isIncome,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const { tints } = useTheme();
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const name = t(`categories.${category}`);
  const amountText = formatAmount(amountCents);

  return (
    <AppPressable
      label={joinSpoken(name, amountText)}
      onPress={() => navigation.navigate('BudgetCategory', { month, category, isIncome })}
      style={styles.row}
    >
      <IconTile {...CATEGORY_STYLES[category]} />
      <Column gap="xs" isFlexible>
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText>{amountText}</AppText>
        </Row>
        <ProgressBar
          progress={amountCents / totalCents}
          color={tints[CATEGORY_STYLES[category].tint].content}
        />
      </Column>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
