import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/form/Hint';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { getMonthKey } from '../../domain/budget/monthSummary';
import { toAmountCents } from '../../domain/money/parseAmount';
import { deleteRecord, putRecord } from '../../domain/records/changes';
import type { Budget } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCurrency } from '../account/useAccount';
import { useEditor } from '../data/useEditor';
import { AmountField } from '../money/AmountField';
import { toAmountText } from '../money/toAmountText';

type BudgetLimitEditorProps = {
  month: DateRange;
  /** The limit in effect, which may belong to an earlier month. */
  budget: Budget | null;
};

export function BudgetLimitEditor({ month, budget }: BudgetLimitEditorProps): ReactElement {
  const { t } = useTranslation('budget');
  const { languageTag, formatDate } = useFormatter();
  const currency = useCurrency();
  const monthKey = getMonthKey(month);
  const editor = useEditor({
    defaultValues: { limitText: budget ? toAmountText(budget.limitCents, languageTag) : '' },
    buildChanges: ({ limitText }) => {
      const limitCents = toAmountCents(limitText);
      if (limitCents === budget?.limitCents) return [];
      return [putRecord('budget', { id: monthKey, month: monthKey, limitCents })];
    },
  });

  function deleteBudget({ id, month: startMonth }: Budget): void {
    void editor.commitAndClose(
      [deleteRecord('budget', id)],
      t('limit.deleted', { month: formatDate(`${startMonth}-01`, 'monthYear') }),
    );
  }

  return (
    <EditorLayout
      title={t('limit.title')}
      editor={editor}
      onDelete={budget ? () => deleteBudget(budget) : undefined}
    >
      <AmountField control={editor.form.control} name="limitText" currency={currency} autoFocus />
      <Hint icon={Repeat} text={t('limit.hint', { month: formatDate(month.start, 'monthYear') })} />
    </EditorLayout>
  );
}
