import { suggestExpenseCategory } from '../../../domain/house/expenseCategories';
import { toAmountCents } from '../../../domain/money/parseAmount';
import { saveRecord } from '../../../domain/records/changes';
import type { Expense } from '../../../domain/records/records';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useEditor, type Editor } from '../../data/useEditor';
import { toAmountText } from '../../money/toAmountText';
import { useHouse } from '../HouseProvider';

type ExpenseValues = Pick<Expense, 'title' | 'payerId' | 'splitIds' | 'date'> & {
  amountText: string;
  chosenCategory: string | null;
};

/** The category follows the title until one is chosen. */
export function resolveCategory({ chosenCategory, title }: ExpenseValues): string {
  return chosenCategory ?? suggestExpenseCategory(title);
}

export function useExpenseEditor(expense: Expense | null): Editor<ExpenseValues> {
  const { generateId } = useServices();
  const { languageTag } = useFormatter();
  const today = useToday();
  const { house, accountId, memberIds } = useHouse();

  function buildExpense(values: ExpenseValues): Expense {
    return {
      id: expense?.id ?? generateId(),
      houseId: house.id,
      title: values.title.trim(),
      payerId: values.payerId,
      amountCents: toAmountCents(values.amountText),
      splitIds: values.splitIds,
      date: values.date,
      category: resolveCategory(values),
    };
  }

  return useEditor<ExpenseValues>({
    defaultValues: {
      amountText: expense ? toAmountText(expense.amountCents, languageTag) : '',
      title: expense?.title ?? '',
      payerId: expense?.payerId ?? accountId,
      splitIds: expense?.splitIds ?? memberIds,
      date: expense?.date ?? today,
      chosenCategory: expense?.category ?? null,
    },
    buildChanges: (values) =>
      values.splitIds.length === 0 ? null : [saveRecord('expense', buildExpense(values), expense)],
  });
}
