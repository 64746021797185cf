import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import type { Breakdown } from '../../domain/budget/monthSummary';
import type { DateRange } from '../../domain/time/localDate';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { CATEGORY_STYLES } from './categoryStyles';
import { useAmountFormatter } from './useAmountFormatter';

type CategoryBreakdownProps = { breakdown: Breakdown; month: DateRange; isIncome: boolean };

export const CategoryBreakdown = memo(function CategoryBreakdown({
  breakdown: { categories, totalCents },
  month,
  isIncome,
}: CategoryBreakdownProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const { tints } = useTheme();
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();

  if (categories.length === 0) return null;
  return (
    <Section
      title={t(isIncome ? 'incomeByCategory' : 'spendingByCategory')}
      detail={formatAmount(totalCents)}
    >
      <ListCard>
        {categories.map(({ category, amountCents }) => (
          <AppPressable
            key={category}
            label={joinSpoken(t(`categories.${category}`), formatAmount(amountCents))}
            onPress={() => navigation.navigate('BudgetCategory', { month, category, isIncome })}
            style={styles.row}
          >
            <IconTile {...CATEGORY_STYLES[category]} />
            <Column gap="xs" isFlexible>
              <Row gap="xs" justify="space-between" isWrapping>
                <AppText variant="bodyStrong">{t(`categories.${category}`)}</AppText>
                <AppText>{formatAmount(amountCents)}</AppText>
              </Row>
              <ProgressBar
                progress={amountCents / totalCents}
                color={tints[CATEGORY_STYLES[category].tint].content}
              />
            </Column>
          </AppPressable>
        ))}
      </ListCard>
    </Section>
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
