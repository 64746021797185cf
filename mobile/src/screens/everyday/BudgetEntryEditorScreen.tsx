import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listCategories } from '../../domain/budget/categories';
import { BudgetEntryEditor, type EntryDefaults } from '../../features/budget/BudgetEntryEditor';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { useToday } from '../../services/useClock';

export function BudgetEntryEditorScreen({
  route,
}: StaticScreenProps<{ entryId?: string } & Partial<EntryDefaults>>): ReactElement | null {
  const today = useToday();
  const {
    entryId,
    date = today,
    isIncome = false,
    category = listCategories(isIncome)[0],
  } = route.params;
  const entry = useInitialRecord('budgetEntry', entryId);
  if (entry === undefined) return null;
  return <BudgetEntryEditor entry={entry} defaults={{ date, isIncome, category }} />;
}
