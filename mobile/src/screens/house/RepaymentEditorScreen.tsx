import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import type { Transfer } from '../../domain/house/balances';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { RepaymentEditor } from '../../features/house/costs/RepaymentEditor';
import { HouseGuard } from '../../features/house/HouseProvider';

/** Takes the id of a repayment to edit, or the suggested `transfer` to start a new one from. */
type RepaymentEditorScreenProps = StaticScreenProps<{ repaymentId?: string; transfer?: Transfer }>;

export function RepaymentEditorScreen({ route }: RepaymentEditorScreenProps): ReactElement {
  const repayment = useInitialRecord('repayment', route.params.repaymentId);
  const transfer = repayment ?? route.params.transfer;
  useGoBackWhen(repayment === null && !transfer);
  return (
    <HouseGuard>
      {transfer && <RepaymentEditor repayment={repayment ?? null} transfer={transfer} />}
    </HouseGuard>
  );
}
