import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import type { ShoppingItem } from '../../domain/records/records';
import { MAX_ITEM_LENGTH } from '../../domain/shopping/shoppingItems';
import { useEditor } from '../data/useEditor';

export function ShoppingItemEditor({ item }: { item: ShoppingItem }): ReactElement {
  const { t } = useTranslation('shopping');
  const editor = useEditor({
    defaultValues: { text: item.text },
    buildChanges: ({ text }) => [saveRecord('shoppingItem', { ...item, text: text.trim() }, item)],
  });

  return (
    <EditorLayout
      title={t('editor.title')}
      editor={editor}
      onDelete={() => editor.commitAndClose([deleteRecord('shoppingItem', item.id)], t('deleted'))}
    >
      <FormTextField
        control={editor.form.control}
        name="text"
        label={t('editor.text')}
        maxLength={MAX_ITEM_LENGTH}
        requiredMessage={t('editor.textRequired')}
        onSubmitEditing={editor.save}
      />
    </EditorLayout>
  );
}
