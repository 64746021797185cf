import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { ExpenseEditor } from '../../features/house/costs/ExpenseEditor';
import { HouseGuard } from '../../features/house/HouseProvider';

type ExpenseEditorScreenProps = StaticScreenProps<{ expenseId?: string }>;

export function ExpenseEditorScreen({ route }: ExpenseEditorScreenProps): ReactElement {
  const expense = useInitialRecord('expense', route.params.expenseId);
  return <HouseGuard>{expense !== undefined && <ExpenseEditor expense={expense} />}</HouseGuard>;
}
