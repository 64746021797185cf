import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { BudgetEntryEditor } from '../../features/budget/BudgetEntryEditor';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { useToday } from '../../services/useClock';

export function BudgetEntryEditorScreen({
  route,
}: StaticScreenProps<{ entryId?: string; date?: LocalDate }>): ReactElement | null {
  const today = useToday();
  const entry = useInitialRecord('budgetEntry', route.params.entryId);
  if (entry === undefined) return null;
  return <BudgetEntryEditor entry={entry} defaultDate={route.params.date ?? today} />;
}
