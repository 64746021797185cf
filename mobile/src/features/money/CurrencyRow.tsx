import uniq from 'lodash/uniq';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { CURRENCY_CODES, isCurrencyCode } from '../../domain/money/currencies';
import { useServices } from '../../services/ServicesContext';
import { useCurrency, useUpdateAccount } from '../account/useAccount';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation('money');
  const { localization } = useServices();
  const { requestChoice } = usePrompts();
  const currency = useCurrency();
  const updateAccount = useUpdateAccount();

  async function pickCurrency(): Promise<void> {
    const codes = uniq([currency, localization.getSettings().currency, ...CURRENCY_CODES]);
    const pickedCurrency = await requestChoice({
      title: t('currency.title'),
      message: t('currency.message'),
      options: codes.map((code) =>
        isCurrencyCode(code)
          ? { value: code, label: t(`currency.names.${code}`), description: code }
          : { value: code, label: code },
      ),
      selectedValue: currency,
    });
    if (pickedCurrency) updateAccount({ currency: pickedCurrency });
  }

  return (
    <ListRow
      title={t('currency.title')}
      value={currency}
      leading={<IconTile icon={Banknote} tint="neutral" />}
      onPress={pickCurrency}
    />
  );
}
