import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCurrency, useUpdateAccount } from '../account/useAccount';
import { useCurrencyPicker } from './useCurrencyPicker';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation('money');
  const pickCurrency = useCurrencyPicker();
  const currency = useCurrency();
  const updateAccount = useUpdateAccount();

  async function changeCurrency(): Promise<void> {
    const pickedCurrency = await pickCurrency(currency, t('currency.message'));
    if (pickedCurrency) updateAccount({ currency: pickedCurrency });
  }

  return (
    <ListRow
      title={t('currency.title')}
      value={currency}
      leading={<IconTile icon={Banknote} tint="neutral" />}
      onPress={changeCurrency}
    />
  );
}
