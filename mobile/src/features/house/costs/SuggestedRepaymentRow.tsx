import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { joinSpoken } from '../../../components/joinText';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListRow } from '../../../components/ListRow';
import type { Transfer } from '../../../domain/house/balances';
import { createRepayment } from '../../../domain/house/createRepayment';
import { putRecord } from '../../../domain/records/changes';
import { useToday } from '../../../services/useClock';
import { spacing } from '../../../theme/tokens';
import { useCommitChanges } from '../../data/useCommitChanges';
import { useHouse } from '../HouseProvider';
import { MemberAvatar } from '../MemberAvatar';
import { useCostFormatter } from './useCostFormatter';

type SuggestedRepaymentRowProps = { transfer: Transfer; repaymentIds: string[] };

export function SuggestedRepaymentRow({
  transfer,
  repaymentIds,
}: SuggestedRepaymentRowProps): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const today = useToday();
  const commitChanges = useCommitChanges();
  const { formatAmount, formatTransfer } = useCostFormatter();
  const { house, accountId } = useHouse();
  const isStacked = useIsNarrowLayout();
  const { payerId, recipientId, amountCents } = transfer;
  const title = formatTransfer(transfer);
  const amount = formatAmount(amountCents);

  function recordRepayment(): void {
    const repayment = createRepayment(
      { ...transfer, houseId: house.id, date: today },
      repaymentIds,
    );
    void commitChanges([putRecord('repayment', repayment)], {
      undoMessage: t('repayment.recorded'),
    });
  }

  const button = (
    <Button
      variant="outline"
      size="small"
      label={t('repayment.markPaid')}
      spokenLabel={joinSpoken(t('repayment.markPaid'), title, amount)}
      onPress={recordRepayment}
      style={isStacked && styles.stackedButton}
    />
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={amount}
        leading={<MemberAvatar memberId={payerId === accountId ? recipientId : payerId} />}
        trailingControl={!isStacked && button}
        onPress={() => navigation.navigate('RepaymentEditor', { transfer })}
      />
      {isStacked && button}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginBottom: spacing.md },
});
