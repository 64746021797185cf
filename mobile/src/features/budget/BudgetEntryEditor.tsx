import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { RecentDateChips } from '../../components/form/RecentDateChips';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { listCategories, resolveCategory } from '../../domain/budget/categories';
import { toAmountCents } from '../../domain/money/parseAmount';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { BudgetEntry } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useCurrency } from '../account/useAccount';
import { useEditor } from '../data/useEditor';
import { AmountField } from '../money/AmountField';
import { toAmountText } from '../money/toAmountText';
import { CATEGORY_STYLES } from './categoryStyles';

export type EntryDefaults = Pick<BudgetEntry, 'date' | 'isIncome' | 'category'>;

type BudgetEntryEditorProps = { entry: BudgetEntry | null; defaults: EntryDefaults };

export function BudgetEntryEditor({ entry, defaults }: BudgetEntryEditorProps): ReactElement {
  const { t } = useTranslation('budget');
  const { generateId } = useServices();
  const { languageTag } = useFormatter();
  const currency = useCurrency();
  const editor = useEditor({
    defaultValues: {
      amountText: entry ? toAmountText(entry.amountCents, languageTag) : '',
      isIncome: entry?.isIncome ?? defaults.isIncome,
      category: entry?.category ?? defaults.category,
      date: entry?.date ?? defaults.date,
      note: entry?.note ?? '',
    },
    buildChanges: ({ amountText, note, ...fields }) => {
      const record = {
        ...fields,
        id: entry?.id ?? generateId(),
        amountCents: toAmountCents(amountText),
        note: note.trim(),
      };
      return [saveRecord('budgetEntry', record, entry)];
    },
  });
  const { form, values, setValues } = editor;

  function changeDirection(isIncome: boolean): void {
    if (isIncome !== values.isIncome)
      setValues({ isIncome, category: listCategories(isIncome)[0] });
  }

  return (
    <EditorLayout
      title={t(entry ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      onDelete={
        entry
          ? () => editor.commitAndClose([deleteRecord('budgetEntry', entry.id)], t('deleted'))
          : undefined
      }
    >
      <SegmentedControl
        label={t('editor.direction')}
        options={[
          { value: false, label: t('spending') },
          { value: true, label: t('income') },
        ]}
        value={values.isIncome}
        onChange={changeDirection}
      />
      <AmountField
        control={form.control}
        name="amountText"
        currency={currency}
        autoFocus={!entry}
      />
      <ChipGroup>
        {listCategories(values.isIncome).map((category) => (
          <Chip
            key={category}
            {...CATEGORY_STYLES[category]}
            label={t(`categories.${category}`)}
            isSelected={category === resolveCategory(values)}
            onPress={() => setValues({ category })}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={form.control}
        name="note"
        label={t('editor.note')}
        maxLength={FIELD_LIMITS.budgetEntry.note.maxLength}
      />
      <RecentDateChips value={values.date} onChange={(date) => setValues({ date })} />
    </EditorLayout>
  );
}
