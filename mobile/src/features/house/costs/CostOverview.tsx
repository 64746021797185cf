import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HighlightCard } from '../../../components/HighlightCard';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { suggestRepayments } from '../../../domain/house/balances';
import { useHouse } from '../HouseProvider';
import type { CostSummary } from './readCosts';
import { SuggestedRepaymentRow } from './SuggestedRepaymentRow';
import { useBalanceFormatter, useCostFormatter } from './useCostFormatter';

export function CostOverview({ balances, repaymentIds, startDate }: CostSummary): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const { formatMonth } = useCostFormatter();
  const formatBalance = useBalanceFormatter();
  const { house, accountId } = useHouse();
  const [ownTransfers, otherTransfers] = partition(
    orderBy(suggestRepayments(balances), 'amountCents', 'desc'),
    ({ payerId, recipientId }) => payerId === accountId || recipientId === accountId,
  );
  const transfers = [...ownTransfers, ...otherTransfers];

  return (
    <Column gap="md">
      <HighlightCard overline={t('balance.title')}>
        <AppText variant="headline">
          {formatBalance(balances[accountId] ?? 0, house.currency)}
        </AppText>
        {startDate !== null && (
          <AppText variant="caption">
            {t('balance.since', { month: formatMonth(startDate) })}
          </AppText>
        )}
      </HighlightCard>
      {transfers.length > 0 && (
        <Section
          title={t('repayment.suggestions')}
          action={{ label: t('balances.title'), onPress: () => navigation.navigate('Balances') }}
        >
          <ListCard>
            {transfers.map((transfer) => (
              <SuggestedRepaymentRow
                key={transfer.payerId + transfer.recipientId}
                transfer={transfer}
                repaymentIds={repaymentIds}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Column>
  );
}
