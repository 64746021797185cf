import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { House } from '../../domain/records/records';
import { useCurrency } from '../account/useAccount';
import { useCurrencyPicker } from '../money/useCurrencyPicker';
import { RequestEditorSheet } from './RequestEditorSheet';
import { useHouseRequests } from './useHouseRequests';
import { useRequestEditor } from './useRequestEditor';

export function HouseEditor({ initialHouse }: { initialHouse: House | null }): ReactElement {
  // A created house is stored before the sheet closes, which must not switch it to editing.
  const [house] = useState(initialHouse);
  const { t } = useTranslation(['house', 'common', 'money']);
  const accountCurrency = useCurrency();
  const pickCurrency = useCurrencyPicker();
  const { createHouse, updateHouse } = useHouseRequests();
  const editor = useRequestEditor(
    { name: house?.name ?? '', currency: house?.currency ?? accountCurrency },
    ({ name, currency }) => {
      const settings = { name: name.trim(), currency };
      return house ? updateHouse(house.id, settings) : createHouse(settings);
    },
  );

  async function changeCurrency(): Promise<void> {
    const currency = await pickCurrency(editor.values.currency, t('editor.currencyMessage'));
    if (currency) editor.setValues({ currency });
  }

  return (
    <RequestEditorSheet
      title={t(house ? 'editor.editTitle' : 'editor.newTitle')}
      saveLabel={t(house ? 'common:actions.save' : 'editor.create')}
      editor={editor}
    >
      <FormTextField
        control={editor.form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        maxLength={FIELD_LIMITS.house.name.maxLength}
        requiredMessage={t('editor.nameRequired')}
        autoCapitalize="words"
        autoFocus={!house}
        onSubmitEditing={editor.save}
      />
      <ListCard>
        <ListRow
          title={t('money:currency.title')}
          value={editor.values.currency}
          leading={<IconTile icon={Banknote} />}
          onPress={changeCurrency}
        />
      </ListCard>
    </RequestEditorSheet>
  );
}
