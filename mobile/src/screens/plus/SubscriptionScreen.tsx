import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { BenefitList } from '../../features/plus/BenefitList';
import { EntitlementCard } from '../../features/plus/EntitlementCard';
import { LegalDocumentRow } from '../../features/plus/LegalDocumentRow';
import { ManageSubscriptionButton } from '../../features/plus/ManageSubscriptionButton';
import { TransactionNotice } from '../../features/plus/TransactionNotice';
import { useStoreTransaction } from '../../features/plus/useBilling';
import { useEntitlement, useOpenPaywall } from '../../features/plus/useEntitlement';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('plus');
  const { source } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const { restorePurchases, isRestoring, outcomeMessage, clearOutcome } = useStoreTransaction();

  function openPlans(): void {
    clearOutcome();
    openPaywall();
  }

  return (
    <StackScreen
      title={t('subscription.title')}
      footer={
        <>
          <TransactionNotice message={outcomeMessage} />
          {source === 'store' ? (
            <ManageSubscriptionButton />
          ) : (
            <Button label={t('subscription.seePlans')} onPress={openPlans} />
          )}
        </>
      }
    >
      <EntitlementCard />
      <Section title={t('subscription.included')}>
        <BenefitList />
      </Section>
      <Section title={t('subscription.about')}>
        <ListCard>
          <ListRow
            title={t('restore')}
            leading={<IconTile icon={RotateCcw} tint="neutral" />}
            trailing={isRestoring && <Spinner />}
            onPress={restorePurchases}
          />
          <LegalDocumentRow documentId="terms" />
          <LegalDocumentRow documentId="privacy" />
        </ListCard>
      </Section>
    </StackScreen>
  );
}
