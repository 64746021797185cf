import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DateRange } from '../../domain/time/localDate';
import { BudgetLimitEditor } from '../../features/budget/BudgetLimitEditor';
import { useBudgetMonth } from '../../features/budget/useBudgetMonth';

export function BudgetLimitEditorScreen({
  route,
}: StaticScreenProps<{ month: DateRange }>): ReactElement | null {
  const budgetMonth = useBudgetMonth(route.params.month);
  if (!budgetMonth) return null;
  return <BudgetLimitEditor month={budgetMonth.month} budget={budgetMonth.budget} />;
}
