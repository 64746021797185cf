import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { calculateLimitStatus } from '../../domain/budget/monthSummary';
import type { DateRange } from '../../domain/time/localDate';
import { useToday } from '../../services/useClock';
import { spacing } from '../../theme/tokens';
import { useAmountFormatter } from './useAmountFormatter';
import type { BudgetMonth } from './useBudgetMonth';

/** The largest number that fits inside the ring. */
const MAX_PERCENT = 999;
const MAX_RING_SIZE = 116;
const RING_TO_WINDOW_RATIO = 0.3;

type LimitSummaryProps = {
  limitCents: number;
  spentCents: number;
  month: DateRange;
  onPress: () => void;
};

function LimitSummary({ limitCents, spentCents, month, onPress }: LimitSummaryProps): ReactElement {
  const { t } = useTranslation('budget');
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().width * RING_TO_WINDOW_RATIO);
  const { remainingCents, usedPercent, dailyCents } = calculateLimitStatus({
    limitCents,
    spentCents,
    month,
    today,
  });

  const percentText = t('summary.percent', {
    percent: usedPercent > MAX_PERCENT ? `>${MAX_PERCENT}` : usedPercent,
  });
  const caption = t(remainingCents < 0 ? 'summary.over' : 'summary.remaining', {
    limit: formatAmount(limitCents),
  });
  const amountText = formatAmount(Math.abs(remainingCents));
  const detail =
    dailyCents === null
      ? t('summary.spentInAll', { amount: formatAmount(spentCents) })
      : t('summary.daily', { amount: formatAmount(dailyCents) });

  return (
    <AppPressable
      label={joinSpoken(
        caption,
        amountText,
        detail,
        `${percentText} ${t('summary.used')}`,
        t('limit.change'),
      )}
      onPress={onPress}
      style={styles.summary}
    >
      <ProgressRing progress={spentCents / limitCents} size={ringSize} thickness={10}>
        <AppText variant="title" maxFontSizeMultiplier={1.2}>
          {percentText}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {t('summary.used')}
        </AppText>
      </ProgressRing>
      <Column style={styles.figures}>
        <Row gap="sm">
          <AppText variant="caption" style={styles.caption}>
            {caption}
          </AppText>
          <Icon icon={Pencil} size={13} />
        </Row>
        <AppText variant="hero">{amountText}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </Column>
    </AppPressable>
  );
}

export function MonthSummary({ month, budget, spending }: BudgetMonth): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const editLimit = (): void => navigation.navigate('BudgetLimitEditor', { month });

  if (budget) {
    return (
      <LimitSummary
        limitCents={budget.limitCents}
        spentCents={spending.totalCents}
        month={month}
        onPress={editLimit}
      />
    );
  }
  return (
    <Column gap="md" align="center">
      <Column accessible align="center">
        <AppText variant="caption">{t('summary.spent')}</AppText>
        <AppText variant="hero">{formatAmount(spending.totalCents)}</AppText>
      </Column>
      <Button variant="outline" size="small" label={t('limit.set')} onPress={editLimit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The figures wrap below the ring when they do not fit beside it.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.md,
    paddingLeft: spacing.md,
  },
  figures: { flexShrink: 1 },
  caption: { flexShrink: 1 },
});
