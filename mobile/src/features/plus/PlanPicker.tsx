import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { useFormatter } from '../../i18n/LocaleProvider';
import type { Plan, PlanId } from '../../services/billing';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
const MIN_CARD_WIDTH = 150;

type PlanCardProps = { plan: Plan; isSelected: boolean; isDisabled: boolean; onPress: () => void };

function PlanCard({ plan, isSelected, isDisabled, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation('plus');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatter();
  const name = t(`plans.${plan.id}.name`);
  const price = formatMoney(plan.priceCents, plan.currency);
  const monthlyPriceCents = Math.ceil(plan.priceCents / PLAN_MONTH_COUNTS[plan.id]);
  const detail = t(`plans.${plan.id}.detail`, {
    monthlyPrice: formatMoney(monthlyPriceCents, plan.currency),
  });

  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      label={joinSpoken(name, price, detail)}
      haptic="selection"
      tint={isSelected ? 'primary' : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      <Row gap="xs" justify="space-between">
        <AppText variant="bodyStrong">{name}</AppText>
        <View
          style={[
            styles.radioMark,
            isSelected
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { borderColor: colors.outline },
          ]}
        >
          {isSelected && <Icon icon={Check} size={15} color={colors.onPrimary} strokeWidth={3} />}
        </View>
      </Row>
      <AppText variant="headline">{price}</AppText>
      <AppText variant="caption">{detail}</AppText>
    </PressableCard>
  );
}

type PlanPickerProps = {
  plansQuery: UseQueryResult<Plan[]>;
  value: PlanId | undefined;
  isDisabled: boolean;
  onChange: (planId: PlanId) => void;
};

/** The plans as radio buttons, or the reason why there are none. */
export function PlanPicker({
  plansQuery,
  value,
  isDisabled,
  onChange,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation(['plus', 'common']);

  if (plansQuery.isPending) {
    return (
      <Card style={styles.loadingCard}>
        <Spinner />
        <AppText variant="caption">{t('paywall.loading')}</AppText>
      </Card>
    );
  }
  if (plansQuery.isError) {
    return (
      <Notice
        icon={CloudOff}
        message={t('outcomes.unreachable')}
        action={{ label: t('common:actions.tryAgain'), onPress: () => plansQuery.refetch() }}
      />
    );
  }
  if (plansQuery.data.length === 0) return <Notice icon={Store} message={t('paywall.noPlans')} />;
  return (
    <Row role="radiogroup" aria-label={t('plans.label')} gap="md" align="stretch" isWrapping>
      {plansQuery.data.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isSelected={plan.id === value}
          isDisabled={isDisabled}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  loadingCard: { minHeight: 114, alignItems: 'center', justifyContent: 'center' },
  radioMark: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
