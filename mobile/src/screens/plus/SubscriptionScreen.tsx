import { useNavigation } from '@react-navigation/native';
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
import { LEGAL_DOCUMENT_IDS, LEGAL_DOCUMENTS } from '../../features/plus/legalDocuments';
import { ManageSubscriptionButton } from '../../features/plus/ManageSubscriptionButton';
import { TransactionNotice } from '../../features/plus/TransactionNotice';
import { useStoreTransaction } from '../../features/plus/useBilling';
import { useEntitlement, useOpenPaywall } from '../../features/plus/useEntitlement';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation(['plus', 'legal']);
  const navigation = useNavigation();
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
          {LEGAL_DOCUMENT_IDS.map((documentId) => (
            <ListRow
              key={documentId}
              title={t(`legal:${documentId}.title`)}
              leading={<IconTile icon={LEGAL_DOCUMENTS[documentId].icon} tint="neutral" />}
              onPress={() => navigation.navigate('LegalDocument', { documentId })}
            />
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}
