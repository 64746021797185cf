import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { Logo } from '../../components/Logo';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../i18n/LocaleProvider';
import type { PlanId } from '../../services/billing';
import { useTheme } from '../../theme/ThemeProvider';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { PlanPicker } from './PlanPicker';
import { TransactionNotice } from './TransactionNotice';
import { usePlans, useStoreTransaction } from './useBilling';

/** Below this window height, divided by the font scale, a pinned checkout would hide the plans. */
const MIN_PINNED_CHECKOUT_HEIGHT = 800;

/** Never navigates after a purchase: the guard or route that renders it reacts to the entitlement. */
export function Paywall(): ReactElement {
  const { t } = useTranslation('plus');
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const { height, fontScale } = useWindowDimensions();
  const plansQuery = usePlans();
  const { purchasePlan, restorePurchases, isPurchasing, isRestoring, outcomeMessage } =
    useStoreTransaction();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plan = plansQuery.data?.find(({ id }) => id === selectedPlanId) ?? plansQuery.data?.[0];
  const isCheckoutPinned = height / fontScale >= MIN_PINNED_CHECKOUT_HEIGHT;

  const checkout = (
    <>
      <TransactionNotice message={outcomeMessage} />
      {plan && (
        <Button
          label={isPurchasing ? t('paywall.purchasing') : t(`plans.${plan.id}.action`)}
          isLoading={isPurchasing}
          isDisabled={isRestoring}
          onPress={() => purchasePlan(plan.id)}
        />
      )}
      <Column>
        {plan && (
          <AppText variant="caption" align="center">
            {t(`plans.${plan.id}.renewal`, { price: formatMoney(plan.priceCents, plan.currency) })}
          </AppText>
        )}
        <AppText variant="caption" align="center">
          {t('paywall.freeTier')}
        </AppText>
        <LegalLinks />
      </Column>
    </>
  );

  return (
    <StackScreen
      dismissAction="close"
      actions={
        <Button
          variant="text"
          size="small"
          label={t('restore')}
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          onPress={restorePurchases}
          style={styles.restoreButton}
        />
      }
      footer={isCheckoutPinned && checkout}
    >
      <Column gap="xs" align="center">
        <Logo size={52} />
        <AppText variant="headline" role="heading" align="center">
          {t('name')}
        </AppText>
        <AppText align="center" color={colors.textSecondary}>
          {t('paywall.tagline')}
        </AppText>
      </Column>
      <BenefitList />
      <PlanPicker
        plansQuery={plansQuery}
        value={plan?.id}
        isDisabled={isPurchasing}
        onChange={setSelectedPlanId}
      />
      {!isCheckoutPinned && checkout}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { flexShrink: 1 },
});
