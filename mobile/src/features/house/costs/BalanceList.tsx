import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useHouse } from '../HouseProvider';
import { MemberAvatar } from '../MemberAvatar';
import { useCostFormatter } from './useCostFormatter';
import { useCostSummary } from './useCosts';

function BalanceRow({
  memberId,
  balanceCents,
}: {
  memberId: string;
  balanceCents: number;
}): ReactElement {
  const { t } = useTranslation('house');
  const { formatAmount } = useCostFormatter();
  const { getMemberLabel } = useHouse();
  const direction = balanceCents > 0 ? 'credit' : 'debt';
  return (
    <ListRow
      title={getMemberLabel(memberId)}
      subtitle={t(`balances.${balanceCents === 0 ? 'even' : direction}`)}
      leading={<MemberAvatar memberId={memberId} />}
      trailing={<AppText variant="bodyStrong">{formatAmount(Math.abs(balanceCents))}</AppText>}
    />
  );
}

/** Lists every member, and the former members whose balance is not zero. */
export function BalanceList(): ReactElement | null {
  const { memberIds } = useHouse();
  const balances = useCostSummary()?.balances;
  if (!balances) return null;

  const unsettledIds = Object.keys(balances).filter((id) => balances[id] !== 0);
  return (
    <ListCard>
      {union(memberIds, unsettledIds).map((id) => (
        <BalanceRow key={id} memberId={id} balanceCents={balances[id] ?? 0} />
      ))}
    </ListCard>
  );
}
