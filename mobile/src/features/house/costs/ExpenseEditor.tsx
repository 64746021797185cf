import mapValues from 'lodash/mapValues';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconPicker } from '../../../components/form/IconPicker';
import { DateField } from '../../../components/form/PickerField';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { Section } from '../../../components/Section';
import { deleteRecord } from '../../../domain/records/changes';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { Expense } from '../../../domain/records/records';
import { AmountField } from '../../money/AmountField';
import { useHouse } from '../HouseProvider';
import { MemberChips } from '../MemberChips';
import { CATEGORY_STYLES } from './categoryStyles';
import { SplitSummary } from './SplitSummary';
import { resolveCategory, useExpenseEditor } from './useExpenseEditor';

const CATEGORY_ICONS = mapValues(CATEGORY_STYLES, ({ icon }) => icon);

export function ExpenseEditor({ expense }: { expense: Expense | null }): ReactElement {
  const { t } = useTranslation(['house', 'common']);
  const { house } = useHouse();
  const editor = useExpenseEditor(expense);
  const { values, setValues } = editor;
  const { control } = editor.form;

  function deleteExpense({ id }: Expense): void {
    void editor.commitAndClose([deleteRecord('expense', id)], t('costs.deleted'));
  }

  return (
    <EditorLayout
      title={t(expense ? 'costs.editTitle' : 'costs.newTitle')}
      editor={editor}
      onDelete={expense ? () => deleteExpense(expense) : undefined}
    >
      <AmountField
        control={control}
        name="amountText"
        currency={house.currency}
        autoFocus={!expense}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('costs.title')}
        placeholder={t('costs.titlePlaceholder')}
        maxLength={FIELD_LIMITS.expense.title.maxLength}
        requiredMessage={t('costs.titleRequired')}
      />
      <MemberChips
        title={t('costs.payer')}
        selectedIds={[values.payerId]}
        onPress={(payerId) => setValues({ payerId })}
      />
      <MemberChips
        title={t('split.title')}
        selectionRole="checkbox"
        selectedIds={values.splitIds}
        onPress={(memberId) => setValues({ splitIds: xor(values.splitIds, [memberId]) })}
      />
      <SplitSummary amountText={values.amountText} splitIds={values.splitIds} />
      <DateField
        label={t('common:time.date')}
        value={values.date}
        onChange={(date) => setValues({ date })}
      />
      <Section title={t('costs.category')}>
        <IconPicker
          icons={CATEGORY_ICONS}
          getLabel={(category) => t(`categories.${category}`)}
          value={resolveCategory(values)}
          onChange={(chosenCategory) => setValues({ chosenCategory })}
        />
      </Section>
    </EditorLayout>
  );
}
